import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardsSkeleton} from '../../../components/CardsSkeleton';
import {ListRow} from '../../../components/ListRow';
import {QueryContent} from '../../../components/QueryContent';
import type {Bar} from '../../../hooks/useBarSelection';
import {useFormatter} from '../../../hooks/useFormatter';
import type {DailyTotals, MonthlyReport} from '../../../models/reports';
import {getMonth, getMonthRange, shiftMonth} from '../../../utils/calendar';
import {PeriodStepper} from './PeriodStepper';
import {ReportBody} from './ReportBody';

interface MonthlyTabProps {
  query: UseQueryResult<MonthlyReport>;
  month: string;
  today: string;
  onChangeMonth: (month: string) => void;
  onOpenDay: (day: string) => void;
}

export function MonthlyTab({
  query,
  month,
  today,
  onChangeMonth,
  onOpenDay,
}: MonthlyTabProps): ReactElement {
  const {t} = useTranslation();
  const {formatDay, formatMonth, formatRupiah} = useFormatter();

  function createBar({day, turnover}: DailyTotals, index: number): Bar {
    return {label: formatDay(day, 'withoutYear'), axisLabel: String(index + 1), amount: turnover};
  }

  function renderDayRow({day, saleCount, turnover}: DailyTotals): ReactElement {
    return (
      <ListRow
        key={day}
        title={formatDay(day, 'withoutYear')}
        subtitle={t('documents.report.saleCount', {count: saleCount})}
        value={formatRupiah(turnover)}
        hasChevron
        onPress={() => onOpenDay(day)}
      />
    );
  }

  const stepper = (
    <PeriodStepper
      kind="monthly"
      label={formatMonth(month)}
      day={getMonthRange(month).firstDay}
      today={today}
      hasNext={month < getMonth(today)}
      onStep={stepCount => onChangeMonth(shiftMonth(month, stepCount))}
      onPickDay={day => onChangeMonth(getMonth(day))}
    />
  );
  return (
    <QueryContent query={query} skeleton={<CardsSkeleton />}>
      {report => (
        <ReportBody
          kind="monthly"
          report={report}
          stepper={stepper}
          bars={report.days.map(createBar)}
          totalRows={report.days.filter(({saleCount}) => saleCount > 0).map(renderDayRow)}
        />
      )}
    </QueryContent>
  );
}
