import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function BarcodeScannerScreen(): ReactElement {
  return <ScreenHeader title="BarcodeScanner" />;
}
