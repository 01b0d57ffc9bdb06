import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemeTokens} from '../context/ThemeContext';
import {FIXED_COLORS} from '../theme/colors';
import {Initials} from './Initials';

interface StudentAvatarProps {
  name: string;
  size?: number;
  isOnFill?: boolean;
}

export function StudentAvatar({
  name,
  size = 44,
  isOnFill = false,
}: StudentAvatarProps): ReactElement {
  const {colors} = useThemeTokens();
  const backgroundColor = isOnFill ? FIXED_COLORS.headerControl : colors.tones.primary.tint;
  return (
    <View style={[styles.avatar, {width: size, height: size, backgroundColor}]}>
      <Initials name={name} fontSize={size * 0.34} color={isOnFill ? 'onFill' : 'primary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {borderRadius: 999, alignItems: 'center', justifyContent: 'center'},
});
