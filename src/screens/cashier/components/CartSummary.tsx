import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../../components/AmountText';
import {AppButton} from '../../../components/AppButton';
import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormatter} from '../../../hooks/useFormatter';
import {useLayout} from '../../../hooks/useLayout';
import {usePricedCart} from '../../../hooks/usePricedCart';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../theme/metrics';
import {PaymentButtons} from './PaymentButtons';
import {UndoButton} from './UndoButton';

/** The running total and the payment buttons of a cart that holds products. */
export function CartSummary({onOpenCart}: {onOpenCart: () => void}): ReactElement {
  const {t} = useTranslation();
  const {formatRupiah} = useFormatter();
  const {isPhoneLandscape} = useLayout();
  const {unitCount, total, errors} = usePricedCart();
  const itemCount = t('common.itemCount', {count: unitCount});
  const summary = `${itemCount}, ${formatRupiah(total)}`;
  useAnnouncement(summary);

  return (
    <View style={isPhoneLandscape && styles.inlineContainer}>
      <View style={[styles.totalRow, isPhoneLandscape && styles.inlineCell]}>
        <AppPressable
          aria-label={`${t('cashier.openCart')}, ${summary}`}
          onPress={onOpenCart}
          style={styles.openButton}>
          <Icon name="cart" color="primary" />
          <AppText variant="row" numberOfLines={1} style={styles.itemCount}>
            {itemCount}
          </AppText>
          <Icon name="chevron-up" size={16} color="neutral" />
          <AmountText amount={total} variant="title" style={styles.total} />
        </AppPressable>
        <UndoButton />
      </View>
      <View style={isPhoneLandscape && styles.inlineCell}>
        {errors.length > 0 ? (
          <AppButton
            label={t('cashier.reviewCart')}
            icon="alert-circle-outline"
            variant="destructive"
            onPress={onOpenCart}
          />
        ) : (
          <PaymentButtons />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inlineContainer: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  inlineCell: {flex: 1},
  totalRow: {flexDirection: 'row', alignItems: 'center'},
  openButton: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
  },
  itemCount: {flexShrink: 1},
  total: {marginLeft: 'auto', flexShrink: 0},
});
