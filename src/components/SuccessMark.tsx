import type {ReactElement} from 'react';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {useEntranceProgress} from '../hooks/useEntranceProgress';
import type {TextColor} from './AppText';
import {Icon} from './Icon';

interface SuccessMarkProps {
  size?: number;
  color?: TextColor;
}

export function SuccessMark({size = 72, color = 'success'}: SuccessMarkProps): ReactElement {
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{scale: interpolate(progress.get(), [0, 0.8, 1], [0.4, 1.1, 1])}],
  }));
  return (
    <Animated.View style={entranceStyle}>
      <Icon name="checkmark-circle" size={size} color={color} />
    </Animated.View>
  );
}
