import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/Icon';
import {ProductImage} from '../../../components/ProductImage';
import {useSaleCart} from '../../../context/CartContext';
import {createStylesHook} from '../../../context/ThemeContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormatter} from '../../../hooks/useFormatter';
import type {PricedCartLine} from '../../../services/cart';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../../../theme/metrics';
import {getCartErrorMessage} from '../getCartErrorMessage';
import {useAddProduct} from '../useAddProduct';

interface StepButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function StepButton({icon, label, onPress}: StepButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable aria-label={label} onPress={onPress} style={styles.stepperCell}>
      <View style={styles.stepKey}>
        <Icon name={icon} color="primary" />
      </View>
    </AppPressable>
  );
}

interface CartLineRowProps {
  line: PricedCartLine;
  hasImage: boolean;
  onEditQuantity: () => void;
}

export function CartLineRow({line, hasImage, onEditQuantity}: CartLineRowProps): ReactElement {
  const {product, qty, lineTotal, error} = line;
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatNumber, formatRupiah} = useFormatter();
  const {decrementProduct} = useSaleCart();
  const addProduct = useAddProduct();
  const [refusal, setRefusal] = useState<string | null>(null);
  const currentRefusal = qty === product.stock ? refusal : null;
  const message = error ? getCartErrorMessage(t, error) : currentRefusal;
  const productName = product.name;
  useAnnouncement(currentRefusal ?? undefined);

  return (
    <View style={styles.row}>
      {hasImage && <ProductImage product={product} size={40} />}
      <View accessible style={styles.details}>
        <AppText variant="row" numberOfLines={2}>
          {productName}
        </AppText>
        <AppText variant="caption" color="neutral">
          {formatRupiah(product.price)} ·{' '}
          <AppText variant="captionStrong">{formatRupiah(lineTotal)}</AppText>
        </AppText>
        {message !== null && (
          <AppText variant="captionStrong" color={error ? 'danger' : 'warning'}>
            {message}
          </AppText>
        )}
      </View>
      <View style={styles.stepper}>
        <StepButton
          icon="remove"
          label={t('cashier.decrement', {productName})}
          onPress={() => decrementProduct(product.id)}
        />
        <AppPressable
          aria-label={t('cashier.editQuantity', {productName, qty})}
          onPress={onEditQuantity}
          style={styles.stepperCell}>
          <AppText variant="section" isTabular>
            {formatNumber(qty)}
          </AppText>
        </AppPressable>
        <StepButton
          icon="add"
          label={t('cashier.increment', {productName})}
          onPress={() => setRefusal(addProduct(product))}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  // The minimum height has room for `message`, so that a refusal does not move the buttons.
  row: {
    minHeight: 70,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  details: {flex: 1},
  stepper: {
    flexDirection: 'row',
    borderRadius: RADII.input,
    backgroundColor: colors.tones.primary.tint,
  },
  stepperCell: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stepKey: {
    width: TOUCH_TARGET_SIZE - SPACING.sm,
    height: TOUCH_TARGET_SIZE - SPACING.sm,
    borderRadius: RADII.input - 3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
}));
