import {useCallback, useState} from 'react';
import {usePlatform} from '../context/PlatformContext';
import {getToday} from '../utils/calendar';
import {usePolling} from './usePolling';

const POLL_INTERVAL_MILLISECONDS = 5_000;

/** Returns the current day, and re-renders when midnight passes or the clock is changed. */
export function useToday(): string {
  const {clock} = usePlatform();
  const [today, setToday] = useState(() => getToday(clock));
  usePolling(
    useCallback(() => setToday(getToday(clock)), [clock]),
    POLL_INTERVAL_MILLISECONDS,
  );
  return today;
}
