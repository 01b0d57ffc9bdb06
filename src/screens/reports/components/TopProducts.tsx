import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {ProductImage} from '../../../components/ProductImage';
import {useFormatter} from '../../../hooks/useFormatter';
import {useLayout} from '../../../hooks/useLayout';
import type {TopProduct} from '../../../models/reports';
import {TitledRowGroup} from './TitledRowGroup';

/** From this turnover on, a phone has no room for an image beside the name and the amount. */
const NINE_DIGIT_AMOUNT = 100_000_000;

export function TopProducts({products}: {products: TopProduct[]}): ReactElement {
  const {t} = useTranslation();
  const {formatRupiah} = useFormatter();
  const {isTablet} = useLayout();
  const hasImages = isTablet || products.every(({turnover}) => turnover < NINE_DIGIT_AMOUNT);
  return (
    <TitledRowGroup title={t('documents.report.topProducts')}>
      {products.map(product => (
        <ListRow
          key={product.productId}
          title={product.name}
          subtitle={t('reports.unitsSold', {unitCount: product.unitCount})}
          leading={hasImages && <ProductImage product={product} size={40} />}
          value={formatRupiah(product.turnover)}
        />
      ))}
    </TitledRowGroup>
  );
}
