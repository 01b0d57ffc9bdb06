import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../../components/AmountText';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {SPACING} from '../../../theme/metrics';

interface TotalBalanceCardProps {
  totalBalance: number;
  studentCount: number;
}

export function TotalBalanceCard({
  totalBalance,
  studentCount,
}: TotalBalanceCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card accessible style={styles.card}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="neutral" style={styles.label}>
          {t('students.totalBalance')}
        </AppText>
        <Badge label={t('students.count', {count: studentCount})} />
      </View>
      <AmountText amount={totalBalance} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: SPACING.md},
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  label: {flex: 1},
});
