import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useServiceContext} from '../context/DataContext';
import type {ServiceContext} from '../services/serviceContext';

interface DataQueryOptions {
  /** Shows the previous key's data until the new key's data arrives. */
  keepsPreviousData?: boolean;
}

/**
 * Reads data for a screen. It reloads when the screen gains focus, when the app returns to the
 * foreground and after each write. Hidden screens do not query. `read` must not return undefined.
 */
export function useDataQuery<Data>(
  queryKey: QueryKey,
  read: (context: ServiceContext) => Promise<Data>,
  {keepsPreviousData = false}: DataQueryOptions = {},
): UseQueryResult<Data> {
  const context = useServiceContext();
  return useQuery({
    queryKey,
    queryFn: () => read(context),
    enabled: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
