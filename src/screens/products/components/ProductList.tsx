import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {SearchListScreen, type SelectionProps} from '../../../components/SearchListScreen';
import {useFormatter} from '../../../hooks/useFormatter';
import {useProducts} from '../../../hooks/useProducts';
import type {Product} from '../../../models/entities';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {filterLowStockProducts, findProductByBarcode} from '../../../services/productService';
import {createProductIndex, filterProducts} from '../../../utils/search';
import {ProductRow} from './ProductRow';
import {useLowStockDefault} from '../useLowStockDefault';

const FILTERS = [
  {name: 'all', labelKey: 'common.all'},
  {name: 'lowStock', labelKey: 'products.lowStock'},
  {name: 'inactive', labelKey: 'common.inactive'},
] as const;

type ProductFilter = (typeof FILTERS)[number]['name'];

function groupByFilter(
  products: readonly Product[],
  lowStockDefault: number,
): Record<ProductFilter, readonly Product[]> {
  return {
    all: products,
    lowStock: filterLowStockProducts(products, lowStockDefault),
    inactive: products.filter(product => !product.active),
  };
}

export function ProductList(selectionProps: SelectionProps<Product>): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const navigation = useRootNavigation();
  const query = useProducts();
  const lowStockDefault = useLowStockDefault();
  const [filter, setFilter] = useState<ProductFilter>('all');
  const groups = useMemo(
    () => groupByFilter(query.data ?? [], lowStockDefault),
    [query.data, lowStockDefault],
  );
  const index = useMemo(() => createProductIndex(groups[filter]), [groups, filter]);

  return (
    <SearchListScreen
      {...selectionProps}
      query={query}
      searchPlaceholder={t('products.searchPlaceholder')}
      findMatches={searchText => filterProducts(index, searchText)}
      filters={
        <ChipRow>
          {FILTERS.map(({name, labelKey}) => (
            <Chip
              key={name}
              label={`${t(labelKey)} (${formatNumber(groups[name].length)})`}
              isSelected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </ChipRow>
      }
      onResetFilters={() => setFilter('all')}
      renderRow={(product, onPress) => (
        <ProductRow product={product} lowStockDefault={lowStockDefault} onPress={onPress} />
      )}
      scanIcon="barcode-outline"
      lookup={{
        title: t('products.scanBarcode'),
        hint: t('products.scanHint'),
        codeKinds: ['barcode'],
        findItem: ({db}, barcode) => findProductByBarcode(db, barcode),
        notFoundMessage: t('errors.notFound.product'),
      }}
      emptyState={{
        icon: 'cube-outline',
        title: t('products.emptyTitle'),
        message: t('products.emptyMessage'),
      }}
      addAction={{label: t('products.add'), onPress: () => navigation.navigate('ProductForm')}}
    />
  );
}
