import type {Queryable} from '../../src/database/db';

function selectSymmetricDifference(leftSql: string, rightSql: string): string {
  return `SELECT * FROM (${leftSql} EXCEPT ${rightSql})
    UNION ALL SELECT * FROM (${rightSql} EXCEPT ${leftSql})`;
}

/** Each query selects the rows that violate its invariant. */
const VIOLATION_QUERIES: Record<string, string> = {
  'balance equals the ledger sum and is not negative': `
    SELECT id, balance FROM Student WHERE balance < 0 OR balance <>
      (SELECT coalesce(sum(amount), 0) FROM BalanceEntry WHERE studentId = Student.id)`,
  'balanceAfter equals the running ledger sum': `
    SELECT * FROM (
      SELECT id, balanceAfter, sum(amount) OVER (PARTITION BY studentId ORDER BY id) AS runningSum
      FROM BalanceEntry
    ) WHERE balanceAfter <> runningSum`,
  'stock equals the movement sum and is not negative': `
    SELECT id, stock FROM Product WHERE stock < 0 OR stock <> (
      SELECT coalesce(sum(iif(direction = 'in', qty, -qty)), 0)
      FROM StockMovement WHERE productId = Product.id
    )`,
  'sale total equals the item sum': `
    SELECT id, total FROM Sale
    WHERE total IS NOT (SELECT sum(unitPrice * qty) FROM SaleItem WHERE saleId = Sale.id)`,
  'each sale item has its stock movement': selectSymmetricDifference(
    'SELECT saleId, productId, qty FROM SaleItem',
    "SELECT saleId, productId, qty FROM StockMovement WHERE direction = 'sale'",
  ),
  'each balance sale has its purchase entry': selectSymmetricDifference(
    "SELECT id, studentId, total FROM Sale WHERE method = 'balance'",
    "SELECT saleId, studentId, -amount FROM BalanceEntry WHERE type = 'purchase'",
  ),
  'receipt numbers are unique': 'SELECT receiptNo FROM Sale GROUP BY receiptNo HAVING count(*) > 1',
  'HourlySales equals a recomputation': selectSymmetricDifference(
    'SELECT day, hour, method, saleCount, turnover FROM HourlySales',
    `SELECT substr(createdAt, 1, 10), CAST(substr(createdAt, 12, 2) AS INTEGER), method,
       count(*), sum(total)
     FROM Sale GROUP BY 1, 2, 3`,
  ),
  'MonthlySales equals a recomputation': selectSymmetricDifference(
    'SELECT month, method, saleCount, turnover FROM MonthlySales',
    'SELECT substr(createdAt, 1, 7), method, count(*), sum(total) FROM Sale GROUP BY 1, 2',
  ),
  'DailyProductSales equals a recomputation': selectSymmetricDifference(
    'SELECT day, productId, unitCount, turnover FROM DailyProductSales',
    `SELECT substr(createdAt, 1, 10), productId, sum(qty), sum(lineTotal)
     FROM SaleItem JOIN Sale ON Sale.id = saleId GROUP BY 1, 2`,
  ),
  'DailyBalanceTotals equals a recomputation': selectSymmetricDifference(
    'SELECT day, type, entryCount, amount FROM DailyBalanceTotals',
    `SELECT substr(createdAt, 1, 10), type, count(*), sum(amount)
     FROM BalanceEntry WHERE type <> 'purchase' GROUP BY 1, 2`,
  ),
  'ChangeCounter equals the row counts': `
    SELECT saleCount, topUpCount FROM ChangeCounter
    WHERE saleCount <> (SELECT count(*) FROM Sale)
      OR topUpCount <> (SELECT count(*) FROM BalanceEntry WHERE type = 'topup')`,
};

/** Returns one description per violated invariant, with its first row. Empty when all hold. */
export async function findInvariantViolations(db: Queryable): Promise<string[]> {
  const violations: string[] = [];
  for (const [invariant, sql] of Object.entries(VIOLATION_QUERIES)) {
    const row = await db.get(`${sql} LIMIT 1`);
    if (row !== undefined) {
      violations.push(`${invariant}: ${JSON.stringify(row)}`);
    }
  }
  return violations;
}
