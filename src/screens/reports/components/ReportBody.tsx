import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BarChartCard} from '../../../components/BarChartCard';
import {Card} from '../../../components/Card';
import {Columns} from '../../../components/Columns';
import {IconSquare} from '../../../components/IconSquare';
import {ListRow} from '../../../components/ListRow';
import {ScrollBody} from '../../../components/ScrollBody';
import type {Bar} from '../../../hooks/useBarSelection';
import {useLayout} from '../../../hooks/useLayout';
import type {ReportSummary} from '../../../models/reports';
import {SPACING} from '../../../theme/metrics';
import {CashCard} from './CashCard';
import {TitledRowGroup} from './TitledRowGroup';
import {TopProducts} from './TopProducts';
import {TurnoverCard} from './TurnoverCard';

interface ReportBodyProps {
  kind: 'daily' | 'monthly';
  report: ReportSummary;
  stepper: ReactNode;
  bars: Bar[];
  /** One row for each hour or day that has sales. */
  totalRows: ReactNode;
}

function NoSalesCard({kind}: Pick<ReportBodyProps, 'kind'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Card style={styles.noSales}>
      <ListRow
        title={t(`reports.${kind}.noSalesTitle`)}
        subtitle={t(`reports.${kind}.noSalesMessage`)}
        leading={<IconSquare icon="bar-chart-outline" tone="neutral" />}
      />
    </Card>
  );
}

export function ReportBody({
  kind,
  report,
  stepper,
  bars,
  totalRows,
}: ReportBodyProps): ReactElement {
  const {t} = useTranslation();
  const {hasTwoColumns} = useLayout();
  const hasSales = report.saleCount > 0;
  // The longest card ends the first of two columns, or the only column.
  const totals = hasSales && (
    <TitledRowGroup title={t(`documents.report.${kind}.totals`)}>{totalRows}</TitledRowGroup>
  );
  return (
    <ScrollBody>
      {stepper}
      <Columns
        first={
          <>
            <TurnoverCard report={report} />
            {hasSales ? (
              <BarChartCard title={t(`documents.report.${kind}.chart`)} bars={bars} />
            ) : (
              <NoSalesCard kind={kind} />
            )}
            {hasTwoColumns && totals}
          </>
        }
        second={
          <>
            <CashCard report={report} />
            {hasSales && <TopProducts products={report.topProducts} />}
            {!hasTwoColumns && totals}
          </>
        }
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  noSales: {paddingVertical: SPACING.sm},
});
