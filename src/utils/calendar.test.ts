import {createTestClock} from '../../test/platform/testClock';
import {
  countDaysBetween,
  getMonthRange,
  getTimestamp,
  getToday,
  shiftDay,
  shiftMonth,
} from './calendar';

it.each([
  '2026-08-01T05:30:00+07:00',
  '2026-12-31T23:59:59+09:00',
  '2026-08-01T00:00:00+00:00',
  '2026-08-01T22:00:00-03:30',
])('formats the timestamp %s in local time', timestamp => {
  expect(getTimestamp(createTestClock(timestamp))).toBe(timestamp);
});

it('takes today from local time instead of UTC', () => {
  expect(getToday(createTestClock('2026-08-01T05:30:00+07:00'))).toBe('2026-08-01');
});

it.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2027-01-01', -1, '2026-12-31'],
])('shifts %s by %d days to %s', (day, dayCount, expected) => {
  expect(shiftDay(day, dayCount)).toBe(expected);
});

it('shifts a month across a year boundary', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

it('counts the leap day between two days', () => {
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({firstDay: '2028-02-01', lastDay: '2028-02-29'});
});
