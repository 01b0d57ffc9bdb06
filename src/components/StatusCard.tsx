import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconSquare} from './IconSquare';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useLayout} from '../hooks/useLayout';
import type {Tone} from '../theme/colors';
import {SPACING} from '../theme/metrics';

interface StatusCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The headline of a long operation, such as a backup. It is announced whenever it changes. */
export function StatusCard({icon, tone, title, message, children}: StatusCardProps): ReactElement {
  const {isPhoneLandscape} = useLayout();
  const align = isPhoneLandscape ? 'left' : 'center';
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card>
      <View style={[styles.content, isPhoneLandscape && styles.row]}>
        <IconSquare icon={icon} tone={tone} size={isPhoneLandscape ? 52 : 72} />
        <View style={styles.text}>
          <AppText role="heading" variant="title" align={align}>
            {title}
          </AppText>
          <AppText color="neutral" align={align}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: SPACING.md},
  row: {flexDirection: 'row'},
  text: {flexShrink: 1, gap: SPACING.xs},
});
