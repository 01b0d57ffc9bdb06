import {useEffect} from 'react';
import {AppState} from 'react-native';

/** Calls `poll` on an interval and on return to the foreground, since background timers stop. */
export function usePolling(poll: () => void, intervalMilliseconds: number): void {
  useEffect(() => {
    const timer = setInterval(poll, intervalMilliseconds);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        poll();
      }
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [poll, intervalMilliseconds]);
}
