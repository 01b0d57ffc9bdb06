import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState} from '../../../components/EmptyState';
import {useCartSelector, useSaleCart} from '../../../context/CartContext';
import {createStylesHook} from '../../../context/ThemeContext';
import {SPACING} from '../../../theme/metrics';
import {CartFooter} from './CartFooter';
import {CartHeader} from './CartHeader';
import {CartLines} from './CartLines';

function EmptyCart(): ReactElement {
  const {t} = useTranslation();
  const {undoChange} = useSaleCart();
  const canUndo = useCartSelector(state => state.undoStack.length > 0);
  return (
    <EmptyState
      icon="cart-outline"
      title={t('cashier.emptyCartTitle')}
      message={t('cashier.emptyCartMessage')}
      action={
        canUndo
          ? {label: t('cashier.undo'), icon: 'arrow-undo-outline', onPress: undoChange}
          : undefined
      }
    />
  );
}

export function CartPanel({width}: {width: number}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const lineCount = useCartSelector(state => state.lines.length);
  const scrollRef = useRef<ScrollView>(null);
  const previousLineCountRef = useRef(lineCount);

  function revealNewLine(): void {
    if (lineCount > previousLineCountRef.current) {
      scrollRef.current?.scrollToEnd();
    }
    previousLineCountRef.current = lineCount;
  }

  return (
    <View role="region" aria-label={t('cashier.cart')} style={{width: width + insets.right}}>
      <View style={[styles.statusBarGround, {height: insets.top}]} />
      <View style={[styles.panel, {paddingRight: insets.right, paddingBottom: insets.bottom}]}>
        <CartHeader />
        <ScrollView
          ref={scrollRef}
          onContentSizeChange={revealNewLine}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={lineCount === 0 && styles.emptyContent}>
          {lineCount > 0 ? <CartLines width={width} /> : <EmptyCart />}
        </ScrollView>
        <CartFooter />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  statusBarGround: {backgroundColor: colors.header},
  panel: {
    flex: 1,
    paddingTop: SPACING.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.card,
  },
  emptyContent: {flexGrow: 1},
}));
