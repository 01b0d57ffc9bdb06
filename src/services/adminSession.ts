import type {Clock} from '../platform/types';

const SESSION_TIMEOUT_MILLISECONDS = 10 * 60_000;

export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

export function getClockReading(clock: Clock): ClockReading {
  return {wallTime: clock.getWallTime(), monotonicTime: clock.getMonotonicTime()};
}

/** Uses both clocks: the user can change wall time, and monotonic time excludes device sleep. */
export function isSessionExpired(lastActivity: ClockReading, clock: Clock): boolean {
  const wallElapsed = clock.getWallTime() - lastActivity.wallTime;
  const monotonicElapsed = clock.getMonotonicTime() - lastActivity.monotonicTime;
  return wallElapsed < 0 || Math.max(wallElapsed, monotonicElapsed) >= SESSION_TIMEOUT_MILLISECONDS;
}
