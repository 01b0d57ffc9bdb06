import type {Queryable} from '../database/db';
import type {Product, SaleItem} from '../models/entities';
import {normalizeBarcode} from '../utils/barcode';
import {isCardPayload} from './cardService';
import {listProducts} from './productService';

export interface Catalog {
  /** For ordering and searching. A sale leaves this array identical, so its stock is outdated. */
  listing: readonly Product[];
  /** Every product, with its current stock. */
  productsById: ReadonlyMap<number, Product>;
}

export type ScannedCode =
  {kind: 'product'; product: Product} | {kind: 'card'; payload: string} | {kind: 'unknown'};

export async function getCatalog(db: Queryable): Promise<Catalog> {
  const listing = await listProducts(db);
  return {listing, productsById: new Map(listing.map(product => [product.id, product]))};
}

/** Applies a recorded sale, which spares reloading and sorting every product. */
export function deductSoldStock(catalog: Catalog, items: readonly SaleItem[]): Catalog {
  const productsById = new Map(catalog.productsById);
  for (const {productId, qty} of items) {
    const product = productsById.get(productId);
    if (product) {
      productsById.set(productId, {...product, stock: product.stock - qty});
    }
  }
  return {...catalog, productsById};
}

/** Also identifies an inactive product, so that the cashier learns why it cannot be sold. */
export function identifyCode({listing, productsById}: Catalog, code: string): ScannedCode {
  if (isCardPayload(code)) {
    return {kind: 'card', payload: code};
  }
  const barcode = normalizeBarcode(code);
  const match = barcode === null ? undefined : listing.find(entry => entry.barcode === barcode);
  const product = match && productsById.get(match.id);
  return product ? {kind: 'product', product} : {kind: 'unknown'};
}

/** A keyboard-type scanner appends to `previousText` when the field still holds it. */
export function identifyTypedCode(
  catalog: Catalog,
  text: string,
  previousText: string,
): ScannedCode {
  const scannedCode = identifyCode(catalog, text);
  const hasStalePrefix = text !== previousText && text.startsWith(previousText);
  return hasStalePrefix && scannedCode.kind !== 'product'
    ? identifyCode(catalog, text.slice(previousText.length))
    : scannedCode;
}
