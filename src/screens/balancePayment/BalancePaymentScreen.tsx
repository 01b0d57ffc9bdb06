import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useCheckout} from '../../hooks/useCheckout';
import type {RootScreenProps} from '../../navigation/routes';
import {CardScanStep} from './components/CardScanStep';
import {ReviewStep} from './components/ReviewStep';
import type {Payer} from './usePayingStudent';

/** Charges the cart to a student's balance. With an empty cart, it only shows the balance. */
export function BalancePaymentScreen({route}: RootScreenProps<'BalancePayment'>): ReactElement {
  const {t} = useTranslation();
  const checkout = useCheckout();
  const [payer, setPayer] = useState<Payer | null>(route.params ?? null);
  const title = t(checkout.unitCount > 0 ? 'payment.balanceTitle' : 'payment.balanceCheckTitle');
  const header = <ScreenHeader title={title} />;

  function scanAnotherCard(): void {
    checkout.clearError();
    setPayer(null);
  }

  return payer === null ? (
    <CardScanStep
      header={header}
      checkout={checkout}
      // Of two cards in one camera frame, the first stays.
      onIdentify={newPayer => setPayer(currentPayer => currentPayer ?? newPayer)}
    />
  ) : (
    <ReviewStep header={header} payer={payer} checkout={checkout} onScanAgain={scanAnotherCard} />
  );
}
