import {getPeriodRange, replaceRangeBound} from './period';

it.each([
  ['today', '2028-03-01', '2028-03-01'],
  ['yesterday', '2028-02-29', '2028-02-29'],
  ['last7Days', '2028-02-24', '2028-03-01'],
  ['thisMonth', '2028-03-01', '2028-03-01'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
] as const)('resolves %s on the day after a leap day', (preset, firstDay, lastDay) => {
  expect(getPeriodRange(preset, '2028-03-01')).toEqual({firstDay, lastDay});
});

it.each([
  ['firstDay', '2027-01-02', {firstDay: '2027-01-02', lastDay: '2027-01-07'}],
  ['lastDay', '2027-01-09', {firstDay: '2027-01-05', lastDay: '2027-01-09'}],
  ['firstDay', '2027-01-09', {firstDay: '2027-01-09', lastDay: '2027-01-09'}],
  ['lastDay', '2027-01-02', {firstDay: '2027-01-02', lastDay: '2027-01-02'}],
] as const)('keeps the range in order when %s becomes %s', (bound, day, expectedRange) => {
  const range = {firstDay: '2027-01-05', lastDay: '2027-01-07'};

  expect(replaceRangeBound(range, bound, day)).toEqual(expectedRange);
});
