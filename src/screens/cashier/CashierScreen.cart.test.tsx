import {fireEvent, screen, within} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {
  addProduct,
  findCartSummary,
  findTile,
  pressCartSheetButton,
  renderCashier,
  seedCanteen,
} from '../../../test/helpers/screens/cashier';
import {fillField, openTab, pressButton} from '../../../test/helpers/screens/controls';

async function enterQuantity(productName: string, text: string): Promise<void> {
  fireEvent(await findTile(productName), 'longPress');
  await fillField('Quantity', text);
  await pressButton('Done');
}

test('a tap beyond the stock is refused with a message and a haptic tap', async () => {
  const {platform} = await renderCashier(seedCanteen);

  await addProduct('Teh Botol', 5);

  expect(await screen.findByText('Only 4 in stock')).toBeOnTheScreen();
  expect(await findCartSummary('4 items, Rp16,000')).toBeOnTheScreen();
  expect(platform.haptics.triggerFeedback.mock.calls).toEqual([['warning']]);
});

test('minus at quantity 1 removes the line', async () => {
  await renderCashier(seedCanteen);
  await addProduct('Teh Botol');
  await addProduct('Donat');
  await pressButton(/^Open cart/);

  await pressButton('Remove one Donat');

  expect(screen.queryByLabelText('Remove one Donat')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity of Teh Botol: 1')).toBeOnTheScreen();
});

test('Undo takes back a mistaken tap', async () => {
  await renderCashier(seedCanteen);
  await addProduct('Teh Botol');
  await addProduct('Donat');

  await pressButton('Undo');

  expect(await findCartSummary('1 item, Rp4,000')).toBeOnTheScreen();
});

test('Undo restores a cleared cart', async () => {
  await renderCashier(seedCanteen);
  await addProduct('Donat', 2);
  await pressButton(/^Open cart/);
  await pressCartSheetButton('Clear');
  await screen.findByText('Cart cleared');

  await pressButton('Undo');

  expect(await findCartSummary('2 items, Rp4,000')).toBeOnTheScreen();
});

test('a long press takes a typed quantity', async () => {
  await renderCashier(seedCanteen);

  await enterQuantity('Donat', '25');

  expect(await findCartSummary('25 items, Rp50,000')).toBeOnTheScreen();
});

test.each([
  ['31', 'Only 30 in stock'],
  ['0', 'The quantity must be from 1 to 100,000'],
])('the typed quantity %s is refused', async (text, message) => {
  await renderCashier(seedCanteen);

  await enterQuantity('Donat', text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("Android's back button closes the cart sheet", async () => {
  await renderCashier(seedCanteen);
  await addProduct('Donat');
  await pressButton(/^Open cart/);
  await screen.findByLabelText('Add one Donat');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByLabelText('Add one Donat')).not.toBeOnTheScreen();
});

test('the cart survives a tab change', async () => {
  await renderCashier(seedCanteen);
  await addProduct('Donat', 2);

  await openTab('History');
  await openTab('Cashier');

  expect(await findCartSummary('2 items, Rp4,000')).toBeOnTheScreen();
});

test('the cart survives a rotation that turns the sheet into the panel', async () => {
  const {resizeWindow} = await renderCashier(seedCanteen);
  await addProduct('Donat', 2);

  await resizeWindow({width: 915, height: 412});

  const panel = within(screen.getByLabelText('Cart'));
  expect(panel.getByLabelText('Quantity of Donat: 2')).toBeOnTheScreen();
});
