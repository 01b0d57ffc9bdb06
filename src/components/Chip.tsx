import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {createStylesHook} from '../context/ThemeContext';
import {FIXED_COLORS} from '../theme/colors';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** One of several choices: a filter, a quick amount or a suggestion. */
export function Chip({label, isSelected, onPress, icon, style}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}>
      {icon && <Icon name={icon} size={17} color={isSelected ? 'onFill' : 'primary'} />}
      <AppText variant="bodyStrong" color={isSelected ? 'onFill' : 'text'} numberOfLines={1}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
  },
  selected: {backgroundColor: FIXED_COLORS.primaryFill, borderColor: FIXED_COLORS.primaryFill},
}));
