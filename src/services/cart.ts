/** Pure functions on the cart. They return new arrays and keep unchanged lines identical. */
import type {CartLine, Product} from '../models/entities';
import {ProductUnavailableError, type InsufficientStockError} from '../models/errors';
import {throwIfError} from '../utils/throwIfError';
import {findStockError} from './stockService';

type CartError = InsufficientStockError | ProductUnavailableError;

export interface PricedCartLine {
  product: Product;
  qty: number;
  lineTotal: number;
  error: CartError | null;
}

export interface PricedCart {
  /** Omits the lines of deleted products, which appear in `errors` only. */
  lines: PricedCartLine[];
  total: number;
  unitCount: number;
  /** Empty when the cart can be sold. */
  errors: CartError[];
}

function findLineError(product: Product, qty: number): CartError | null {
  return product.active
    ? findStockError(product, qty)
    : new ProductUnavailableError({productId: product.id, productName: product.name});
}

export function getCartQuantity(lines: readonly CartLine[], productId: number): number {
  return lines.find(line => line.productId === productId)?.qty ?? 0;
}

/** Adds one unit. Throws a `CartError` when `product` is inactive or its stock is exhausted. */
export function addToCart(lines: readonly CartLine[], product: Product): CartLine[] {
  const qty = getCartQuantity(lines, product.id) + 1;
  throwIfError(findLineError(product, qty));
  return qty === 1
    ? [...lines, {productId: product.id, qty}]
    : lines.map(line => (line.productId === product.id ? {...line, qty} : line));
}

/** Removes one unit, and the line with its last unit. */
export function decrementCartLine(lines: readonly CartLine[], productId: number): CartLine[] {
  return lines
    .map(line => (line.productId === productId ? {...line, qty: line.qty - 1} : line))
    .filter(line => line.qty > 0);
}

/** Prices `lines` against the current products, which can change while a cart is open. */
export function priceCart(
  lines: readonly CartLine[],
  productsById: ReadonlyMap<number, Product>,
): PricedCart {
  const cart: PricedCart = {lines: [], total: 0, unitCount: 0, errors: []};
  for (const {productId, qty} of lines) {
    const product = productsById.get(productId);
    if (!product) {
      cart.errors.push(new ProductUnavailableError({productId, productName: null}));
      continue;
    }
    const line = {product, qty, lineTotal: product.price * qty, error: findLineError(product, qty)};
    cart.lines.push(line);
    cart.total += line.lineTotal;
    cart.unitCount += qty;
    if (line.error) {
      cart.errors.push(line.error);
    }
  }
  return cart;
}

/** Resolves every `CartError`: removes unavailable products and lowers quantities to the stock. */
export function limitCartToStock(
  lines: readonly CartLine[],
  productsById: ReadonlyMap<number, Product>,
): CartLine[] {
  return lines.flatMap(line => {
    const product = productsById.get(line.productId);
    const qty = product?.active ? Math.min(line.qty, product.stock) : 0;
    if (qty === 0) {
      return [];
    }
    return qty === line.qty ? line : {...line, qty};
  });
}
