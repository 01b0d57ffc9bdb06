import {getMonth, getMonthRange, shiftDay, shiftMonth, type DayRange} from '../../utils/calendar';

export const PERIOD_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'allDates',
] as const;

/** A preset is relative to the current day, so it follows midnight. A picked range is fixed. */
export type Period = (typeof PERIOD_PRESETS)[number] | DayRange;

/** Returns null for `allDates`. */
export function getPeriodRange(period: Period, today: string): DayRange | null {
  switch (period) {
    case 'today':
      return {firstDay: today, lastDay: today};
    case 'yesterday':
      return {firstDay: shiftDay(today, -1), lastDay: shiftDay(today, -1)};
    case 'last7Days':
      return {firstDay: shiftDay(today, -6), lastDay: today};
    case 'thisMonth':
      return {firstDay: getMonthRange(getMonth(today)).firstDay, lastDay: today};
    case 'lastMonth':
      return getMonthRange(shiftMonth(getMonth(today), -1));
    case 'allDates':
      return null;
    default:
      return period;
  }
}

/** Sets one bound of `range` to `day`. If that would invert the range, returns that day alone. */
export function replaceRangeBound(range: DayRange, bound: keyof DayRange, day: string): DayRange {
  const nextRange = {...range, [bound]: day};
  return nextRange.firstDay <= nextRange.lastDay ? nextRange : {firstDay: day, lastDay: day};
}
