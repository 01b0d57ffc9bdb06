import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootScreenProps} from '../../navigation/routes';
import {ProductList} from './components/ProductList';

export function ProductsScreen({navigation}: RootScreenProps<'Products'>): ReactElement {
  const {t} = useTranslation();
  return (
    <ProductList
      title={t('products.title')}
      onSelect={product => navigation.navigate('ProductForm', {productId: product.id})}
    />
  );
}
