import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useThemeTokens} from '../context/ThemeContext';
import {FIXED_COLORS, type Palette} from '../theme/colors';
import {BUTTON_HEIGHT, RADII, SPACING, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {AppPressable} from './AppPressable';
import {AppText, getTextColor, type TextColor} from './AppText';
import {Icon, type IconName} from './Icon';

export type ButtonVariant = 'primary' | 'cash' | 'destructive' | 'tinted' | 'text' | 'dangerText';

function getVariantLook(colors: Palette, variant: ButtonVariant): [string, TextColor] {
  const looks: Record<ButtonVariant, [string, TextColor]> = {
    primary: [FIXED_COLORS.primaryFill, 'onFill'],
    cash: [FIXED_COLORS.cashFill, 'onFill'],
    destructive: [FIXED_COLORS.destructiveFill, 'onFill'],
    tinted: [colors.tones.primary.tint, 'primary'],
    text: ['transparent', 'primary'],
    dangerText: ['transparent', 'danger'],
  };
  return looks[variant];
}

interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  isCompact = false,
  style,
}: AppButtonProps): ReactElement {
  const {colors} = useThemeTokens();
  const [backgroundColor, color] = getVariantLook(colors, variant);
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor},
        isCompact && styles.compact,
        isLoading && styles.loading,
        style,
      ]}>
      {isLoading && <ActivityIndicator color={getTextColor(colors, color)} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'row'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compact: {minHeight: TOUCH_TARGET_SIZE, borderRadius: RADII.input, paddingHorizontal: SPACING.md},
  loading: {opacity: 1},
  label: {flexShrink: 1},
});
