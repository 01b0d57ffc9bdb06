import {createTestClock} from '../../test/platform/testClock';
import {getClockReading, isSessionExpired} from './adminSession';

const UNLOCK_TIME = '2027-01-10T10:00:00+07:00';
const TEN_MINUTES = 600_000;

let clock;
let lastActivity;

beforeEach(() => {
  clock = createTestClock(UNLOCK_TIME);
  lastActivity = getClockReading(clock);
});

it.each([
  [TEN_MINUTES - 1, false],
  [TEN_MINUTES, true],
])('after %d ms without activity, returns %s', (milliseconds, expected) => {
  clock.advanceTime(milliseconds);

  expect(isSessionExpired(lastActivity, clock)).toBe(expected);
});

it('expires when the wall clock is set back', () => {
  clock.setTime('2027-01-10T09:00:00+07:00');

  expect(isSessionExpired(lastActivity, clock)).toBe(true);
});

it('expires after device sleep, which only the wall clock measures', () => {
  clock.setTime('2027-01-10T10:10:00+07:00');

  expect(isSessionExpired(lastActivity, clock)).toBe(true);
});

it('expires on monotonic time when the wall clock is reset to the unlock time', () => {
  clock.advanceTime(TEN_MINUTES);
  clock.setTime(UNLOCK_TIME);

  expect(isSessionExpired(lastActivity, clock)).toBe(true);
});
