import type {Clock} from '../../src/platform/types';

export const TEST_TIMESTAMP = '2027-01-10T09:41:07+07:00';

/** A clock that moves only when it is told to. */
export interface TestClock extends Clock {
  /** Sets the wall time and the UTC offset, as the user can. Monotonic time does not change. */
  setTime(timestamp: string): void;
  /** Advances both wall time and monotonic time. */
  advanceTime(milliseconds: number): void;
}

function parseUtcOffsetMinutes(timestamp: string): number {
  const match = /T.*(?:Z|([+-])(\d\d):(\d\d))$/.exec(timestamp);
  if (match === null) {
    throw new Error(`Expected an ISO-8601 timestamp with an offset but received ${timestamp}`);
  }
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function createTestClock(initialTimestamp = TEST_TIMESTAMP): TestClock {
  let utcOffsetMinutes = parseUtcOffsetMinutes(initialTimestamp);
  let wallTime = Date.parse(initialTimestamp);
  let monotonicTime = 0;

  return {
    getWallTime: () => wallTime,
    getMonotonicTime: () => monotonicTime,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    setTime(timestamp) {
      utcOffsetMinutes = parseUtcOffsetMinutes(timestamp);
      wallTime = Date.parse(timestamp);
    },
    advanceTime(milliseconds) {
      wallTime += milliseconds;
      monotonicTime += milliseconds;
    },
  };
}
