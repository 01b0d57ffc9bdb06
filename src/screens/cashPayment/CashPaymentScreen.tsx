import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function CashPaymentScreen(): ReactElement {
  return <ScreenHeader title="CashPayment" />;
}
