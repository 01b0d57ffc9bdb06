import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemeTokens} from '../context/ThemeContext';
import type {Tone} from '../theme/colors';
import {RADII, SPACING} from '../theme/metrics';
import {AmountText} from './AmountText';
import {AppText} from './AppText';

interface AmountBannerProps {
  label: string;
  amount: number;
  tone?: Tone;
}

/** The outcome of a calculation: the change, or the balance after an entry. */
export function AmountBanner({label, amount, tone = 'success'}: AmountBannerProps): ReactElement {
  const backgroundColor = useThemeTokens().colors.tones[tone].tint;
  return (
    <View accessible aria-live="polite" style={[styles.banner, {backgroundColor}]}>
      <AppText variant="row" color={tone} style={styles.label}>
        {label}
      </AppText>
      <AmountText amount={amount} color={tone} style={styles.amount} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  label: {flexGrow: 1},
  amount: {marginLeft: 'auto'},
});
