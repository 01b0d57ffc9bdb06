import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function ReceiptScreen(): ReactElement {
  return <ScreenHeader title="Receipt" />;
}
