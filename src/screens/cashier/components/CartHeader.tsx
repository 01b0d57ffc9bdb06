import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {useSaleCart} from '../../../context/CartContext';
import {usePricedCart} from '../../../hooks/usePricedCart';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../theme/metrics';

export function CartHeader(): ReactElement {
  const {t} = useTranslation();
  const {clearLines} = useSaleCart();
  const {unitCount} = usePricedCart();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {t('cashier.cart')}
        </AppText>
        {unitCount > 0 && <Badge label={t('common.itemCount', {count: unitCount})} />}
      </View>
      {unitCount > 0 && (
        <AppButton
          label={t('cashier.clear')}
          icon="trash-outline"
          variant="dangerText"
          isCompact
          onPress={clearLines}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
