import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText} from '../../../components/AmountText';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {useSaleCart} from '../../../context/CartContext';
import {createStylesHook} from '../../../context/ThemeContext';
import {useCatalog} from '../../../hooks/useCatalog';
import {usePricedCart} from '../../../hooks/usePricedCart';
import {SPACING} from '../../../theme/metrics';
import {PaymentButtons} from './PaymentButtons';

/** `isInline` places the total beside the buttons. */
export function CartFooter({isInline = false}: {isInline?: boolean}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {limitToStock} = useSaleCart();
  const catalog = useCatalog().data;
  const {total, unitCount, errors} = usePricedCart();
  return (
    <View style={[styles.footer, isInline && styles.inlineFooter]}>
      <View accessible style={[styles.totalRow, isInline && styles.inlineCell]}>
        <AppText variant="label" color="neutral">
          {t('common.total')}
        </AppText>
        <AmountText amount={total} variant="headline" />
      </View>
      <View style={isInline && styles.inlineCell}>
        {catalog && errors.length > 0 ? (
          <AppButton
            label={t('cashier.limitToStock')}
            onPress={() => limitToStock(catalog.productsById)}
          />
        ) : (
          <PaymentButtons isDisabled={unitCount === 0} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  inlineFooter: {paddingVertical: SPACING.sm, flexDirection: 'row', gap: SPACING.lg},
  inlineCell: {flex: 1},
  totalRow: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
}));
