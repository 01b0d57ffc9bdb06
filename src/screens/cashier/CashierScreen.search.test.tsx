import {fireEvent, screen} from '@testing-library/react-native';
import {createTestProduct} from '../../../test/helpers/factories';
import {
  addProduct,
  CASHIER_SEARCH_LABEL,
  findCartSummary,
  findTile,
  getTileOrder,
  renderCashier,
  seedCanteen,
  TEA_BARCODE,
} from '../../../test/helpers/screens/cashier';
import {fillField, pressButton} from '../../../test/helpers/screens/controls';

function submitSearch(text: string): void {
  const searchBox = screen.getByRole('searchbox');
  fireEvent.changeText(searchBox, text);
  fireEvent(searchBox, 'submitEditing', {nativeEvent: {text}});
}

test.each(['CAFE', '99123'])('the search %s finds Café by name or barcode', async text => {
  await renderCashier(async context => {
    await seedCanteen(context);
    await createTestProduct(context, {name: 'Café', barcode: '8991234567891'});
  });
  await findTile('Donat');

  await fillField(CASHIER_SEARCH_LABEL, text);

  expect(getTileOrder()).toEqual(['Café']);
});

test('a search without results offers every product again', async () => {
  await renderCashier(seedCanteen);
  await fillField(CASHIER_SEARCH_LABEL, '%');

  await pressButton('Show all');

  expect(await findTile('Donat')).toBeOnTheScreen();
});

test('Enter on an exact barcode adds the product and empties the search box', async () => {
  await renderCashier(seedCanteen);
  await findTile('Donat');

  submitSearch(TEA_BARCODE);

  expect(await findCartSummary('1 item, Rp4,000')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

test('Enter on an unknown barcode says so', async () => {
  await renderCashier(seedCanteen);
  await findTile('Donat');

  submitSearch('8991234567891');

  expect(await screen.findByText('Product not found')).toBeOnTheScreen();
});

test('a card typed by a keyboard scanner leads to Balance Payment', async () => {
  const {seeded} = await renderCashier(seedCanteen);
  await addProduct('Donat');

  submitSearch(seeded.card);

  expect(await screen.findByRole('button', {name: 'Charge Rp2,000'})).toBeOnTheScreen();
});
