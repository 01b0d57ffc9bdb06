import {screen} from '@testing-library/react-native';
import {createTestProduct} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {fillField, pressButton, pressControl} from '../../../test/helpers/screens/controls';
import {listProducts} from '../../services/productService';

async function renderForm(overrides: Parameters<typeof createTestProduct>[1] = {}) {
  const app = await renderAdminArea('Products', context => createTestProduct(context, overrides));
  await pressButton('Teh Botol');
  await screen.findByLabelText('Product name');
  return {...app, readProducts: () => app.readData(({db}) => listProducts(db))};
}

test('the list shows a changed price', async () => {
  await renderForm();
  await fillField('Price', '5000');

  await pressButton('Save');

  expect(await screen.findByText('Rp5,000')).toBeOnTheScreen();
});

test('a threshold of 0 survives a save', async () => {
  const app = await renderForm({lowStockThreshold: 0});

  await pressButton('Save');

  await screen.findByText('Teh Botol saved');
  expect(await app.readProducts()).toMatchObject([{lowStockThreshold: 0}]);
});

test('an unchanged form closes without a question', async () => {
  await renderForm();

  await pressButton('Back');

  expect(await screen.findByRole('heading', {name: 'Products'})).toBeOnTheScreen();
});

test('an edit survives a visit to Add Stock', async () => {
  await renderForm();
  await fillField('Product name', 'Teh Kotak');
  await pressButton('Stock and history');
  await fillField('Quantity', '12');

  await pressButton('Add stock');

  expect(await screen.findByRole('button', {name: '12 in stock'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Teh Kotak');
});

test('a product without history is deleted, also with unsaved edits', async () => {
  await renderForm();
  await fillField('Price', '5000');
  await pressButton('Delete product');
  await screen.findByText(/will be deleted permanently/);

  await pressButton('Delete');

  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
});

test('a product with history is deactivated instead', async () => {
  const app = await renderForm({stock: 10});
  await pressButton('Deactivate product');
  await screen.findByText(/has history, so it cannot be deleted/);

  await pressButton('Deactivate');

  await screen.findByText('Teh Botol deactivated');
  expect(await app.readProducts()).toMatchObject([{active: false, stock: 10}]);
});

test('the switch activates an inactive product', async () => {
  const app = await renderForm({active: false, stock: 10});
  await pressControl('switch');

  await pressButton('Save');

  await screen.findByText('Teh Botol saved');
  expect(await app.readProducts()).toMatchObject([{active: true}]);
});
