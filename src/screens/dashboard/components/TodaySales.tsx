import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../../components/AmountText';
import {AppText} from '../../../components/AppText';
import {BarChart} from '../../../components/BarChart';
import {useBarSelection} from '../../../hooks/useBarSelection';
import {useFormatter} from '../../../hooks/useFormatter';
import {useHourlyBars} from '../../../hooks/useHourlyBars';
import {useLayout} from '../../../hooks/useLayout';
import type {DashboardSummary} from '../../../models/reports';
import {FIXED_COLORS} from '../../../theme/colors';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../../../theme/metrics';

function SalesLabel(): ReactElement {
  const {t} = useTranslation();
  return (
    <AppText variant="label" color="onFill">
      {t('dashboard.todaySales')}
    </AppText>
  );
}

function LoadedSales({summary}: {summary: DashboardSummary}): ReactElement {
  const {t} = useTranslation();
  const {formatRupiah} = useFormatter();
  const {isTablet} = useLayout();
  const bars = useHourlyBars(summary.hours);
  const selection = useBarSelection(bars);
  // A tablet shows the full chart beneath the header.
  const hasChart = !isTablet && summary.saleCount > 0;
  return (
    <View>
      <View aria-hidden style={styles.labelRow}>
        <SalesLabel />
        {hasChart && (
          <AppText variant="caption" color="onFill">
            {selection.description}
          </AppText>
        )}
      </View>
      <View style={styles.amountRow}>
        <AmountText
          amount={summary.turnover}
          color="onFill"
          aria-label={`${t('dashboard.todaySales')}: ${formatRupiah(summary.turnover)}`}
          style={styles.amount}
        />
        {hasChart && (
          <View style={styles.chart}>
            <BarChart
              label={t('dashboard.salesByHour')}
              bars={bars}
              selection={selection}
              isOnHeader
            />
          </View>
        )}
      </View>
    </View>
  );
}

export function TodaySales({summary}: {summary: DashboardSummary | undefined}): ReactElement {
  if (summary) {
    return <LoadedSales summary={summary} />;
  }
  return (
    <View>
      <SalesLabel />
      <View style={styles.amountRow}>
        <View style={styles.amountSkeleton} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  amountRow: {
    minHeight: TOUCH_TARGET_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  amount: {flexShrink: 1},
  chart: {flexGrow: 1, minWidth: TOUCH_TARGET_SIZE, maxWidth: 150},
  amountSkeleton: {
    width: 170,
    height: 32,
    borderRadius: RADII.iconSquare,
    backgroundColor: FIXED_COLORS.headerControl,
  },
});
