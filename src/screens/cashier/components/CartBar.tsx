import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useCartSelector, useSaleCart} from '../../../context/CartContext';
import {createStylesHook} from '../../../context/ThemeContext';
import {useLayout} from '../../../hooks/useLayout';
import {FLOATING_SHADOW} from '../../../theme/colors';
import {RADII, SPACING} from '../../../theme/metrics';
import {CartSummary} from './CartSummary';
import {UndoButton} from './UndoButton';

const UNDO_OFFER_DURATION_MILLISECONDS = 6_000;

function ClearedCartNotice(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const [hasExpired, setHasExpired] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasExpired(true), UNDO_OFFER_DURATION_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);
  return hasExpired ? null : (
    <View style={[styles.bar, styles.undoBar]}>
      <AppText variant="bodyStrong">{t('cashier.cartCleared')}</AppText>
      <UndoButton />
    </View>
  );
}

/** Floats over the grid. */
export function CartBar(): ReactElement | null {
  const styles = useStyles();
  const {isPhoneLandscape} = useLayout();
  const {openCart} = useSaleCart();
  const hasLines = useCartSelector(state => state.lines.length > 0);
  const canUndo = useCartSelector(state => state.undoStack.length > 0);

  if (hasLines) {
    return (
      <View style={[styles.bar, styles.summaryBar, isPhoneLandscape && styles.inlineBar]}>
        <CartSummary onOpenCart={() => openCart()} />
      </View>
    );
  }
  return canUndo ? <ClearedCartNotice /> : null;
}

const useStyles = createStylesHook(colors => ({
  bar: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    borderRadius: RADII.cartBar,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  summaryBar: {padding: SPACING.sm, paddingTop: 0},
  inlineBar: {paddingTop: SPACING.sm},
  undoBar: {
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
}));
