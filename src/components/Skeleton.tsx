import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {createStylesHook} from '../context/ThemeContext';
import {RADII, SPACING} from '../theme/metrics';
import {RowGroup} from './RowGroup';

const ROW_COUNT = 6;

/** Pulses the `SkeletonBlock`s inside it, in place of a screen's content. */
export function Skeleton({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, {duration: 700}), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({style}: {style: StyleProp<ViewStyle>}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, style]} />;
}

export function ListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({length: ROW_COUNT}, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock style={styles.image} />
            <View style={styles.lines}>
              <SkeletonBlock style={styles.title} />
              <SkeletonBlock style={styles.subtitle} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const useStyles = createStylesHook(colors => ({
  skeleton: {flex: 1, overflow: 'hidden', padding: SPACING.lg, gap: SPACING.md},
  block: {backgroundColor: colors.border, borderRadius: RADII.iconSquare},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md},
  image: {width: 40, height: 40},
  lines: {flex: 1, gap: SPACING.sm},
  title: {width: '60%', height: 13},
  subtitle: {width: '35%', height: 10},
}));
