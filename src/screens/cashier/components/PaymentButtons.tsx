import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {useSaleCart} from '../../../context/CartContext';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {SPACING} from '../../../theme/metrics';

export function PaymentButtons({isDisabled = false}: {isDisabled?: boolean}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {closeCart} = useSaleCart();

  function startPayment(route: 'CashPayment' | 'BalancePayment'): void {
    closeCart();
    navigation.navigate(route);
  }

  return (
    <View style={styles.row}>
      <AppButton
        label={t('common.cash')}
        icon="cash-outline"
        variant="cash"
        isDisabled={isDisabled}
        onPress={() => startPayment('CashPayment')}
        style={[styles.button, styles.cashButton]}
      />
      <AppButton
        label={t('cashier.studentBalance')}
        icon="qr-code-outline"
        isDisabled={isDisabled}
        onPress={() => startPayment('BalancePayment')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md},
  cashButton: {flexGrow: 3, flexShrink: 0},
});
