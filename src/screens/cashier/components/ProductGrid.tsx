import {useFocusEffect} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {NoResultsState} from '../../../components/NoResultsState';
import {ScrollBody} from '../../../components/ScrollBody';
import {useShowToast} from '../../../context/ToastContext';
import {useSchool} from '../../../hooks/useSchool';
import type {Product} from '../../../models/entities';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import type {Catalog} from '../../../services/catalog';
import {isLowStock} from '../../../services/productService';
import {sortProductsByRanking} from '../../../services/rankingService';
import {SPACING} from '../../../theme/metrics';
import {createProductIndex, filterProducts} from '../../../utils/search';
import {useAddProduct} from '../useAddProduct';
import {useCashierLayout} from '../useCashierLayout';
import {ProductTile} from './ProductTile';
import {QuantitySheet} from './QuantitySheet';

/** Lets the last row scroll clear of the floating cart bar. */
const CART_BAR_CLEARANCE = 144;

function NoProductsState(): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <EmptyState
      icon="cube-outline"
      title={t('cashier.noProductsTitle')}
      message={t('cashier.noProductsMessage')}
      action={{label: t('cashier.openProducts'), onPress: () => navigation.navigate('Products')}}
    />
  );
}

interface ProductGridProps {
  catalog: Catalog;
  ranking: readonly number[];
  searchText: string;
  onClearSearch: () => void;
}

export function ProductGrid({
  catalog: {listing, productsById},
  ranking,
  searchText,
  onClearSearch,
}: ProductGridProps): ReactElement {
  const {t} = useTranslation();
  const {panelWidth, columnCount, imageHeight} = useCashierLayout();
  const lowStockDefault = useSchool().data?.lowStockDefault ?? 0;
  const showToast = useShowToast();
  const addProduct = useAddProduct();
  const listRef = useRef<FlashListRef<Product>>(null);
  const [quantityProduct, setQuantityProduct] = useState<Product | null>(null);

  const index = useMemo(() => {
    const activeProducts = listing.filter(product => product.active);
    return createProductIndex(sortProductsByRanking(activeProducts, ranking));
  }, [listing, ranking]);
  const matches = useMemo(() => filterProducts(index, searchText), [index, searchText]);

  const scrollToTop = useCallback(
    () => listRef.current?.scrollToOffset({offset: 0, animated: false}),
    [],
  );
  useEffect(scrollToTop, [scrollToTop, searchText]);
  // The next customer starts from the best sellers.
  useFocusEffect(scrollToTop);

  const handlePress = useCallback(
    (product: Product) => {
      const refusal = addProduct(product);
      if (refusal !== null) {
        showToast(refusal, 'warning');
      }
    },
    [addProduct, showToast],
  );

  function renderTile({item}: {item: Product}): ReactElement {
    const product = productsById.get(item.id) ?? item;
    return (
      <ProductTile
        product={product}
        isLow={isLowStock(product, lowStockDefault)}
        imageHeight={imageHeight}
        onPress={handlePress}
        onLongPress={setQuantityProduct}
      />
    );
  }

  if (matches.length === 0) {
    return (
      <ScrollBody>
        {index.length === 0 ? <NoProductsState /> : <NoResultsState onReset={onClearSearch} />}
      </ScrollBody>
    );
  }
  return (
    <>
      <FlashList
        ref={listRef}
        role="group"
        aria-label={t('cashier.products')}
        data={matches}
        numColumns={columnCount}
        renderItem={renderTile}
        keyExtractor={product => String(product.id)}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={panelWidth > 0 ? styles.content : styles.contentUnderBar}
      />
      {quantityProduct && (
        <QuantitySheet product={quantityProduct} onClose={() => setQuantityProduct(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {padding: SPACING.md},
  contentUnderBar: {padding: SPACING.sm, paddingBottom: CART_BAR_CLEARANCE},
});
