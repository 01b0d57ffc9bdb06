import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook, useThemeTokens} from '../context/ThemeContext';
import {FIXED_COLORS} from '../theme/colors';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface SegmentedControlProps<Value> {
  options: readonly {value: Value; label: string; icon?: IconName}[];
  value: Value;
  onChange: (value: Value) => void;
  isOnHeader?: boolean;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  isOnHeader = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const {colors, isDark} = useThemeTokens();
  // In the dark theme a card is darker than the track, and would look unselected.
  const thumbColor = isDark ? FIXED_COLORS.primaryFill : colors.card;
  const selectedColor = isDark ? 'onFill' : 'primary';
  const unselectedColor = isOnHeader ? 'onFill' : 'neutral';
  return (
    <View role="radiogroup" style={[styles.track, isOnHeader && styles.headerTrack]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : unselectedColor;
        return (
          <AppPressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View
              style={[
                styles.thumb,
                isSelected && [styles.selectedThumb, {backgroundColor: thumbColor}],
              ]}>
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {flexDirection: 'row', borderRadius: RADII.input, backgroundColor: colors.raised},
  headerTrack: {backgroundColor: FIXED_COLORS.headerControl},
  segment: {flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: SPACING.xs},
  thumb: {
    flexGrow: 1,
    borderRadius: RADII.input - 3,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
  },
  selectedThumb: {boxShadow: '0px 1px 3px rgba(15, 23, 42, 0.14)'},
  label: {flexShrink: 1},
}));
