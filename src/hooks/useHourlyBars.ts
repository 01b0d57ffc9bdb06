import type {HourlyTotals} from '../models/reports';
import type {Bar} from './useBarSelection';
import {useFormatter} from './useFormatter';

/** Always charted, so that a single sale does not fill the whole plot. */
const SCHOOL_DAY = {firstHour: 6, lastHour: 15};

/** Returns a bar for each hour of the school day, extended to the first and the last sale. */
export function useHourlyBars(hours: readonly HourlyTotals[]): Bar[] {
  const {formatHour} = useFormatter();
  const saleHours = hours.filter(({saleCount}) => saleCount > 0).map(({hour}) => hour);
  const firstHour = Math.min(SCHOOL_DAY.firstHour, ...saleHours);
  const lastHour = Math.max(SCHOOL_DAY.lastHour, ...saleHours);
  return hours
    .filter(({hour}) => hour >= firstHour && hour <= lastHour)
    .map(({hour, turnover}) => ({
      label: formatHour(hour),
      axisLabel: String(hour).padStart(2, '0'),
      amount: turnover,
    }));
}
