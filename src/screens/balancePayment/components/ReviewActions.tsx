import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {ButtonGroup} from '../../../components/ButtonGroup';
import {useSaleCart} from '../../../context/CartContext';
import type {Checkout} from '../../../hooks/useCheckout';
import type {Student} from '../../../models/entities';
import {useRootNavigation} from '../../../navigation/useRootNavigation';

interface ReviewActionsProps {
  /** Null when the card was refused. */
  student: Student | null;
  isAccepted: boolean;
  checkout: Checkout;
  onScanAgain: () => void;
}

export function ReviewActions({
  student,
  isAccepted,
  checkout: {total, unitCount, confirmPayment, isPending},
  onScanAgain,
}: ReviewActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {openCart} = useSaleCart();

  function returnToCart(): void {
    openCart();
    navigation.popToTop();
  }

  const scanAgainButton = (
    <AppButton
      label={t('payment.scanAnotherCard')}
      icon="scan-outline"
      variant="tinted"
      isDisabled={isPending}
      onPress={onScanAgain}
    />
  );

  if (unitCount === 0) {
    return (
      <ButtonGroup>
        <AppButton label={t('common.done')} onPress={navigation.popToTop} />
        {scanAgainButton}
      </ButtonGroup>
    );
  }
  if (student && isAccepted) {
    return (
      <ButtonGroup>
        <AppButton
          label={t('payment.charge', {total})}
          icon="checkmark-circle"
          isLoading={isPending}
          onPress={() => confirmPayment({method: 'balance', studentId: student.id})}
        />
        {scanAgainButton}
      </ButtonGroup>
    );
  }
  return (
    <ButtonGroup>
      <AppButton
        label={t('payment.payWithCash')}
        icon="cash-outline"
        variant="cash"
        onPress={() => navigation.replace('CashPayment')}
      />
      {student ? (
        <AppButton label={t('payment.backToCart')} variant="tinted" onPress={returnToCart} />
      ) : (
        scanAgainButton
      )}
    </ButtonGroup>
  );
}
