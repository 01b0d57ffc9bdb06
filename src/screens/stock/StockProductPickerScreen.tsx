import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootScreenProps} from '../../navigation/routes';
import {ProductList} from '../products/components/ProductList';

export function StockProductPickerScreen({
  navigation,
}: RootScreenProps<'StockProductPicker'>): ReactElement {
  const {t} = useTranslation();
  return (
    <ProductList
      title={t('stock.title')}
      isPicker
      onSelect={product => navigation.navigate('AddStock', {productId: product.id})}
    />
  );
}
