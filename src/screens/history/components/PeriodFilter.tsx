import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../../hooks/useFormatter';
import type {Period} from '../period';
import {FilterButton} from './FilterButton';
import {PeriodSheet, type PeriodProps} from './PeriodSheet';

function usePeriodLabel(period: Period): string {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  if (typeof period === 'string') {
    return t(`history.presets.${period}`);
  }
  // No-break spaces let the label wrap between the two dates only.
  const formatBound = (day: string): string => formatDay(day).replace(/ /g, '\u00A0');
  return period.firstDay === period.lastDay
    ? formatBound(period.firstDay)
    : `${formatBound(period.firstDay)} – ${formatBound(period.lastDay)}`;
}

export function PeriodFilter(props: PeriodProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const periodLabel = usePeriodLabel(props.period);
  return (
    <>
      <FilterButton
        label={t('history.period')}
        value={periodLabel}
        icon="calendar-outline"
        isHighlighted={props.period !== 'today'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PeriodSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
