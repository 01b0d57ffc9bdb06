import {createTestContext} from '../../test/helpers/createTestContext';
import {createTestProduct, createTestSale} from '../../test/helpers/factories';
import {PAGE_SIZE} from '../database/rows';
import {InsufficientStockError, InvalidInputError} from '../models/errors';
import {getProduct} from './productService';
import {listStockMovements, recordStockMovement} from './stockService';

let context;
let product;

beforeEach(async () => {
  context = await createTestContext();
  product = await createTestProduct(context, {stock: 10});
});

function recordMovement(direction, qty, note = null) {
  return recordStockMovement(context, {productId: product.id, direction, qty, note});
}

it.each([
  ['in', 6, 16],
  ['out', 6, 4],
  ['out', 10, 0],
])('from a stock of 10, %s %d leaves %d', async (direction, qty, stock) => {
  await recordMovement(direction, qty);

  expect(await getProduct(context.db, product.id)).toMatchObject({stock});
});

it('rejects taking out more than the stock', async () => {
  await expect(recordMovement('out', 11)).rejects.toThrow(InsufficientStockError);
  expect(await getProduct(context.db, product.id)).toMatchObject({stock: 10});
});

it.each([0, 100_001])('rejects a quantity of %d', async qty => {
  await expect(recordMovement('in', qty)).rejects.toThrow(InvalidInputError);
});

it("lists only the product's movements, newest first, with the receipt of a sale", async () => {
  await createTestProduct(context, {stock: 99});
  await recordMovement('out', 1, ' Expired ');
  const sale = await createTestSale(context, {items: [{product, qty: 2}]});

  expect((await listStockMovements(context.db, product.id, null)).items).toMatchObject([
    {direction: 'sale', qty: 2, saleId: sale.id, receiptNo: sale.receiptNo},
    {direction: 'out', qty: 1, note: 'Expired', receiptNo: null},
    {direction: 'in', qty: 10, note: null, receiptNo: null},
  ]);
});

it('continues a page from its cursor when a movement is added in between', async () => {
  for (let index = 0; index < PAGE_SIZE; index += 1) {
    await recordMovement('in', 1);
  }
  const firstPage = await listStockMovements(context.db, product.id, null);
  await recordMovement('in', 1);

  const secondPage = await listStockMovements(context.db, product.id, firstPage.nextCursor);

  expect(secondPage).toMatchObject({items: [{qty: 10}], nextCursor: null});
});
