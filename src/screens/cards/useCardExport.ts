import {useEffect, useState} from 'react';
import {usePdfContext} from '../../hooks/usePdfContext';
import type {Student} from '../../models/entities';
import {exportCardPdfs} from '../../services/pdf/cardPdfs';

type CardExportState =
  | {status: 'preparing'; completedCardCount: number}
  | {status: 'ready'; paths: string[]}
  | {status: 'error'; error: unknown};

const INITIAL_STATE: CardExportState = {status: 'preparing', completedCardCount: 0};

/** Starts the export on mount, and cancels it on unmount. `students` must be a stable array. */
export function useCardExport(students: readonly Student[]): {
  state: CardExportState;
  retry: () => void;
} {
  const context = usePdfContext();
  const [state, setState] = useState<CardExportState>(INITIAL_STATE);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    function updateState(nextState: CardExportState): void {
      if (!controller.signal.aborted) {
        setState(nextState);
      }
    }
    exportCardPdfs(context, students, {
      signal: controller.signal,
      onProgress: completedCardCount => updateState({status: 'preparing', completedCardCount}),
    }).then(
      paths => updateState({status: 'ready', paths}),
      (error: unknown) => updateState({status: 'error', error}),
    );
    return () => controller.abort();
  }, [context, students, attemptIndex]);

  function retry(): void {
    setState(INITIAL_STATE);
    setAttemptIndex(attemptIndex + 1);
  }

  return {state, retry};
}
