import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {RowGroup} from '../../../components/RowGroup';
import {useFormatter} from '../../../hooks/useFormatter';
import {useLayout} from '../../../hooks/useLayout';
import type {DataSummary} from '../../../services/backup/dataSummary';
import type {RestorePlan} from '../../../services/backup/planRestore';
import {SPACING} from '../../../theme/metrics';

const NARROW_WINDOW_WIDTH = 360;

/** At the default font size they fit a date, Rp99,999,999, and a date with its time. */
const COLUMN_WIDTHS = {narrow: 86, regular: 104, wide: 160};

interface Row {
  label: string;
  formatValue: (summary: DataSummary) => string;
  /** Text wraps inside its column, whereas a figure widens it. */
  isText?: boolean;
}

function useColumnWidth(): number {
  const {width, hasTwoColumns} = useLayout();
  if (hasTwoColumns) {
    return COLUMN_WIDTHS.wide;
  }
  return width < NARROW_WINDOW_WIDTH ? COLUMN_WIDTHS.narrow : COLUMN_WIDTHS.regular;
}

function useRows({summary, comparison}: RestorePlan): Row[] {
  const {t} = useTranslation();
  const {formatNumber, formatRupiah, formatDateTime} = useFormatter();
  const rows: Row[] = [
    {
      label: t('restore.table.lastSale'),
      formatValue: ({lastSaleAt}) =>
        lastSaleAt === null ? t('restore.table.noSale') : formatDateTime(lastSaleAt),
      isText: true,
    },
    {label: t('restore.table.sales'), formatValue: data => formatNumber(data.saleCount)},
    {label: t('restore.table.students'), formatValue: data => formatNumber(data.studentCount)},
    {label: t('restore.table.products'), formatValue: data => formatNumber(data.productCount)},
    {label: t('restore.table.balances'), formatValue: data => formatRupiah(data.totalBalance)},
  ];
  const hasOtherName = comparison !== null && comparison.current.schoolName !== summary.schoolName;
  return hasOtherName
    ? [
        {label: t('restore.table.school'), formatValue: data => data.schoolName, isText: true},
        ...rows,
      ]
    : rows;
}

/** Without current data, it lists the restored data's figures alone. */
export function ComparisonTable({plan}: {plan: RestorePlan}): ReactElement {
  const {t} = useTranslation();
  const rows = useRows(plan);
  const columnWidth = useColumnWidth();
  const current = plan.comparison?.current;
  const currentHeading = t('restore.table.current');
  const sourceHeading = t(`restore.table.${plan.source.kind}`);
  return (
    <RowGroup>
      {current && (
        <View aria-hidden style={[styles.row, styles.values]}>
          {[currentHeading, sourceHeading].map(heading => (
            <AppText
              key={heading}
              variant="label"
              color="neutral"
              align="right"
              style={{minWidth: columnWidth}}>
              {heading}
            </AppText>
          ))}
        </View>
      )}
      {rows.map(({label, formatValue, isText}) => {
        const value = formatValue(plan.summary);
        const cellStyle = isText && current ? {width: columnWidth} : {minWidth: columnWidth};
        const description = current
          ? `${label}: ${currentHeading} ${formatValue(current)}, ${sourceHeading} ${value}`
          : `${label}: ${value}`;
        return (
          <View key={label} accessible role="group" aria-label={description} style={styles.row}>
            <AppText color="neutral" style={styles.label}>
              {label}
            </AppText>
            <View style={styles.values}>
              {current && (
                <AppText align="right" isTabular={!isText} style={cellStyle}>
                  {formatValue(current)}
                </AppText>
              )}
              <AppText variant="bodyStrong" align="right" isTabular={!isText} style={cellStyle}>
                {value}
              </AppText>
            </View>
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // Values that do not fit beside their label move below it.
  row: {
    paddingVertical: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  label: {flexGrow: 1, flexBasis: 72},
  values: {flexDirection: 'row', gap: SPACING.sm},
});
