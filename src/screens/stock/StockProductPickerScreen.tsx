import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function StockProductPickerScreen(): ReactElement {
  return <ScreenHeader title="StockProductPicker" />;
}
