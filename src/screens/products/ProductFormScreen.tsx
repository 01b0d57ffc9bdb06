import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function ProductFormScreen(): ReactElement {
  return <ScreenHeader title="ProductForm" />;
}
