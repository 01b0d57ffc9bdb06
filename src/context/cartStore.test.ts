import type {Product} from '../models/entities';
import {InsufficientStockError} from '../models/errors';
import {createCartStore} from './cartStore';

const TEA = {id: 1, name: 'Teh Botol', price: 4_000, stock: 30, active: true} as Product;
const DOUGHNUT = {...TEA, id: 2, name: 'Donat'};

function createFilledStore() {
  const store = createCartStore();
  store.addProduct(TEA);
  store.addProduct(DOUGHNUT);
  return store;
}

test('setQuantity keeps the order of the lines', () => {
  const store = createFilledStore();

  store.setQuantity(TEA, 30);

  expect(store.getState().lines).toEqual([
    {productId: 1, qty: 30},
    {productId: 2, qty: 1},
  ]);
});

test('setQuantity refuses more than the stock', () => {
  expect(() => createFilledStore().setQuantity(TEA, 31)).toThrow(InsufficientStockError);
});

test('undoChange reverts one change at a time', () => {
  const store = createFilledStore();
  store.clearLines();

  store.undoChange();
  store.undoChange();

  expect(store.getState().lines).toEqual([{productId: 1, qty: 1}]);
});

test("undoChange never returns to an earlier customer's cart", () => {
  const store = createFilledStore();
  store.clearLines();
  store.addProduct(TEA);

  store.undoChange();
  store.undoChange();

  expect(store.getState().lines).toEqual([]);
});

test('undoChange never restores a sold cart', () => {
  const store = createFilledStore();
  store.resetCart();

  store.undoChange();

  expect(store.getState().lines).toEqual([]);
});

test('the cart closes with its last line', () => {
  const store = createFilledStore();
  store.openCart();

  store.clearLines();

  expect(store.getState().isOpen).toBe(false);
});
