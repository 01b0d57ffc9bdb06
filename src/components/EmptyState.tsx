import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import type {Tone} from '../theme/colors';
import {SPACING} from '../theme/metrics';
import {AppButton} from './AppButton';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconSquare} from './IconSquare';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: {label: string; icon?: IconName; onPress: () => void};
}

/** Centers itself in its parent, which should scroll: a `ScrollBody` or a list. */
export function EmptyState({icon, tone, title, message, action}: EmptyStateProps): ReactElement {
  const {isPhoneLandscape} = useLayout();
  return (
    <View style={styles.container}>
      <IconSquare icon={icon} tone={tone} size={isPhoneLandscape ? 56 : 92} />
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="neutral" align="center">
          {message}
        </AppText>
      </View>
      {action && <AppButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    gap: SPACING.lg,
  },
  text: {width: '100%', maxWidth: 340, gap: SPACING.sm},
  action: {paddingHorizontal: SPACING.xl},
});
