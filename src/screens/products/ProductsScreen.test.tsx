import {fireEvent, screen} from '@testing-library/react-native';
import {createTestProduct} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {fillField, pressButton, selectOption} from '../../../test/helpers/screens/controls';

const BARCODE = '8990000000013';
const SEARCH_LABEL = 'Search name or barcode';

async function renderProducts() {
  const app = await renderAdminArea('Products', async context => {
    await createTestProduct(context, {name: 'Teh Botol', barcode: BARCODE, stock: 48});
    await createTestProduct(context, {name: 'Donat', price: 2_000, stock: 4});
    await createTestProduct(context, {name: 'Cilok', price: 3_000, active: false});
  });
  await screen.findByText('Teh Botol');
  return app;
}

function getListedNames() {
  return screen.queryAllByText(/^(Teh Botol|Donat|Cilok)$/).map(text => text.props.children);
}

test('an empty list leads to the product form', async () => {
  await renderAdminArea('Products');
  await screen.findByText('No products yet');

  await pressButton('Add product');

  expect(await screen.findByRole('heading', {name: 'New product'})).toBeOnTheScreen();
});

test('a row shows the price and the stock', async () => {
  await renderProducts();

  expect(screen.getByRole('button', {name: 'Donat'})).toHaveTextContent(/Rp2,000.*4 left/);
});

test.each([
  ['Low stock (1)', ['Donat']],
  ['Inactive (1)', ['Cilok']],
])('the filter "%s" lists %j', async (filter, expectedNames) => {
  await renderProducts();

  await selectOption(filter);

  expect(getListedNames()).toEqual(expectedNames);
});

test('a search lists only the matches', async () => {
  await renderProducts();

  await fillField(SEARCH_LABEL, 'BOTOL');

  expect(getListedNames()).toEqual(['Teh Botol']);
});

test('"Show all" removes both the search and the filter', async () => {
  await renderProducts();
  await selectOption('Inactive (1)');
  await fillField(SEARCH_LABEL, 'Donat');

  await pressButton('Show all');

  expect(getListedNames()).toEqual(['Cilok', 'Donat', 'Teh Botol']);
});

test('Enter after a barcode opens its product', async () => {
  await renderProducts();
  await fillField(SEARCH_LABEL, BARCODE);

  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');

  expect(await screen.findByLabelText('Product name')).toHaveDisplayValue('Teh Botol');
});

test('a scanned barcode opens its product', async () => {
  const app = await renderProducts();
  await pressButton('Scan barcode');

  await app.scanCode(BARCODE);

  expect(await screen.findByLabelText('Product name')).toHaveDisplayValue('Teh Botol');
});

test('an unknown barcode is refused in the scanner', async () => {
  const app = await renderProducts();
  await pressButton('Scan barcode');

  await app.scanCode('123');

  expect(await screen.findByText('Product not found')).toBeOnTheScreen();
  expect(app.platform.haptics.triggerFeedback).toHaveBeenCalledWith('warning');
});

test('a product that failed to load opens after a retry', async () => {
  const app = await renderProducts();
  const clearFault = app.failStatements('FROM Product WHERE id', 'disk I/O error');
  await pressButton('Donat');
  await screen.findByText('This could not be loaded');
  clearFault();

  await pressButton('Try again');

  expect(await screen.findByLabelText('Product name')).toHaveDisplayValue('Donat');
});
