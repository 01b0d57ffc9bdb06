import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useFormatter} from '../../../hooks/useFormatter';
import {useLayout} from '../../../hooks/useLayout';
import {SPACING} from '../../../theme/metrics';

interface BalancePreviewProps {
  /** Null while there is no valid amount. */
  balance: number | null;
  /** The confirm button. */
  children: ReactNode;
}

/** Keeps the resulting balance next to the confirm button, where the keyboard cannot cover it. */
export function BalancePreview({balance, children}: BalancePreviewProps): ReactElement {
  const {t} = useTranslation();
  const {formatRupiah} = useFormatter();
  const {isPhoneLandscape} = useLayout();
  const color = balance === null ? 'neutral' : 'success';
  const text = balance === null ? '–' : formatRupiah(balance);
  return (
    <View style={isPhoneLandscape ? styles.row : styles.column}>
      <View
        accessible
        aria-live="polite"
        aria-label={`${t('balance.balanceAfter')} ${text}`}
        style={[styles.preview, isPhoneLandscape && styles.cell]}>
        <AppText variant="row" color={color} style={styles.cell}>
          {t('balance.balanceAfter')}
        </AppText>
        <AppText variant="title" color={color}>
          {text}
        </AppText>
      </View>
      <View style={isPhoneLandscape && styles.cell}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: SPACING.sm},
  row: {flexDirection: 'row', gap: SPACING.lg},
  cell: {flex: 1},
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
