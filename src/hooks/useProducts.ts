import type {UseQueryResult} from '@tanstack/react-query';
import type {Product} from '../models/entities';
import {listProducts} from '../services/productService';
import {useDataQuery} from './useDataQuery';

/** Every product, inactive ones included, ordered by name. */
export function useProducts(): UseQueryResult<Product[]> {
  return useDataQuery(['products'], ({db}) => listProducts(db));
}
