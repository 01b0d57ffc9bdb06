import {createTestContext} from '../../test/helpers/createTestContext';
import {buildProductInput, createTestProduct} from '../../test/helpers/factories';
import {DuplicateBarcodeError, InvalidInputError, NotFoundError} from '../models/errors';
import {
  deleteOrDeactivateProduct,
  findProductByBarcode,
  getProduct,
  isLowStock,
  listProducts,
  updateProduct,
} from './productService';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('saving', () => {
  it('creates a product without stock', async () => {
    expect(await createTestProduct(context, {name: ' Es  Teh ', price: 2_500})).toEqual({
      id: 1,
      name: 'Es Teh',
      price: 2_500,
      stock: 0,
      barcode: null,
      photoPath: null,
      lowStockThreshold: null,
      active: true,
      createdAt: '2027-01-10T09:41:07+07:00',
      updatedAt: '2027-01-10T09:41:07+07:00',
    });
  });

  it('keeps the stock when a product is edited', async () => {
    const {id} = await createTestProduct(context, {stock: 7});

    const product = await updateProduct(context, id, buildProductInput({price: 5_000}));

    expect(product).toMatchObject({price: 5_000, stock: 7});
  });

  it('rejects a price outside the limits', async () => {
    await expect(createTestProduct(context, {price: 0})).rejects.toEqual(
      new InvalidInputError({field: 'price', message: 'priceRange'}),
    );
  });

  it('rejects an edit of a missing product', async () => {
    await expect(updateProduct(context, 9, buildProductInput())).rejects.toThrow(NotFoundError);
  });
});

it('lists products by name, ignoring case', async () => {
  for (const name of ['Risol', 'donat', 'Bakwan']) {
    await createTestProduct(context, {name});
  }

  const products = await listProducts(context.db);

  expect(products.map(product => product.name)).toEqual(['Bakwan', 'donat', 'Risol']);
});

describe('barcodes', () => {
  it('stores any number of blank barcodes as NULL', async () => {
    await createTestProduct(context, {barcode: ''});
    await createTestProduct(context, {barcode: '  '});

    expect(await listProducts(context.db)).toMatchObject([{barcode: null}, {barcode: null}]);
  });

  it.each([
    ['0042563008123', '042563008123'],
    ['042563008123', '0042563008123'],
  ])('finds the product saved with %s when %s is scanned', async (barcode, scanned) => {
    const product = await createTestProduct(context, {barcode});

    expect(await findProductByBarcode(context.db, scanned)).toEqual(product);
  });

  it('finds no product for a blank barcode', async () => {
    await createTestProduct(context, {barcode: null});

    expect(await findProductByBarcode(context.db, ' ')).toBeNull();
  });

  it('names the product that has a duplicate barcode', async () => {
    const owner = await createTestProduct(context, {name: 'Susu Kotak', barcode: '0042563008123'});
    const other = await createTestProduct(context);

    await expect(
      updateProduct(context, other.id, buildProductInput({barcode: '042563008123'})),
    ).rejects.toEqual(new DuplicateBarcodeError({productId: owner.id, productName: 'Susu Kotak'}));
  });

  it('lets a product keep its own barcode', async () => {
    const {id} = await createTestProduct(context, {barcode: '123'});

    const product = await updateProduct(context, id, buildProductInput({barcode: '123'}));

    expect(product.barcode).toBe('123');
  });
});

describe('deleteOrDeactivateProduct', () => {
  it('deletes a product without history', async () => {
    const {id} = await createTestProduct(context);

    expect(await deleteOrDeactivateProduct(context, id)).toBe('deleted');
    await expect(getProduct(context.db, id)).rejects.toThrow(NotFoundError);
  });

  it('deactivates a product with a stock movement', async () => {
    const {id} = await createTestProduct(context, {stock: 1});

    expect(await deleteOrDeactivateProduct(context, id)).toBe('deactivated');
    expect(await getProduct(context.db, id)).toMatchObject({active: false});
  });
});

it.each([
  [{stock: 5}, true],
  [{stock: 6}, false],
  [{stock: 10, lowStockThreshold: 10}, true],
  [{stock: 1, lowStockThreshold: 0}, false],
  [{stock: 0, active: false}, false],
])('with a default threshold of 5, isLowStock of %j is %s', async (fields, expected) => {
  expect(isLowStock(await createTestProduct(context, fields), 5)).toBe(expected);
});
