import {createTestContext} from '../../../test/helpers/createTestContext';
import {
  createTestProduct,
  createTestSale,
  createTestStudent,
} from '../../../test/helpers/factories';

it.each([
  'UPDATE Student SET balance = -1',
  'UPDATE Product SET stock = -1',
  'UPDATE SaleItem SET lineTotal = lineTotal + 1',
  'UPDATE StockMovement SET qty = 0',
  "UPDATE Sale SET day = '2000-01-01'",
  'DELETE FROM Sale',
  'DELETE FROM Product',
  'DELETE FROM Student',
])('after a sale, rejects %s', async sql => {
  const context = await createTestContext();
  const product = await createTestProduct(context, {stock: 1});
  const student = await createTestStudent(context, {balance: 10_000});
  await createTestSale(context, {items: [{product}], student});

  await expect(context.db.run(sql)).rejects.toMatchObject({details: {failure: 'constraint'}});
});
