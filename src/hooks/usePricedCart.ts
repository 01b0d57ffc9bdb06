import {useCartSelector} from '../context/CartContext';
import {priceCart, type PricedCart} from '../services/cart';
import {useCatalog} from './useCatalog';

/** The cart is empty until the catalog has loaded, since products are added from the catalog. */
export function usePricedCart(): PricedCart {
  const lines = useCartSelector(state => state.lines);
  return priceCart(lines, useCatalog().data?.productsById ?? new Map());
}
