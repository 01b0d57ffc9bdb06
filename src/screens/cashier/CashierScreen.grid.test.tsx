import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestProduct} from '../../../test/helpers/factories';
import {submitAdminPassword} from '../../../test/helpers/screens/adminArea';
import {
  addProduct,
  CASHIER_SEARCH_LABEL,
  findCartSummary,
  findTile,
  renderCashier,
  seedCanteen,
  TEA_BARCODE,
} from '../../../test/helpers/screens/cashier';
import {fillField, openTab, pressButton} from '../../../test/helpers/screens/controls';
import * as productImageModule from '../../components/ProductImage';
import type {Product} from '../../models/entities';

afterEach(() => jest.restoreAllMocks());

/** The list recycles its views, so their order in the tree is not their order on the screen. */
function getTileOrder(): string[] {
  const list = screen.UNSAFE_getByProps({'aria-label': 'Products for sale'});
  return list.props.data.map((product: Product) => product.name);
}

async function sellTea(): Promise<void> {
  await addProduct('Teh Botol');
  await pressButton('Cash');
  await pressButton('Confirm payment');
  await pressButton('New sale');
  await screen.findByText('3 in stock');
}

function submitSearch(text: string): void {
  const searchBox = screen.getByRole('searchbox');
  fireEvent.changeText(searchBox, text);
  fireEvent(searchBox, 'submitEditing', {nativeEvent: {text}});
}

test('inactive products are hidden', async () => {
  await renderCashier(context => createTestProduct(context, {stock: 5, active: false}));

  expect(await screen.findByText('Nothing to sell yet')).toBeOnTheScreen();
});

test('adding to the cart re-renders no other tile', async () => {
  const renderImage = jest.spyOn(productImageModule, 'ProductImage');
  await renderCashier(seedCanteen);
  await screen.findByText('4 in stock');
  renderImage.mockClear();

  await addProduct('Donat', 2);
  await findCartSummary('2 items, Rp4,000');

  expect(renderImage.mock.calls.map(([{product}]) => product.name)).toEqual(['Donat', 'Donat']);
});

test('the ranking stays fixed between sales and changes when the tab is opened again', async () => {
  await renderCashier(seedCanteen);

  await sellTea();
  expect(getTileOrder()).toEqual(['Donat', 'Teh Botol']);

  await openTab('Dashboard');
  await openTab('Cashier');
  await waitFor(() => expect(getTileOrder()).toEqual(['Teh Botol', 'Donat']));
});

test('a sale updates the stock without reloading the products', async () => {
  const {connection} = await renderCashier(seedCanteen);
  await findTile('Teh Botol');
  const execute = jest.spyOn(connection, 'execute');

  await sellTea();

  const statements = execute.mock.calls.map(([sql]) => sql);
  expect(statements).toContain('COMMIT');
  expect(statements).not.toContain('SELECT * FROM Product');
});

test('stock that the admin adds appears on the tile', async () => {
  await renderCashier(seedCanteen);
  await findTile('Teh Botol');
  await openTab('Dashboard');
  await pressButton(/Teh Botol/);
  await submitAdminPassword();
  await fillField('Quantity', '10');
  await pressButton('Add stock');

  await openTab('Cashier');

  expect(await screen.findByLabelText('Teh Botol, Rp4,000, 14 in stock')).toBeOnTheScreen();
});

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
