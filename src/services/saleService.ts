import {getRequiredRow, type Queryable} from '../database/db';
import type {Sale, SaleDetail, SaleItem, SalePayment} from '../models/entities';
import {TotalChangedError} from '../models/errors';
import {parseInput} from '../models/schemas/fields';
import {saleSchema, type PaymentInput, type SaleInput} from '../models/schemas/sale';
import {getDay, getHour, getMonth, getTimestamp} from '../utils/calendar';
import {throwIfError} from '../utils/throwIfError';
import {appendBalanceEntry} from './balanceService';
import {priceCart, type PricedCartLine} from './cart';
import {calculateChange, findBalancePaymentError, findCashPaymentError} from './paymentRules';
import {getProductsById} from './productService';
import type {ServiceContext} from './serviceContext';
import {getStudent} from './studentService';

function createSaleItem({product, qty, lineTotal}: PricedCartLine): SaleItem {
  return {
    productId: product.id,
    productName: product.name,
    unitPrice: product.price,
    qty,
    lineTotal,
  };
}

async function authorizePayment(
  tx: Queryable,
  payment: PaymentInput,
  total: number,
): Promise<SalePayment> {
  if (payment.method === 'cash') {
    throwIfError(findCashPaymentError(total, payment.tendered));
    return {...payment, change: calculateChange(total, payment.tendered)};
  }
  const student = await getStudent(tx, payment.studentId);
  throwIfError(findBalancePaymentError(student, total));
  const {id, studentNo, name, className, balance} = student;
  return {
    method: 'balance',
    student: {id, studentNo, name, className},
    balanceAfter: balance - total,
  };
}

/** The sequence continues from the day's highest, so it stays unique after a clock change. */
function insertSale(
  tx: Queryable,
  {payment, total, createdAt}: Pick<SaleDetail, 'payment' | 'total' | 'createdAt'>,
): Promise<Sale> {
  const day = getDay(createdAt);
  const paymentColumns =
    payment.method === 'cash'
      ? [payment.tendered, payment.change, null]
      : [null, null, payment.student.id];
  return getRequiredRow(
    tx,
    `INSERT INTO Sale
       (receiptNo, sequence, day, createdAt, method, total, tendered, change, studentId)
     SELECT printf('%s-%04d', ?, nextSequence), nextSequence, ?, ?, ?, ?, ?, ?, ?
     FROM (SELECT coalesce(max(sequence), 0) + 1 AS nextSequence FROM Sale WHERE day = ?)
     RETURNING id, receiptNo, method, total, createdAt`,
    [day.replace(/-/g, ''), day, createdAt, payment.method, total, ...paymentColumns, day],
  );
}

/** Uses the same number of statements for any cart, since each one is a native round trip. */
async function insertItems(tx: Queryable, sale: Sale, items: SaleItem[]): Promise<void> {
  await tx.run(
    `INSERT INTO SaleItem (saleId, productId, productName, unitPrice, qty, lineTotal)
     SELECT ?, value ->> 'productId', value ->> 'productName', value ->> 'unitPrice',
       value ->> 'qty', value ->> 'lineTotal'
     FROM json_each(?)`,
    [sale.id, JSON.stringify(items)],
  );
  await tx.run(
    `INSERT INTO StockMovement (productId, direction, qty, saleId, createdAt)
     SELECT productId, 'sale', qty, saleId, ? FROM SaleItem WHERE saleId = ?`,
    [sale.createdAt, sale.id],
  );
  await tx.run(
    `UPDATE Product SET stock = stock - SaleItem.qty
     FROM SaleItem WHERE SaleItem.saleId = ? AND Product.id = SaleItem.productId`,
    [sale.id],
  );
}

async function updateSummaries(tx: Queryable, sale: Sale): Promise<void> {
  const day = getDay(sale.createdAt);
  const addSaleClause =
    'ON CONFLICT DO UPDATE SET saleCount = saleCount + 1, turnover = turnover + excluded.turnover';
  await tx.run(
    `INSERT INTO HourlySales (day, hour, method, saleCount, turnover)
     VALUES (?, ?, ?, 1, ?) ${addSaleClause}`,
    [day, getHour(sale.createdAt), sale.method, sale.total],
  );
  await tx.run(
    `INSERT INTO MonthlySales (month, method, saleCount, turnover)
     VALUES (?, ?, 1, ?) ${addSaleClause}`,
    [getMonth(day), sale.method, sale.total],
  );
  await tx.run(
    `INSERT INTO DailyProductSales (day, productId, unitCount, turnover)
     SELECT ?, productId, qty, lineTotal FROM SaleItem WHERE saleId = ?
     ON CONFLICT DO UPDATE
       SET unitCount = unitCount + excluded.unitCount, turnover = turnover + excluded.turnover`,
    [day, sale.id],
  );
}

/**
 * Rereads prices, stock, active flags and the balance, and records the sale, in one transaction.
 * When it rejects, nothing was recorded.
 */
export async function completeSale(context: ServiceContext, input: SaleInput): Promise<SaleDetail> {
  const {lines, expectedTotal, payment: paymentInput} = parseInput(saleSchema, input);
  return context.db.transaction(async tx => {
    const productIds = lines.map(line => line.productId);
    const cart = priceCart(lines, await getProductsById(tx, productIds));
    const {total} = cart;
    throwIfError(cart.errors[0]);
    if (total !== expectedTotal) {
      throw new TotalChangedError({expectedTotal, total});
    }
    const payment = await authorizePayment(tx, paymentInput, total);

    const createdAt = getTimestamp(context.clock);
    const items = cart.lines.map(createSaleItem);
    const sale = await insertSale(tx, {payment, total, createdAt});
    await insertItems(tx, sale, items);
    await updateSummaries(tx, sale);
    if (payment.method === 'balance') {
      await appendBalanceEntry(tx, {
        studentId: payment.student.id,
        type: 'purchase',
        amount: -total,
        saleId: sale.id,
        note: null,
        createdAt,
      });
    }
    return {...sale, items, payment};
  });
}
