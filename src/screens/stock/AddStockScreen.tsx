import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function AddStockScreen(): ReactElement {
  return <ScreenHeader title="AddStock" />;
}
