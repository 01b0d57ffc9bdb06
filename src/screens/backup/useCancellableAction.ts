import {useEffect, useRef, useState} from 'react';
import {useAction, type Action} from '../../hooks/useAction';
import {OperationCancelledError} from '../../services/backup/errors';

export interface CancellableAction extends Action<[]> {
  cancel: () => void;
  /** True from `cancel` until the work has stopped and its files are deleted. */
  isCancelling: boolean;
}

/** Leaving the screen cancels the action too. A cancellation is not an `error`. */
export function useCancellableAction(
  perform: (signal: AbortSignal) => Promise<void>,
): CancellableAction {
  const controllerRef = useRef<AbortController | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAction(async () => {
    controllerRef.current = new AbortController();
    try {
      await perform(controllerRef.current.signal);
    } catch (error) {
      if (!(error instanceof OperationCancelledError)) {
        throw error;
      }
    } finally {
      setIsCancelling(false);
    }
  });

  function cancel(): void {
    setIsCancelling(true);
    controllerRef.current?.abort();
  }

  return {...action, cancel, isCancelling};
}
