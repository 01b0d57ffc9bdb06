import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function ProductsScreen(): ReactElement {
  return <ScreenHeader title="Products" />;
}
