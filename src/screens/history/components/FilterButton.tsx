import type {ReactElement} from 'react';
import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/Icon';
import {createStylesHook} from '../../../context/ThemeContext';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../../../theme/metrics';

interface FilterButtonProps {
  /** Spoken before `value`. */
  label: string;
  value: string;
  icon?: IconName;
  /** True while the filter differs from its default. */
  isHighlighted: boolean;
  onPress: () => void;
}

/** Shows a filter's value and opens its sheet. */
export function FilterButton({
  label,
  value,
  icon,
  isHighlighted,
  onPress,
}: FilterButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      style={[styles.button, isHighlighted && styles.highlighted]}>
      {icon && <Icon name={icon} size={17} color="primary" />}
      <AppText variant="bodyStrong" color={isHighlighted ? 'primary' : 'text'} style={styles.value}>
        {value}
      </AppText>
      <Icon name="chevron-down" size={15} color="neutral" />
    </AppPressable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '40%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  highlighted: {backgroundColor: colors.tones.primary.tint, borderColor: colors.strongBorder},
  value: {flexGrow: 1, flexShrink: 1},
}));
