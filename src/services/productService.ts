import {getRequiredRow, type Queryable} from '../database/db';
import {convertRowToEntity, type EntityRow} from '../database/rows';
import type {Product, RemovalOutcome} from '../models/entities';
import {DuplicateBarcodeError, NotFoundError} from '../models/errors';
import {parseInput} from '../models/schemas/fields';
import {productSchema, type ProductInput} from '../models/schemas/product';
import {normalizeBarcode} from '../utils/barcode';
import {getTimestamp} from '../utils/calendar';
import {sortByName} from '../utils/search';
import {writeWithImage} from './imageService';
import type {ServiceContext} from './serviceContext';

type ProductRow = EntityRow<Product>;

type StockLevel = Pick<Product, 'id' | 'stock' | 'lowStockThreshold' | 'active'>;

export async function getProduct(db: Queryable, productId: number): Promise<Product> {
  const row = await db.get<ProductRow>('SELECT * FROM Product WHERE id = ?', [productId]);
  if (!row) {
    throw new NotFoundError({entity: 'product', id: productId});
  }
  return convertRowToEntity(row);
}

/** Omits the ids that no product has. */
export async function getProductsById(
  db: Queryable,
  productIds: readonly number[],
): Promise<Map<number, Product>> {
  const rows = await db.all<ProductRow>(
    'SELECT * FROM Product WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(productIds)],
  );
  return new Map(rows.map(row => [row.id, convertRowToEntity(row)]));
}

/** Returns active and inactive products, sorted by name. */
export async function listProducts(db: Queryable): Promise<Product[]> {
  const rows = await db.all<ProductRow>('SELECT * FROM Product');
  return sortByName(rows.map(convertRowToEntity));
}

/** Covers every product, at a fraction of the cost of `listProducts`. */
export async function listStockLevels(db: Queryable): Promise<StockLevel[]> {
  const sql = 'SELECT id, stock, lowStockThreshold, active FROM Product';
  return (await db.all<EntityRow<StockLevel>>(sql)).map(convertRowToEntity);
}

/** Also finds an inactive product. `barcode` is raw scanned or typed text. */
export async function findProductByBarcode(
  db: Queryable,
  barcode: string,
): Promise<Product | null> {
  const row = await db.get<ProductRow>('SELECT * FROM Product WHERE barcode = ?', [
    normalizeBarcode(barcode),
  ]);
  return row ? convertRowToEntity(row) : null;
}

/** An inactive product is not restocked, so it is never low on stock. */
export function isLowStock(product: StockLevel, lowStockDefault: number): boolean {
  return product.active && product.stock <= (product.lowStockThreshold ?? lowStockDefault);
}

/** Lowest stock first. Products with the same stock keep their order. */
export function sortByStock(products: readonly Product[]): Product[] {
  return [...products].sort((left, right) => left.stock - right.stock);
}

/** Returns the low-stock products, lowest stock first. */
export function filterLowStockProducts(
  products: readonly Product[],
  lowStockDefault: number,
): Product[] {
  return sortByStock(products.filter(product => isLowStock(product, lowStockDefault)));
}

/** Every sale writes a stock movement, so this covers sales too. */
export async function hasProductHistory(db: Queryable, productId: number): Promise<boolean> {
  const sql = 'SELECT 1 FROM StockMovement WHERE productId = ? LIMIT 1';
  return (await db.get(sql, [productId])) !== undefined;
}

async function assertBarcodeAvailable(
  db: Queryable,
  barcode: string | null,
  productId: number | null,
): Promise<void> {
  const owner = barcode === null ? null : await findProductByBarcode(db, barcode);
  if (owner && owner.id !== productId) {
    throw new DuplicateBarcodeError({productId: owner.id, productName: owner.name});
  }
}

/** The product starts without stock; stock changes only through movements. */
export async function createProduct(
  context: ServiceContext,
  input: ProductInput,
): Promise<Product> {
  const {name, price, barcode, photo, lowStockThreshold, active} = parseInput(productSchema, input);
  return writeWithImage(context, photo, async (tx, photoPath) => {
    await assertBarcodeAvailable(tx, barcode, null);
    const timestamp = getTimestamp(context.clock);
    const row = await getRequiredRow<ProductRow>(
      tx,
      `INSERT INTO Product
         (name, price, barcode, photoPath, lowStockThreshold, active, createdAt, updatedAt)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?) RETURNING *`,
      [name, price, barcode, photoPath, lowStockThreshold, Number(active), timestamp, timestamp],
    );
    return convertRowToEntity(row);
  });
}

export async function updateProduct(
  context: ServiceContext,
  productId: number,
  input: ProductInput,
): Promise<Product> {
  const {name, price, barcode, photo, lowStockThreshold, active} = parseInput(productSchema, input);
  return writeWithImage(context, photo, async (tx, photoPath) => {
    await assertBarcodeAvailable(tx, barcode, productId);
    const updatedAt = getTimestamp(context.clock);
    await tx.run(
      `UPDATE Product SET name = ?, price = ?, barcode = ?, photoPath = ?, lowStockThreshold = ?,
         active = ?, updatedAt = ?
       WHERE id = ?`,
      [name, price, barcode, photoPath, lowStockThreshold, Number(active), updatedAt, productId],
    );
    return getProduct(tx, productId);
  });
}

export function deleteOrDeactivateProduct(
  context: ServiceContext,
  productId: number,
): Promise<RemovalOutcome> {
  return writeWithImage(context, null, async tx => {
    if (await hasProductHistory(tx, productId)) {
      await tx.run('UPDATE Product SET active = 0, updatedAt = ? WHERE id = ?', [
        getTimestamp(context.clock),
        productId,
      ]);
      return 'deactivated';
    }
    await tx.run('DELETE FROM Product WHERE id = ?', [productId]);
    return 'deleted';
  });
}
