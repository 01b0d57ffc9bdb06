import type {CartLine, Product} from '../models/entities';
import type {TotalChangedError} from '../models/errors';
import {addToCart, decrementCartLine, getCartQuantity, limitCartToStock} from '../services/cart';
import {findStockError} from '../services/stockService';
import {throwIfError} from '../utils/throwIfError';

type Lines = readonly CartLine[];

export interface CartState {
  lines: Lines;
  /** The earlier values of `lines`, oldest first. */
  undoStack: readonly Lines[];
  /** Why the last payment was refused, until the cashier continues. */
  priceChange: TotalChangedError | null;
  /** Whether the cart sheet is open. The tablet's panel ignores it. */
  isOpen: boolean;
}

export interface CartStore {
  getState: () => CartState;
  subscribe: (listener: () => void) => () => void;
  /** Throws a `CartError` when `product` is inactive or its stock is exhausted. */
  addProduct: (product: Product) => void;
  /** Throws an `InsufficientStockError` when `qty` exceeds the stock. */
  setQuantity: (product: Product, qty: number) => void;
  decrementProduct: (productId: number) => void;
  limitToStock: (productsById: ReadonlyMap<number, Product>) => void;
  clearLines: () => void;
  undoChange: () => void;
  openCart: (priceChange?: TotalChangedError) => void;
  closeCart: () => void;
  /** Unlike `clearLines`, this cannot be undone: the lines have been sold. */
  resetCart: () => void;
}

const INITIAL_STATE: CartState = {lines: [], undoStack: [], priceChange: null, isOpen: false};

export function createCartStore(): CartStore {
  const listeners = new Set<() => void>();
  let state = INITIAL_STATE;

  function updateState(changes: Partial<CartState>): void {
    state = {...state, ...changes};
    listeners.forEach(listener => listener());
  }

  function setLines(lines: Lines, undoStack: readonly Lines[]): void {
    updateState({lines, undoStack, priceChange: null, isOpen: state.isOpen && lines.length > 0});
  }

  function changeLines(lines: Lines): void {
    // The first product begins another customer's cart, so undo stops there.
    const earlierLines = state.lines.length === 0 ? [] : state.undoStack;
    setLines(lines, [...earlierLines, state.lines]);
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    addProduct: product => changeLines(addToCart(state.lines, product)),
    setQuantity(product, qty) {
      throwIfError(findStockError(product, qty));
      const newLine = {productId: product.id, qty};
      changeLines(
        getCartQuantity(state.lines, product.id) === 0
          ? [...state.lines, newLine]
          : state.lines.map(line => (line.productId === product.id ? newLine : line)),
      );
    },
    decrementProduct: productId => changeLines(decrementCartLine(state.lines, productId)),
    limitToStock: productsById => changeLines(limitCartToStock(state.lines, productsById)),
    clearLines: () => changeLines([]),
    undoChange: () => setLines(state.undoStack.at(-1) ?? state.lines, state.undoStack.slice(0, -1)),
    openCart: priceChange => updateState({isOpen: true, priceChange: priceChange ?? null}),
    closeCart: () => updateState({isOpen: false, priceChange: null}),
    resetCart: () => updateState(INITIAL_STATE),
  };
}
