import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText} from '../../../components/AmountText';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {createStylesHook} from '../../../context/ThemeContext';
import {useFormatter} from '../../../hooks/useFormatter';
import type {ReportSummary} from '../../../models/reports';
import {SPACING} from '../../../theme/metrics';

const SPLIT_BAR_HEIGHT = 8;

function SplitBar({report}: {report: ReportSummary}): ReactElement {
  const styles = useStyles();
  const cash = report.cashSales.turnover;
  const balance = report.balanceSales.turnover;
  return (
    <View style={styles.splitBar}>
      {cash > 0 && <View style={[styles.segment, styles.cash, {flexGrow: cash}]} />}
      {balance > 0 && <View style={[styles.segment, styles.balance, {flexGrow: balance}]} />}
      {report.turnover === 0 && <View style={[styles.segment, styles.empty]} />}
    </View>
  );
}

export function TurnoverCard({report}: {report: ReportSummary}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatRupiah} = useFormatter();
  return (
    <Card accessible style={styles.card}>
      <View style={styles.row}>
        <AppText variant="label" color="neutral">
          {t('documents.report.turnover')}
        </AppText>
        <AppText variant="caption" color="neutral">
          {t('documents.report.saleCount', {count: report.saleCount})}
        </AppText>
      </View>
      <AmountText amount={report.turnover} />
      <SplitBar report={report} />
      <View style={styles.row}>
        <AppText variant="captionStrong" color="success">
          {t('common.cash')} {formatRupiah(report.cashSales.turnover)}
        </AppText>
        <AppText variant="captionStrong" color="primary">
          {t('common.balance')} {formatRupiah(report.balanceSales.turnover)}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {gap: 0},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  splitBar: {flexDirection: 'row', gap: 3, marginTop: SPACING.xs, marginBottom: SPACING.sm},
  segment: {minWidth: SPLIT_BAR_HEIGHT, height: SPLIT_BAR_HEIGHT, borderRadius: SPLIT_BAR_HEIGHT},
  cash: {backgroundColor: colors.tones.success.text},
  balance: {backgroundColor: colors.tones.primary.text},
  empty: {flexGrow: 1, backgroundColor: colors.raised},
}));
