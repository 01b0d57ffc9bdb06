import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {RADII, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {AppPressable} from './AppPressable';
import type {TextColor} from './AppText';
import {Icon, type IconName} from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  color?: TextColor;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      <Icon name={icon} size={23} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
