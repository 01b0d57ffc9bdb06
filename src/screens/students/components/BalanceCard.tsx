import {useId, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {AmountText} from '../../../components/AmountText';
import {AppText} from '../../../components/AppText';
import {StudentAvatar} from '../../../components/StudentAvatar';
import {describeStudent} from '../../../i18n/describeStudent';
import type {Student} from '../../../models/entities';
import {DARK_PALETTE, FIXED_COLORS} from '../../../theme/colors';
import {RADII, SPACING} from '../../../theme/metrics';

function GradientBackground(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={FIXED_COLORS.primaryFill} />
            <Stop offset="1" stopColor={DARK_PALETTE.header} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function BalanceCard({student}: {student: Student}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.card}>
      <GradientBackground />
      <View style={styles.identity}>
        <StudentAvatar name={student.name} size={48} isOnFill />
        <View style={styles.names}>
          <AppText role="heading" variant="section" color="onFill">
            {student.name}
          </AppText>
          <AppText variant="caption" color="onFill">
            {describeStudent(t, student)}
          </AppText>
        </View>
      </View>
      <View accessible>
        <AppText variant="label" color="onFill">
          {t('common.balance')}
        </AppText>
        <AmountText amount={student.balance} color="onFill" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.card, overflow: 'hidden', padding: SPACING.lg, gap: SPACING.lg},
  identity: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  names: {flex: 1},
});
