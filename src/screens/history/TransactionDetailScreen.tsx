import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function TransactionDetailScreen(): ReactElement {
  return <ScreenHeader title="TransactionDetail" />;
}
