import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {ProductImage} from '../../../components/ProductImage';
import {useCartSelector} from '../../../context/CartContext';
import {createStylesHook} from '../../../context/ThemeContext';
import {useFormatter} from '../../../hooks/useFormatter';
import type {Product} from '../../../models/entities';
import {getCartQuantity} from '../../../services/cart';
import {FIXED_COLORS} from '../../../theme/colors';
import {RADII, SPACING} from '../../../theme/metrics';

const BADGE_SIZE = 26;
/** From here on a price is wider than a small tile: it is set smaller, and may wrap after `Rp`. */
const MIN_LONG_PRICE = 1_000_000;

interface ProductTileProps {
  product: Product;
  isLow: boolean;
  imageHeight: number;
  onPress: (product: Product) => void;
  onLongPress: (product: Product) => void;
}

/** Subscribes to its own quantity, so a change to the cart renders no other tile. */
export const ProductTile = memo(function ProductTile({
  product,
  isLow,
  imageHeight,
  onPress,
  onLongPress,
}: ProductTileProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatNumber, formatRupiah} = useFormatter();
  const qty = useCartSelector(state => getCartQuantity(state.lines, product.id));
  const {name, price, stock} = product;
  const isSoldOut = stock === 0;
  const stockText = isSoldOut ? t('common.soldOut') : t('common.inStock', {stock});
  const lowStockColor = isSoldOut ? 'danger' : 'warning';
  const priceText = formatRupiah(price);
  const isLongPrice = price >= MIN_LONG_PRICE;
  const label = `${name}, ${priceText}, ${stockText}`;

  return (
    <AppPressable
      aria-label={qty > 0 ? `${label}, ${t('cashier.quantityInCart', {qty})}` : label}
      onPress={() => onPress(product)}
      onLongPress={isSoldOut ? undefined : () => onLongPress(product)}
      style={[styles.tile, qty > 0 && styles.selectedTile]}>
      <ProductImage
        product={product}
        size={imageHeight}
        style={[styles.image, isSoldOut && styles.soldOutImage]}
      />
      <View style={styles.details}>
        <AppText
          variant="bodyStrong"
          color={isSoldOut ? 'neutral' : 'text'}
          numberOfLines={2}
          style={styles.name}>
          {name}
        </AppText>
        <AppText
          variant={isLongPrice ? 'captionStrong' : 'bodyStrong'}
          color={isSoldOut ? 'neutral' : 'primary'}
          style={styles.price}>
          {isLongPrice ? priceText.replace('Rp', 'Rp ') : priceText}
        </AppText>
        <AppText
          variant={isLow ? 'captionStrong' : 'caption'}
          color={isLow ? lowStockColor : 'neutral'}>
          {stockText}
        </AppText>
      </View>
      {qty > 0 && (
        <View style={styles.badge}>
          <AppText variant="bodyStrong" color="onFill">
            {formatNumber(qty)}
          </AppText>
        </View>
      )}
    </AppPressable>
  );
});

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    margin: SPACING.xs,
    padding: SPACING.xs + 1,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: {padding: SPACING.xs, borderWidth: 2, borderColor: colors.tones.primary.text},
  image: {width: '100%'},
  soldOutImage: {opacity: 0.4},
  details: {flexGrow: 1, paddingLeft: 3, paddingTop: SPACING.xs + 2, paddingBottom: 2},
  name: {flexGrow: 1, fontSize: 13, lineHeight: 17},
  price: {letterSpacing: -0.4},
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    paddingHorizontal: SPACING.xs + 2,
    borderRadius: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.primaryFill,
  },
}));
