import {parseISO} from 'date-fns/parseISO';
import type {DatePickerProps} from '../types';

interface DateProps {
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
}

/** Converts each day to local midnight; `new Date(day)` would give midnight in UTC. */
export function getDateProps({
  day,
  minimumDay,
  maximumDay,
}: Pick<DatePickerProps, 'day' | 'minimumDay' | 'maximumDay'>): DateProps {
  return {
    value: parseISO(day),
    minimumDate: minimumDay === undefined ? undefined : parseISO(minimumDay),
    maximumDate: maximumDay === undefined ? undefined : parseISO(maximumDay),
  };
}
