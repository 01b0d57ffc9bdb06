import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, useThemeTokens} from '../context/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useEntranceProgress} from '../hooks/useEntranceProgress';
import {FLOATING_SHADOW, type Tone} from '../theme/colors';
import {RADII, SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {TONE_ICONS} from './Banner';
import {Icon} from './Icon';

export interface ToastProps {
  message: string;
  tone: Tone;
}

/** Floats over the header and lets touches through. */
export function Toast({message, tone}: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const edgeColor = useThemeTokens().colors.tones[tone].text;
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (progress.get() - 1) * SPACING.lg}],
  }));
  useAnnouncement(message);

  return (
    <Animated.View style={[styles.container, {top: insets.top + SPACING.sm}, entranceStyle]}>
      <View role="status" style={styles.toast}>
        <View style={[styles.edge, {backgroundColor: edgeColor}]} />
        <Icon name={TONE_ICONS[tone]} size={22} color={tone} />
        <AppText variant="bodyStrong" style={styles.message}>
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 400,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  edge: {width: 5, alignSelf: 'stretch'},
  message: {flex: 1, paddingVertical: SPACING.md, paddingRight: SPACING.md},
}));
