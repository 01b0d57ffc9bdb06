import {screen} from '@testing-library/react-native';
import {createTestProduct, createTestSale} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {
  fillField,
  pressButton,
  pressButtonTwice,
  selectOption,
} from '../../../test/helpers/screens/controls';
import {listStockMovements} from '../../services/stockService';

/** The product has 10 in stock, after a delivery of 12 and a sale of 2. */
async function renderAddStock() {
  const app = await renderAdminArea('Add Stock', async context => {
    const product = await createTestProduct(context, {stock: 12});
    await createTestSale(context, {items: [{product, qty: 2}]});
    return product;
  });
  await pressButton('Teh Botol');
  await screen.findByLabelText('Quantity');

  async function readNewMovements() {
    const {items} = await app.readData(({db}) => listStockMovements(db, app.seeded.id, null));
    return items.slice(0, -2);
  }
  return {...app, readNewMovements};
}

test.each([
  ['Stock in', 'Stock after 16'],
  ['Stock out', 'Stock after 4'],
])('%s of 6 shows "%s" before confirming', async (direction, expectedLabel) => {
  await renderAddStock();
  await selectOption(direction);

  await fillField('Quantity', '6');

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('stock out is recorded with its note', async () => {
  const app = await renderAddStock();
  await selectOption('Stock out');
  await fillField('Quantity', '6');
  await fillField('Note (optional)', 'Expired');

  await pressButton('Remove stock');

  await screen.findByText('Teh Botol now has 4 in stock');
  expect(await app.readNewMovements()).toMatchObject([{direction: 'out', qty: 6, note: 'Expired'}]);
});

test('stock out above the stock is refused', async () => {
  const app = await renderAddStock();
  await selectOption('Stock out');
  await fillField('Quantity', '11');

  await pressButton('Remove stock');

  await screen.findByRole('button', {name: 'Remove stock', busy: false});
  expect(screen.getByText('Only 10 in stock')).toBeOnTheScreen();
  expect(await app.readNewMovements()).toEqual([]);
});

test('a barcode typed as the quantity is refused with the limit', async () => {
  await renderAddStock();
  await fillField('Quantity', '8991234567891');

  await pressButton('Add stock');

  expect(await screen.findByText('The quantity must be from 1 to 100,000')).toBeOnTheScreen();
});

test('a double press records one movement', async () => {
  const app = await renderAddStock();
  await fillField('Quantity', '5');

  await pressButtonTwice('Add stock');

  await screen.findByText('Teh Botol now has 15 in stock');
  expect(await app.readNewMovements()).toHaveLength(1);
});

test('a failed save shows the cause and keeps the quantity', async () => {
  const app = await renderAddStock();
  await fillField('Quantity', '5');
  app.failStatements('INSERT INTO StockMovement');

  await pressButton('Add stock');

  expect(await screen.findByText(/Device storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5');
});

test('leaving with a typed quantity asks first', async () => {
  await renderAddStock();
  await fillField('Quantity', '5');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a sale in the history opens its transaction', async () => {
  await renderAddStock();

  await pressButton(/20270110-0001/);

  expect(await screen.findByText('2 × Rp4,000')).toBeOnTheScreen();
});
