import {createTestContext} from '../../test/helpers/createTestContext';
import {createTestProduct, createTestSale} from '../../test/helpers/factories';
import {deductSoldStock, getCatalog, identifyCode, identifyTypedCode} from './catalog';

const BARCODE = '0042563008123';

async function createTestCatalog() {
  const context = await createTestContext();
  const product = await createTestProduct(context, {barcode: BARCODE, stock: 10});
  await createTestProduct(context, {name: 'Bakwan', barcode: null});
  return {context, product, catalog: await getCatalog(context.db)};
}

test('deductSoldStock gives the stock that the database holds after the sale', async () => {
  const {context, product, catalog} = await createTestCatalog();
  const {items} = await createTestSale(context, {items: [{product, qty: 3}]});

  const {productsById} = deductSoldStock(catalog, items);

  expect(productsById).toEqual((await getCatalog(context.db)).productsById);
});

test.each([
  ['the stored barcode', BARCODE, 'product'],
  ['its 12-digit form', '042563008123', 'product'],
  ['part of it', '4256', 'unknown'],
  ['blank text, although a product has no barcode', ' ', 'unknown'],
  ['a card', 'KP1.AAAA', 'card'],
])('identifyCode classifies %s', async (_description, code, kind) => {
  const {catalog} = await createTestCatalog();

  expect(identifyCode(catalog, code).kind).toBe(kind);
});

test.each([
  ['a repeated scan', BARCODE, BARCODE],
  ['a scan appended to the same barcode', BARCODE + BARCODE, BARCODE],
  ['a scan appended to an unknown barcode', `8991234567891${BARCODE}`, '8991234567891'],
  ['a barcode that begins with the previous text', BARCODE, '0042'],
])('identifyTypedCode finds the product of %s', async (_description, text, previousText) => {
  const {catalog, product} = await createTestCatalog();

  expect(identifyTypedCode(catalog, text, previousText)).toEqual({kind: 'product', product});
});

test('identifyTypedCode separates a card from the previous one', async () => {
  const {catalog} = await createTestCatalog();

  const code = identifyTypedCode(catalog, 'KP1.AAAAKP1.BBBB', 'KP1.AAAA');

  expect(code).toEqual({kind: 'card', payload: 'KP1.BBBB'});
});
