import type {ReactElement} from 'react';
import {ListRow} from '../../../components/ListRow';
import {ProductImage} from '../../../components/ProductImage';
import {StockBadge} from '../../../components/StockBadge';
import type {Product} from '../../../models/entities';
import {useRootNavigation} from '../../../navigation/useRootNavigation';

export function LowStockRow({product}: {product: Product}): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListRow
      title={product.name}
      leading={<ProductImage product={product} size={40} />}
      trailing={<StockBadge stock={product.stock} isLow />}
      hasChevron
      onPress={() => navigation.navigate('AddStock', {productId: product.id})}
    />
  );
}
