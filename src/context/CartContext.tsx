import type {ReactNode} from 'react';

export function CartProvider({children}: {children: ReactNode}): ReactNode {
  return children;
}
