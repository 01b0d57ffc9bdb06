import {getRequiredRow, type Queryable} from '../database/db';
import {createPage, MAX_KEY, PAGE_SIZE} from '../database/rows';
import type {Page, Product, StockMovement} from '../models/entities';
import {InsufficientStockError} from '../models/errors';
import type {StockHistoryEntry} from '../models/history';
import {parseInput} from '../models/schemas/fields';
import {stockMovementSchema, type StockMovementInput} from '../models/schemas/stock';
import {getTimestamp} from '../utils/calendar';
import {throwIfError} from '../utils/throwIfError';
import {getProduct} from './productService';
import type {ServiceContext} from './serviceContext';

/** Returns the error for taking `qty` units of `product`, or null when the stock suffices. */
export function findStockError(product: Product, qty: number): InsufficientStockError | null {
  const {id: productId, name: productName, stock} = product;
  return qty > stock ? new InsufficientStockError({productId, productName, stock}) : null;
}

/** Negative when the movement takes out more than `stock`. */
export function calculateStockAfter(
  stock: number,
  {direction, qty}: Pick<StockMovementInput, 'direction' | 'qty'>,
): number {
  return direction === 'in' ? stock + qty : stock - qty;
}

export async function recordStockMovement(
  context: ServiceContext,
  input: StockMovementInput,
): Promise<StockMovement> {
  const {productId, direction, qty, note} = parseInput(stockMovementSchema, input);
  return context.db.transaction(async tx => {
    const product = await getProduct(tx, productId);
    if (direction === 'out') {
      throwIfError(findStockError(product, qty));
    }
    await tx.run('UPDATE Product SET stock = ? WHERE id = ?', [
      calculateStockAfter(product.stock, {direction, qty}),
      productId,
    ]);
    return getRequiredRow<StockMovement>(
      tx,
      `INSERT INTO StockMovement (productId, direction, qty, note, createdAt)
       VALUES (?, ?, ?, ?, ?) RETURNING *`,
      [productId, direction, qty, note, getTimestamp(context.clock)],
    );
  });
}

/** Newest first. `cursor` is null for the first page. */
export async function listStockMovements(
  db: Queryable,
  productId: number,
  cursor: number | null,
): Promise<Page<StockHistoryEntry, number>> {
  const rows = await db.all<StockHistoryEntry>(
    `SELECT StockMovement.*, Sale.receiptNo
     FROM StockMovement LEFT JOIN Sale ON Sale.id = saleId
     WHERE productId = ? AND StockMovement.id < ?
     ORDER BY StockMovement.id DESC LIMIT ?`,
    [productId, cursor ?? MAX_KEY, PAGE_SIZE + 1],
  );
  return createPage(rows, movement => movement.id);
}
