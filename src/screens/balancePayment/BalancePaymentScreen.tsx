import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function BalancePaymentScreen(): ReactElement {
  return <ScreenHeader title="BalancePayment" />;
}
