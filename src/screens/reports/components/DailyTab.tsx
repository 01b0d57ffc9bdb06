import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CardsSkeleton} from '../../../components/CardsSkeleton';
import {ListRow} from '../../../components/ListRow';
import {QueryContent} from '../../../components/QueryContent';
import {useFormatter} from '../../../hooks/useFormatter';
import {useHourlyBars} from '../../../hooks/useHourlyBars';
import type {DailyReport} from '../../../models/reports';
import {shiftDay} from '../../../utils/calendar';
import {PeriodStepper} from './PeriodStepper';
import {ReportBody} from './ReportBody';

function DailyBody({report, stepper}: {report: DailyReport; stepper: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const {formatHour, formatRupiah} = useFormatter();
  const bars = useHourlyBars(report.hours);
  const totalRows = report.hours
    .filter(({saleCount}) => saleCount > 0)
    .map(({hour, saleCount, turnover}) => (
      <ListRow
        key={hour}
        title={formatHour(hour)}
        subtitle={t('documents.report.saleCount', {count: saleCount})}
        value={formatRupiah(turnover)}
      />
    ));
  return (
    <ReportBody kind="daily" report={report} stepper={stepper} bars={bars} totalRows={totalRows} />
  );
}

interface DailyTabProps {
  query: UseQueryResult<DailyReport>;
  day: string;
  today: string;
  onChangeDay: (day: string) => void;
}

export function DailyTab({query, day, today, onChangeDay}: DailyTabProps): ReactElement {
  const {formatDay} = useFormatter();
  const stepper = (
    <PeriodStepper
      kind="daily"
      label={formatDay(day, 'medium')}
      day={day}
      today={today}
      hasNext={day < today}
      onStep={stepCount => onChangeDay(shiftDay(day, stepCount))}
      onPickDay={onChangeDay}
    />
  );
  return (
    <QueryContent query={query} skeleton={<CardsSkeleton />}>
      {report => <DailyBody report={report} stepper={stepper} />}
    </QueryContent>
  );
}
