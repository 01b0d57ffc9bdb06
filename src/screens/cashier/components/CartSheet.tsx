import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppModal} from '../../../components/AppModal';
import {useCartSelector, useSaleCart} from '../../../context/CartContext';
import {createStylesHook} from '../../../context/ThemeContext';
import {useLayout} from '../../../hooks/useLayout';
import {FIXED_COLORS} from '../../../theme/colors';
import {RADII, SPACING} from '../../../theme/metrics';
import {CartFooter} from './CartFooter';
import {CartHeader} from './CartHeader';
import {CartLines} from './CartLines';

const ANIMATION_CONFIG = {duration: 200};

function SheetBackdrop({style, ...backdropProps}: BottomSheetBackdropProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('cashier.closeCartHint')}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({style}: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.indicator} />
      <CartHeader />
    </>
  );
}

function OpenCartSheet(): ReactElement {
  const styles = useStyles();
  const {closeCart} = useSaleCart();
  const {width, height, isPhoneLandscape} = useLayout();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  const renderFooter = useCallback(
    (footerProps: BottomSheetFooterProps) => (
      <BottomSheetFooter {...footerProps}>
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, {paddingBottom: insets.bottom}]}>
          <CartFooter isInline={isPhoneLandscape} />
        </View>
      </BottomSheetFooter>
    ),
    [styles, insets.bottom, isPhoneLandscape],
  );

  return (
    // On Android, gestures inside a modal need their own root.
    <GestureHandlerRootView>
      <BottomSheet
        // Otherwise iOS reads the whole sheet as one element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        animationConfigs={ANIMATION_CONFIG}
        maxDynamicContentSize={height - insets.top - SPACING.xl}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        footerComponent={renderFooter}
        style={{marginLeft: insets.left, marginRight: insets.right}}
        onClose={closeCart}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <CartLines width={width} />
          {/* The footer overlays the content, whose height sizes the sheet. */}
          <View style={{height: footerHeight}} />
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

/** The modal covers the tab bar and receives Android's back button. */
export function CartSheet(): ReactElement | null {
  const {closeCart} = useSaleCart();
  const isOpen = useCartSelector(state => state.isOpen);
  const isFocused = useIsFocused();
  return isOpen && isFocused ? (
    <AppModal onClose={closeCart}>
      <OpenCartSheet />
    </AppModal>
  ) : null;
}

const useStyles = createStylesHook(colors => ({
  backdrop: {backgroundColor: FIXED_COLORS.backdrop},
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  indicator: {
    width: 40,
    height: 5,
    marginTop: SPACING.sm,
    alignSelf: 'center',
    borderRadius: 3,
    backgroundColor: colors.strongBorder,
  },
  footer: {backgroundColor: colors.card},
}));
