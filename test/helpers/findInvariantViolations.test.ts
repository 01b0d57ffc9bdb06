import {createTestContext} from './createTestContext';
import {createTestProduct, createTestSale, createTestStudent} from './factories';
import {findInvariantViolations} from './findInvariantViolations';

it.each([
  ['UPDATE Student SET balance = 1', 'balance equals the ledger sum'],
  ['UPDATE BalanceEntry SET balanceAfter = 1', 'balanceAfter equals'],
  ['UPDATE Product SET stock = 9', 'stock equals the movement sum'],
  ['DELETE FROM SaleItem', 'sale total equals the item sum'],
  ['DELETE FROM StockMovement', 'each sale item has its stock movement'],
  ['DELETE FROM BalanceEntry', 'each balance sale has its purchase entry'],
  ['UPDATE HourlySales SET hour = 0', 'HourlySales equals'],
  ['UPDATE MonthlySales SET turnover = 1', 'MonthlySales equals'],
  ['DELETE FROM DailyProductSales', 'DailyProductSales equals'],
  ['UPDATE DailyBalanceTotals SET amount = 1', 'DailyBalanceTotals equals'],
  ['UPDATE ChangeCounter SET topUpCount = 0', 'ChangeCounter equals'],
])('detects %s', async (sql, invariant) => {
  const context = await createTestContext();
  const product = await createTestProduct(context, {stock: 1});
  const student = await createTestStudent(context, {balance: 10_000});
  await createTestSale(context, {items: [{product}], student});

  await context.db.run(sql);

  expect(await findInvariantViolations(context.db)).toContainEqual(
    expect.stringContaining(invariant),
  );
});
