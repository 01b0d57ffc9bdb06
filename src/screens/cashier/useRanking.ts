import {useNavigationState} from '@react-navigation/native';
import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useServiceContext} from '../../context/DataContext';
import {useToday} from '../../hooks/useToday';
import {getProductRanking} from '../../services/rankingService';

/** Reloads when the tab is opened and at midnight, so that tiles do not move between sales. */
export function useRanking(): UseQueryResult<number[]> {
  const {db} = useServiceContext();
  const today = useToday();
  // Unlike focus, this stays true while a payment or a receipt covers the tabs.
  const isTabSelected = useNavigationState(state => state.routes[state.index]?.name === 'Cashier');
  return useQuery({
    queryKey: ['ranking', today],
    queryFn: () => getProductRanking(db, today),
    enabled: isTabSelected,
    refetchOnWindowFocus: false,
    placeholderData: keepPreviousData,
  });
}
