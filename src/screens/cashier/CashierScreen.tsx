import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function CashierScreen(): ReactElement {
  return <ScreenHeader title="Cashier" />;
}
