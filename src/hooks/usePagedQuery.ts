import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useServiceContext} from '../context/DataContext';
import type {Page} from '../models/entities';
import type {ServiceContext} from '../services/serviceContext';

function flattenPages<Item>(data: InfiniteData<Page<Item, unknown>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/**
 * `useDataQuery` for a keyset-paginated list. `cursor` is null for the first page. When `queryKey`
 * changes, the previous rows stay until the new ones arrive.
 */
export function usePagedQuery<Item, Cursor>(
  queryKey: QueryKey,
  readPage: (context: ServiceContext, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): UseInfiniteQueryResult<Item[]> {
  const context = useServiceContext();
  return useInfiniteQuery<Page<Item, Cursor>, Error, Item[], QueryKey, Cursor | null>({
    queryKey,
    queryFn: ({pageParam}) => readPage(context, pageParam as Cursor | null),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}
