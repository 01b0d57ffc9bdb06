import {useSchool} from '../../hooks/useSchool';
import {DEFAULT_LOW_STOCK_THRESHOLD} from '../../models/limits';

export function useLowStockDefault(): number {
  return useSchool().data?.lowStockDefault ?? DEFAULT_LOW_STOCK_THRESHOLD;
}
