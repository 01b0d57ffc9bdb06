import {createScanFilter} from './scanFilter';

test('a code held in view for five seconds is accepted once', () => {
  const isNewScan = createScanFilter();
  const readTimes = Array.from({length: 18}, (_, index) => index * 300);

  expect(readTimes.filter(time => isNewScan('A', time))).toEqual([0]);
});

test.each([
  [1_499, false],
  [1_500, true],
])('after %i ms unseen, the result for the same code is %s', (time, expected) => {
  const isNewScan = createScanFilter();
  isNewScan('A', 0);

  expect(isNewScan('A', time)).toBe(expected);
});

test('two codes in view together are accepted once each', () => {
  const isNewScan = createScanFilter();
  const codes = ['A', 'B', 'A', 'B', 'A', 'B', 'A', 'B'];

  expect(codes.filter((code, index) => isNewScan(code, index * 300))).toEqual(['A', 'B']);
});
