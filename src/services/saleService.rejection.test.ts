import {createTestContext} from '../../test/helpers/createTestContext';
import {
  buildProductInput,
  buildSaleInput,
  createTestProduct,
  createTestSale,
  createTestStudent,
} from '../../test/helpers/factories';
import {readAllTables} from '../../test/helpers/readAllTables';
import {
  ChangeLimitError,
  InactiveStudentError,
  InsufficientBalanceError,
  InsufficientCashError,
  InsufficientStockError,
  InvalidInputError,
  ProductUnavailableError,
  StorageError,
  TotalChangedError,
} from '../models/errors';
import {deleteOrDeactivateProduct, updateProduct} from './productService';
import {completeSale} from './saleService';

let context;
let tea;

beforeEach(async () => {
  context = await createTestContext();
  tea = await createTestProduct(context, {name: 'Teh Botol', price: 4_000, stock: 4});
});

async function expectRejectionWithoutWrite(saleOptions, errorClass, details) {
  const tablesBefore = await readAllTables(context.db);

  const error = await completeSale(context, buildSaleInput(saleOptions)).catch(reason => reason);

  expect(error).toBeInstanceOf(errorClass);
  expect(error.details).toMatchObject(details);
  expect(await readAllTables(context.db)).toEqual(tablesBefore);
}

it('rejects the whole sale when one line exceeds its stock', async () => {
  const donut = await createTestProduct(context, {name: 'Donat', stock: 9});
  const items = [{product: donut}, {product: tea, qty: 5}];

  await expectRejectionWithoutWrite({items}, InsufficientStockError, {productId: tea.id, stock: 4});
});

it('rejects a total that changed since it was shown', async () => {
  await updateProduct(context, tea.id, buildProductInput({price: 5_000}));

  await expectRejectionWithoutWrite(
    {items: [{product: tea}], tendered: 10_000},
    TotalChangedError,
    {
      expectedTotal: 4_000,
      total: 5_000,
    },
  );
});

it('rejects a deactivated product', async () => {
  await deleteOrDeactivateProduct(context, tea.id);

  await expectRejectionWithoutWrite({items: [{product: tea}]}, ProductUnavailableError, {
    productName: 'Teh Botol',
  });
});

it('rejects a deleted product', async () => {
  const product = await createTestProduct(context);
  await deleteOrDeactivateProduct(context, product.id);

  await expectRejectionWithoutWrite({items: [{product}]}, ProductUnavailableError, {
    productName: null,
  });
});

it('rejects cash below the total', async () => {
  const sale = {items: [{product: tea}], tendered: 3_999};

  await expectRejectionWithoutWrite(sale, InsufficientCashError, {shortfall: 1});
});

it('rejects a barcode entered as the tendered amount', async () => {
  const sale = {items: [{product: tea}], tendered: 8991234567891};

  await expectRejectionWithoutWrite(sale, ChangeLimitError, {change: 8991234563891});
});

it('rejects a total above the balance', async () => {
  const student = await createTestStudent(context, {balance: 10_000});
  const sale = {items: [{product: tea, qty: 3}], student};

  await expectRejectionWithoutWrite(sale, InsufficientBalanceError, {
    balance: 10_000,
    shortfall: 2_000,
  });
});

it('rejects an inactive student', async () => {
  const student = await createTestStudent(context, {balance: 10_000, active: false});

  await expectRejectionWithoutWrite({items: [{product: tea}], student}, InactiveStudentError, {
    studentId: student.id,
  });
});

it('rejects an empty cart', async () => {
  await expectRejectionWithoutWrite({items: []}, InvalidInputError, {message: 'cartEmpty'});
});

it.each([0, -1, 1.5])('rejects a quantity of %d', async qty => {
  await expectRejectionWithoutWrite({items: [{product: tea, qty}]}, InvalidInputError, {
    message: 'quantityRange',
  });
});

it('rejects a product that is split across lines', async () => {
  const line = {product: tea, qty: 3};

  await expectRejectionWithoutWrite({items: [line, line]}, InvalidInputError, {field: 'lines'});
});

it('rolls back every table when the last statement fails', async () => {
  const student = await createTestStudent(context, {balance: 10_000});
  await context.db.run(
    `CREATE TRIGGER RejectEntry BEFORE INSERT ON BalanceEntry
     BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`,
  );

  await expectRejectionWithoutWrite({items: [{product: tea}], student}, StorageError, {
    failure: 'io',
  });
});

it('rereads the balance, so that two concurrent sales cannot overdraw it', async () => {
  const student = await createTestStudent(context, {balance: 6_000});
  const sale = {items: [{product: tea}], student};

  const results = await Promise.allSettled([
    createTestSale(context, sale),
    createTestSale(context, sale),
  ]);

  expect(results).toMatchObject([
    {status: 'fulfilled'},
    {status: 'rejected', reason: expect.any(InsufficientBalanceError)},
  ]);
});
