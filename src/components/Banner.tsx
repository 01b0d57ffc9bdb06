import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemeTokens} from '../context/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import type {Tone} from '../theme/colors';
import {RADII, SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  /** A `danger` banner is announced when it appears. */
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function Banner({tone, title, message, icon, trailing}: BannerProps): ReactElement {
  const backgroundColor = useThemeTokens().colors.tones[tone].tint;
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.banner, {backgroundColor}]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={24} color={tone} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText color={tone} style={styles.message}>
            {message}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: {flex: 1},
  message: {fontSize: 13, lineHeight: 18},
});
