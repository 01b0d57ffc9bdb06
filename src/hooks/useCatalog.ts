import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useServiceContext} from '../context/DataContext';
import {getCatalog, type Catalog} from '../services/catalog';

export const CATALOG_QUERY_KEY = ['catalog'];

/** Unlike `useDataQuery`, this reloads only after a `useWriteAction` or a refused sale. */
export function useCatalog(): UseQueryResult<Catalog> {
  const {db} = useServiceContext();
  return useQuery({
    queryKey: CATALOG_QUERY_KEY,
    queryFn: () => getCatalog(db),
    enabled: useIsFocused(),
    staleTime: Infinity,
    structuralSharing: false,
  });
}
