import {Mutex} from 'async-mutex';
import type {Zip} from '../../platform/types';
import {OperationCancelledError} from './errors';

/** The native cancellation is global, so overlapping operations would cancel each other. */
const zipMutex = new Mutex();

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new OperationCancelledError();
  }
}

/** Settles only after the native work has stopped, so that its output can be deleted. */
export function runZipOperation<Result>(
  zip: Zip,
  signal: AbortSignal | undefined,
  operation: () => Promise<Result>,
): Promise<Result> {
  // If the request to cancel fails, the operation completes and is discarded below.
  const cancelOperation = (): void => void zip.cancelOperation().catch(() => undefined);
  return zipMutex.runExclusive(async () => {
    throwIfCancelled(signal);
    signal?.addEventListener('abort', cancelOperation);
    try {
      return await operation();
    } finally {
      signal?.removeEventListener('abort', cancelOperation);
      throwIfCancelled(signal);
    }
  });
}
