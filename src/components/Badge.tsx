import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemeTokens} from '../context/ThemeContext';
import type {Tone} from '../theme/colors';
import {RADII, SPACING} from '../theme/metrics';
import {AppText} from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({label, tone = 'primary'}: BadgeProps): ReactElement {
  const backgroundColor = useThemeTokens().colors.tones[tone].tint;
  return (
    <View style={[styles.badge, {backgroundColor}]}>
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {borderRadius: RADII.badge, paddingHorizontal: SPACING.sm, paddingVertical: 3},
});
