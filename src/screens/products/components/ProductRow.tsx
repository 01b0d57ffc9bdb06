import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {ProductImage} from '../../../components/ProductImage';
import {StockBadge} from '../../../components/StockBadge';
import {useFormatter} from '../../../hooks/useFormatter';
import type {Product} from '../../../models/entities';
import {isLowStock} from '../../../services/productService';

interface ProductRowProps {
  product: Product;
  lowStockDefault: number;
  onPress?: () => void;
}

export function ProductRow({product, lowStockDefault, onPress}: ProductRowProps): ReactElement {
  const {t} = useTranslation();
  const price = useFormatter().formatRupiah(product.price);
  const {stock} = product;
  return (
    <ListRow
      leading={<ProductImage product={product} />}
      title={product.name}
      titleColor={product.active ? 'text' : 'neutral'}
      subtitle={product.active ? price : `${price} · ${t('common.inStock', {stock})}`}
      trailing={
        product.active ? (
          <StockBadge stock={stock} isLow={isLowStock(product, lowStockDefault)} />
        ) : (
          <Badge tone="neutral" label={t('common.inactive')} />
        )
      }
      onPress={onPress}
    />
  );
}
