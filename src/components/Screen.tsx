import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../context/ThemeContext';
import {useLayout} from '../hooks/useLayout';
import {CONTENT_WIDTHS, SPACING} from '../theme/metrics';

interface ScreenProps {
  /** Usually a `ScreenHeader`. It handles the top inset. */
  header: ReactNode;
  /** The primary action, pinned above the keyboard and the bottom inset. */
  footer?: ReactNode;
  contentWidth?: keyof typeof CONTENT_WIDTHS;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  contentWidth = 'form',
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isPhoneLandscape} = useLayout();
  const maxWidth = CONTENT_WIDTHS[contentWidth];
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};
  const paddingVertical = isPhoneLandscape ? SPACING.sm : SPACING.md;

  return (
    // Android needs the padding too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <View style={[styles.body, sideInsets, !footer && {paddingBottom: insets.bottom}]}>
        <View style={[styles.body, styles.centered, {maxWidth}]}>{children}</View>
      </View>
      {footer ? (
        <View style={[styles.footer, sideInsets, {paddingBottom: insets.bottom}]}>
          <View style={[styles.centered, styles.footerContent, {paddingVertical}]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  centered: {width: '100%', alignSelf: 'center'},
  footer: {backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border},
  footerContent: {maxWidth: CONTENT_WIDTHS.form, paddingHorizontal: SPACING.lg, gap: SPACING.sm},
}));
