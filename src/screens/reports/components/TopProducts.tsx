import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {ProductImage} from '../../../components/ProductImage';
import {useFormatter} from '../../../hooks/useFormatter';
import type {TopProduct} from '../../../models/reports';
import {TitledRowGroup} from './TitledRowGroup';

export function TopProducts({products}: {products: TopProduct[]}): ReactElement {
  const {t} = useTranslation();
  const {formatRupiah} = useFormatter();
  return (
    <TitledRowGroup title={t('documents.report.topProducts')}>
      {products.map(product => (
        <ListRow
          key={product.productId}
          title={product.name}
          subtitle={t('reports.unitsSold', {unitCount: product.unitCount})}
          leading={<ProductImage product={product} size={40} />}
          value={formatRupiah(product.turnover)}
        />
      ))}
    </TitledRowGroup>
  );
}
