import {useContext, useEffect, useRef, useState} from 'react';
import {CoverContext} from '../context/CoverContext';

export interface Action<Args extends unknown[]> {
  /**
   * Ignored while an earlier run is in progress or the password prompt covers the screen. Never
   * throws: a failure becomes `error`.
   */
  run: (...args: Args) => void;
  isPending: boolean;
  /** The failure of the last run, or null. */
  error: unknown;
  clearError: () => void;
}

/** Runs an asynchronous user action one at a time, so that a double tap acts once. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<void>,
): Action<Args> {
  const isCovered = useContext(CoverContext);
  const isLockedRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [finishedRunCount, setFinishedRunCount] = useState(0);
  const [error, setError] = useState<unknown>(null);

  // Released only after the outcome has rendered. Until then a tap would still reach the handler
  // of the previous render, and repeat the action with its old arguments.
  useEffect(() => {
    isLockedRef.current = false;
  }, [finishedRunCount]);

  async function performExclusively(...args: Args): Promise<void> {
    // A hardware keyboard can still reach the controls of a covered admin screen.
    if (isLockedRef.current || isCovered) {
      return;
    }
    isLockedRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await perform(...args);
    } catch (caughtError) {
      setError(caughtError);
    } finally {
      setIsPending(false);
      setFinishedRunCount(count => count + 1);
    }
  }

  return {
    run: (...args) => void performExclusively(...args),
    isPending,
    error,
    clearError: () => setError(null),
  };
}
