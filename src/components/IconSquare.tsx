import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemeTokens} from '../context/ThemeContext';
import type {Tone} from '../theme/colors';
import {Icon, type IconName} from './Icon';

interface IconSquareProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconSquare({icon, tone = 'primary', size = 40}: IconSquareProps): ReactElement {
  const backgroundColor = useThemeTokens().colors.tones[tone].tint;
  return (
    <View
      style={[
        styles.square,
        {width: size, height: size, borderRadius: size * 0.3, backgroundColor},
      ]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {alignItems: 'center', justifyContent: 'center'},
});
