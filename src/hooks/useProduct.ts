import type {UseQueryResult} from '@tanstack/react-query';
import type {Product} from '../models/entities';
import {getProduct} from '../services/productService';
import {useDataQuery} from './useDataQuery';

export function useProduct(productId: number): UseQueryResult<Product> {
  return useDataQuery(['product', productId], ({db}) => getProduct(db, productId));
}
