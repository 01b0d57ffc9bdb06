import type {Clock} from './types';

declare const performance: {now(): number};

export const systemClock: Clock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
};
