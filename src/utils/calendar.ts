/** Arithmetic on days (`YYYY-MM-DD`), months (`YYYY-MM`) and local ISO-8601 timestamps. */
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {endOfMonth} from 'date-fns/endOfMonth';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {Clock} from '../platform/types';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Both days are included. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Returns the local time with its offset, such as `2027-01-10T09:41:07+07:00`. */
export function getTimestamp(clock: Clock): string {
  const offsetMinutes = clock.getUtcOffsetMinutes();
  const shiftedTime = new Date(clock.getWallTime() + offsetMinutes * MILLISECONDS_PER_MINUTE);
  return shiftedTime.toISOString().slice(0, 19) + formatUtcOffset(offsetMinutes);
}

export function getDay(timestamp: string): string {
  return timestamp.slice(0, 10);
}

export function getHour(timestamp: string): number {
  return Number(timestamp.slice(11, 13));
}

export function getMonth(day: string): string {
  return day.slice(0, 7);
}

export function getToday(clock: Clock): string {
  return getDay(getTimestamp(clock));
}

/** Reads the local date fields of `date`. */
export function convertDateToDay(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function shiftDay(day: string, dayCount: number): string {
  return convertDateToDay(addDays(parseISO(day), dayCount));
}

export function shiftMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function countDaysBetween(earlierDay: string, laterDay: string): number {
  return differenceInCalendarDays(parseISO(laterDay), parseISO(earlierDay));
}

export function getMonthRange(month: string): DayRange {
  return {firstDay: `${month}-01`, lastDay: convertDateToDay(endOfMonth(parseISO(month)))};
}
