import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailRow} from '../../../components/DetailRow';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useFormatter} from '../../../hooks/useFormatter';
import type {ReportSummary} from '../../../models/reports';

/** The figures for counting the drawer, then the adjustments, which involve no cash. */
export function CashCard({report}: {report: ReportSummary}): ReactElement {
  const {t} = useTranslation();
  const {formatRupiah, formatSignedRupiah} = useFormatter();
  const {cashSales, topUps, adjustments, cashReceived} = report;
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('documents.report.cashReceived')}
          subtitle={t('reports.cashReceivedNote')}
          value={formatRupiah(cashReceived)}
          valueColor="success"
        />
        <DetailRow
          label={t('documents.report.cashSales')}
          value={formatRupiah(cashSales.turnover)}
        />
        <DetailRow
          label={t('documents.report.topUps', {count: topUps.entryCount})}
          value={formatRupiah(topUps.amount)}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title={t('documents.report.adjustments', {count: adjustments.entryCount})}
          subtitle={t('reports.adjustmentsNote')}
          value={formatSignedRupiah(adjustments.amount)}
        />
      </RowGroup>
    </>
  );
}
