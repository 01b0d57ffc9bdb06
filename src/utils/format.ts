/** Formats without `Intl`, whose output on Hermes depends on the operating system's locale data. */
import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {id} from 'date-fns/locale/id';
import {parseISO} from 'date-fns/parseISO';
import type {Language} from '../models/preferences';
import {getDay} from './calendar';

/** date-fns abbreviates Agustus as `Agt`, while Indonesian phones and apps show `Agu`. */
const indonesianDateLocale: typeof id = {
  ...id,
  localize: {
    ...id.localize,
    month: (month, options) => id.localize.month(month, options).replace('Agt', 'Agu'),
  },
};

const CONVENTIONS = {
  id: {groupSeparator: '.', timeSeparator: '.', dateLocale: indonesianDateLocale},
  en: {groupSeparator: ',', timeSeparator: ':', dateLocale: enGB},
};

const DAY_PATTERNS = {
  /** Monday, 17 August 2026 */
  long: 'EEEE, d MMMM yyyy',
  /** Mon, 17 Aug 2026 */
  medium: 'EEE, d MMM yyyy',
  /** Mon, 17 Aug */
  withoutYear: 'EEE, d MMM',
  /** 17 Aug 2026 */
  short: 'd MMM yyyy',
};

export interface Formatter {
  formatNumber(value: number): string;
  formatRupiah(amount: number): string;
  /** Prefixes a positive amount with a plus sign. */
  formatSignedRupiah(amount: number): string;
  formatDay(day: string, style?: keyof typeof DAY_PATTERNS): string;
  formatMonth(month: string): string;
  formatHour(hour: number): string;
  /** Shows the local time at which `timestamp` was recorded, whatever the current time zone. */
  formatTime(timestamp: string): string;
  formatDateTime(timestamp: string): string;
}

export function createFormatter(language: Language): Formatter {
  const {groupSeparator, timeSeparator, dateLocale} = CONVENTIONS[language];

  const formatNumber: Formatter['formatNumber'] = value =>
    String(value).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  const formatRupiah: Formatter['formatRupiah'] = amount =>
    `${amount < 0 ? '−' : ''}Rp${formatNumber(Math.abs(amount))}`;
  const formatDay: Formatter['formatDay'] = (day, style = 'short') =>
    format(parseISO(day), DAY_PATTERNS[style], {locale: dateLocale});
  const formatTime: Formatter['formatTime'] = timestamp =>
    timestamp.slice(11, 16).replace(':', timeSeparator);

  return {
    formatNumber,
    formatRupiah,
    formatSignedRupiah: amount => `${amount > 0 ? '+' : ''}${formatRupiah(amount)}`,
    formatDay,
    formatMonth: month => format(parseISO(month), 'MMMM yyyy', {locale: dateLocale}),
    formatHour: hour => `${String(hour).padStart(2, '0')}${timeSeparator}00`,
    formatTime,
    formatDateTime: timestamp => `${formatDay(getDay(timestamp))}, ${formatTime(timestamp)}`,
  };
}
