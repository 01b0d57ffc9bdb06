import {InsufficientStockError, ProductUnavailableError} from '../models/errors';
import {addToCart, decrementCartLine, limitCartToStock, priceCart} from './cart';

const tea = {id: 1, name: 'Teh Botol', price: 4_000, stock: 4, active: true};
const donut = {id: 2, name: 'Donat', price: 2_000, stock: 9, active: true};
const lines = [
  {productId: tea.id, qty: 3},
  {productId: donut.id, qty: 1},
];

const indexProducts = (...products) => new Map(products.map(product => [product.id, product]));

describe('addToCart', () => {
  it('appends a new product with one unit', () => {
    expect(addToCart([lines[0]], donut)).toEqual(lines);
  });

  it('increments a line in its position', () => {
    expect(addToCart(lines, tea)).toEqual([{productId: tea.id, qty: 4}, lines[1]]);
  });

  it('keeps the identity of the other lines', () => {
    expect(addToCart(lines, tea)[1]).toBe(lines[1]);
  });

  it('rejects a unit beyond the stock', () => {
    expect(() => addToCart([{productId: tea.id, qty: 4}], tea)).toThrow(
      new InsufficientStockError({productId: tea.id, productName: tea.name, stock: 4}),
    );
  });

  it('rejects an inactive product', () => {
    expect(() => addToCart([], {...tea, active: false})).toThrow(ProductUnavailableError);
  });
});

describe('decrementCartLine', () => {
  it('removes one unit', () => {
    expect(decrementCartLine(lines, tea.id)).toEqual([{productId: tea.id, qty: 2}, lines[1]]);
  });

  it('removes the line at one unit', () => {
    expect(decrementCartLine(lines, donut.id)).toEqual([lines[0]]);
  });
});

describe('priceCart', () => {
  it('totals the lines at the current prices', () => {
    expect(priceCart(lines, indexProducts({...tea, price: 5_000}, donut))).toMatchObject({
      lines: [{lineTotal: 15_000}, {lineTotal: 2_000}],
      total: 17_000,
      unitCount: 4,
      errors: [],
    });
  });

  it('marks a line whose stock has fallen below its quantity', () => {
    const cart = priceCart(lines, indexProducts({...tea, stock: 2}, donut));

    expect(cart.lines.map(line => line.error)).toEqual([expect.any(InsufficientStockError), null]);
  });

  it('reports a deleted product and excludes it from the total', () => {
    expect(priceCart(lines, indexProducts(donut))).toMatchObject({
      total: 2_000,
      errors: [expect.any(ProductUnavailableError)],
    });
  });
});

describe('limitCartToStock', () => {
  it('lowers a quantity to the stock', () => {
    expect(limitCartToStock(lines, indexProducts({...tea, stock: 2}, donut))).toEqual([
      {productId: tea.id, qty: 2},
      lines[1],
    ]);
  });

  it.each([
    ['sold-out', indexProducts({...tea, stock: 0}, donut)],
    ['inactive', indexProducts({...tea, active: false}, donut)],
    ['deleted', indexProducts(donut)],
  ])('removes a %s product', (_, productsById) => {
    expect(limitCartToStock(lines, productsById)).toEqual([lines[1]]);
  });
});
