import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {AmountText} from '../../../components/AmountText';
import {AppText} from '../../../components/AppText';
import {SuccessMark} from '../../../components/SuccessMark';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormatter} from '../../../hooks/useFormatter';
import {useLayout} from '../../../hooks/useLayout';
import type {SalePayment} from '../../../models/entities';
import {FIXED_COLORS} from '../../../theme/colors';
import {SPACING} from '../../../theme/metrics';

const COMPACT_MAX_HEIGHT = 660;

interface PaymentOutcomeProps {
  payment: SalePayment;
  style: StyleProp<ViewStyle>;
}

/** What the cashier tells the customer: the change, or the remaining balance. */
export function PaymentOutcome({payment, style}: PaymentOutcomeProps): ReactElement {
  const {t} = useTranslation();
  const {formatRupiah} = useFormatter();
  const isCompact = useLayout().height <= COMPACT_MAX_HEIGHT;
  const [label, amount] =
    payment.method === 'cash'
      ? [t('receipt.change'), payment.change]
      : [t('receipt.balanceAfter'), payment.balanceAfter];
  useAnnouncement(`${t('receipt.paymentReceived')}. ${label} ${formatRupiah(amount)}`);

  return (
    <View style={[styles.outcome, style]}>
      <View style={[styles.status, isCompact && styles.compactStatus]}>
        <SuccessMark size={isCompact ? 26 : 52} color="onFill" />
        <AppText role="heading" variant="section" color="onFill" style={styles.heading}>
          {t('receipt.paymentReceived')}
        </AppText>
      </View>
      <View accessible testID="payment-outcome" style={styles.figure}>
        <AppText color="onFill" align="center" numberOfLines={2}>
          {payment.method === 'cash' ? label : `${label} · ${payment.student.name}`}
        </AppText>
        <AmountText amount={amount} color="onFill" align="center" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {
    backgroundColor: FIXED_COLORS.cashFill,
    justifyContent: 'center',
    padding: SPACING.lg,
    gap: SPACING.sm,
  },
  status: {alignItems: 'center', justifyContent: 'center'},
  compactStatus: {flexDirection: 'row', gap: SPACING.sm},
  heading: {flexShrink: 1},
  figure: {alignSelf: 'stretch'},
});
