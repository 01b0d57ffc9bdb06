import {screen, waitFor} from '@testing-library/react-native';
import {createTestProduct} from '../../../test/helpers/factories';
import {submitAdminPassword} from '../../../test/helpers/screens/adminArea';
import {
  addProduct,
  CASHIER_SEARCH_LABEL,
  findCartSummary,
  findTile,
  getTileOrder,
  renderCashier,
  seedCanteen,
} from '../../../test/helpers/screens/cashier';
import {fillField, openTab, pressButton} from '../../../test/helpers/screens/controls';
import * as productImageModule from '../../components/ProductImage';

afterEach(() => jest.restoreAllMocks());

async function sellTea(): Promise<void> {
  await addProduct('Teh Botol');
  await pressButton('Cash');
  await pressButton('Confirm payment');
  await pressButton('New sale');
  await screen.findByText('3 in stock');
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

test('the ranking stays fixed between sales', async () => {
  await renderCashier(seedCanteen);

  await sellTea();
  expect(getTileOrder()).toEqual(['Donat', 'Teh Botol']);
});

test('the ranking changes when the tab is opened again', async () => {
  await renderCashier(seedCanteen);
  await sellTea();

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

test('a late layout event of a tile that a search has removed is ignored', async () => {
  await renderCashier(seedCanteen);
  await findTile('Teh Botol');
  const {onSizeChanged} = screen.UNSAFE_root.find(
    ({props}) => props.index === 1 && props.onSizeChanged,
  ).props;

  await fillField(CASHIER_SEARCH_LABEL, 'donat');

  expect(() => onSizeChanged(1, {width: 100, height: 100})).not.toThrow();
});
