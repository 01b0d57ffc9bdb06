import {useQueryClient} from '@tanstack/react-query';
import {useServiceContext} from '../context/DataContext';
import type {ServiceContext} from '../services/serviceContext';
import {useAction, type Action} from './useAction';

/**
 * An action that writes data. Visible queries reload afterwards, also after a refusal, which
 * usually means that the screen showed an outdated price, stock or balance.
 */
export function useWriteAction<Args extends unknown[]>(
  write: (context: ServiceContext, ...args: Args) => Promise<void>,
): Action<Args> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useAction(async (...args: Args) => {
    try {
      await write(context, ...args);
    } finally {
      void queryClient.invalidateQueries();
    }
  });
}
