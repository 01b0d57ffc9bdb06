import {useState, useSyncExternalStore, type ReactElement, type ReactNode} from 'react';
import {createCartStore, type CartState, type CartStore} from './cartStore';
import {createRequiredContext} from './createRequiredContext';

/** `useSaleCart` returns the cart's actions, and never causes a render. */
const [CartContext, useSaleCart] = createRequiredContext<CartStore>('CartContext');

export {useSaleCart};

/** Renders the caller only when the selected value changes. `select` must not create objects. */
export function useCartSelector<Value>(select: (state: CartState) => Value): Value {
  const {subscribe, getState} = useSaleCart();
  return useSyncExternalStore(subscribe, () => select(getState()));
}

/** Sits above the navigator, so that the cart survives tab changes and rotation. */
export function CartProvider({children}: {children: ReactNode}): ReactElement {
  const [store] = useState(createCartStore);
  return <CartContext value={store}>{children}</CartContext>;
}
