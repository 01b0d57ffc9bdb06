import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../context/ThemeContext';
import {useEntranceProgress} from '../hooks/useEntranceProgress';
import {useLayout} from '../hooks/useLayout';
import {FIXED_COLORS} from '../theme/colors';
import {RADII, SPACING} from '../theme/metrics';
import {AppModal} from './AppModal';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

const ENTRANCE_DISTANCE = 48;

interface SheetProps {
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Pinned beneath the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

function SheetContent({title, onClose, footer, children}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isTablet, isPhoneLandscape} = useLayout();
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.get()) * ENTRANCE_DISTANCE}],
  }));

  const titleRow = (
    <View style={styles.titleRow}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} color="neutral" onPress={onClose} />
    </View>
  );
  const footerRow = footer ? <View style={styles.footer}>{footer}</View> : null;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        style={[
          styles.sheet,
          isTablet ? styles.dialog : {paddingBottom: insets.bottom + SPACING.lg},
          entranceStyle,
        ]}>
        {/* In landscape everything scrolls, or the keyboard would leave a field no height. */}
        {!isPhoneLandscape && titleRow}
        <ScrollView keyboardShouldPersistTaps="handled">
          {isPhoneLandscape && titleRow}
          <View style={styles.content}>{children}</View>
          {isPhoneLandscape && footerRow}
        </ScrollView>
        {!isPhoneLandscape && footerRow}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet on a phone and a centered dialog on a tablet. It is open while mounted. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <AppModal onClose={props.onClose}>
      <SheetContent {...props} />
    </AppModal>
  );
}

const useStyles = createStylesHook(colors => ({
  backdrop: {flex: 1, alignItems: 'center', backgroundColor: FIXED_COLORS.backdrop},
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '90%',
    flexShrink: 1,
    marginTop: 'auto',
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  dialog: {marginBottom: 'auto', borderRadius: RADII.sheet, paddingBottom: SPACING.xl},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  title: {flex: 1},
  content: {paddingHorizontal: SPACING.xl, gap: SPACING.md},
  footer: {paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg, gap: SPACING.sm},
}));
