import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function BalanceAdjustmentScreen(): ReactElement {
  return <ScreenHeader title="BalanceAdjustment" />;
}
