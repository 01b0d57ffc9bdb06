import {screen} from '@testing-library/react-native';
import {
  countSales,
  findCartSummary,
  pressCartSheetButton,
  renderCashPayment,
} from '../../test/helpers/screens/cashier';
import {pressButton, pressButtonTwice} from '../../test/helpers/screens/controls';

test('Confirm pressed twice at once records one sale', async () => {
  const {readData} = await renderCashPayment(3);

  await pressButtonTwice('Confirm payment');

  await screen.findByText('Payment received');
  expect(await readData(countSales)).toBe(1);
});

test('after a sale, the payment screen has left the stack', async () => {
  await renderCashPayment(3);

  await pressButton('Confirm payment');

  await screen.findByText('Payment received');
  expect(screen.queryByText('Cash Payment', {includeHiddenElements: true})).toBeNull();
});

test('Back during the write still leads to the receipt', async () => {
  const {pauseStatements} = await renderCashPayment(3);
  const resumeCommit = pauseStatements('COMMIT');

  await pressButton('Confirm payment');
  await pressButton('Back');
  resumeCommit();

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});

test('a full disk shows the cause and records nothing', async () => {
  const {failStatements, readData} = await renderCashPayment(3);
  failStatements('COMMIT');

  await pressButton('Confirm payment');

  expect(await screen.findByText(/^Device storage is full/)).toBeOnTheScreen();
  expect(await readData(countSales)).toBe(0);
});

test('the cart is kept after a full disk', async () => {
  const {failStatements} = await renderCashPayment(3);
  failStatements('COMMIT');
  await pressButton('Confirm payment');
  await screen.findByText(/^Device storage is full/);

  await pressButton('Back');

  expect(await findCartSummary('3 items, Rp12,000')).toBeOnTheScreen();
});

test('a changed price records nothing, and the cart shows the new total', async () => {
  const {connection, readData} = await renderCashPayment(3);
  await connection.execute('UPDATE Product SET price = 5000', []);

  await pressButton('Confirm payment');

  expect(await screen.findByText(/now Rp15,000 instead of Rp12,000/)).toBeOnTheScreen();
  expect(await screen.findByText('Rp5,000 · Rp15,000')).toBeOnTheScreen();
  expect(await readData(countSales)).toBe(0);
});

test.each([
  ['stock = 2', 'Only 2 in stock'],
  ['active = 0', 'Teh Botol is no longer for sale'],
  ['id = id + 10', 'A product in the cart has been deleted'],
])('after the change %s, the cart says: %s', async (assignment, message) => {
  const {connection} = await renderCashPayment(3);
  await connection.execute('DELETE FROM StockMovement', []);
  await connection.execute(`UPDATE Product SET ${assignment}`, []);

  await pressButton('Confirm payment');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('one tap reduces a refused cart to the stock, and it can then be sold', async () => {
  const {connection, readData} = await renderCashPayment(3);
  await connection.execute('UPDATE Product SET stock = 2', []);
  await pressButton('Confirm payment');

  await pressButton('Keep what is available');
  await screen.findByLabelText('Quantity of Teh Botol: 2');
  await pressCartSheetButton('Cash');
  await pressButton('Confirm payment');

  await screen.findByText('Payment received');
  expect(await readData(countSales)).toBe(1);
});
