import {Fragment, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Divider} from '../../../components/Divider';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {useCartSelector} from '../../../context/CartContext';
import {usePricedCart} from '../../../hooks/usePricedCart';
import type {Product} from '../../../models/entities';
import {SPACING} from '../../../theme/metrics';
import {CartLineRow} from './CartLineRow';
import {QuantitySheet} from './QuantitySheet';

/** Below this width, a line has no room for its image. */
const MIN_IMAGE_LAYOUT_WIDTH = 350;

export function CartLines({width}: {width: number}): ReactElement {
  const {t} = useTranslation();
  const {lines, errors} = usePricedCart();
  const priceChange = useCartSelector(state => state.priceChange);
  const [quantityProduct, setQuantityProduct] = useState<Product | null>(null);
  // A deleted product has no line on which to show its error.
  const hasDeletedProduct = errors.some(error => error.details.productName === null);

  return (
    <View style={styles.container}>
      <ErrorBanner error={priceChange} />
      {errors.length > 0 && (
        <Banner
          tone="danger"
          title={t('cashier.unsellableTitle')}
          message={t(hasDeletedProduct ? 'errors.productDeleted' : 'cashier.unsellableMessage')}
        />
      )}
      {lines.map((line, index) => (
        <Fragment key={line.product.id}>
          {index > 0 && <Divider />}
          <CartLineRow
            line={line}
            hasImage={width >= MIN_IMAGE_LAYOUT_WIDTH}
            onEditQuantity={() => setQuantityProduct(line.product)}
          />
        </Fragment>
      ))}
      {quantityProduct && (
        <QuantitySheet product={quantityProduct} onClose={() => setQuantityProduct(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: SPACING.lg},
});
