import {screen} from '@testing-library/react-native';
import {listProducts} from '../../../src/services/productService';
import {createTestProduct} from '../factories';
import {renderApp} from './renderApp';

it('opens the tabs on an install with a school', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', {name: 'Cashier'})).toBeOnTheScreen();
});

it('keeps the seeded data across a restart', async () => {
  const app = await renderApp({seed: context => createTestProduct(context)});
  await screen.findByRole('tab', {name: 'Cashier'});

  await app.restart();
  await screen.findByRole('tab', {name: 'Cashier'});

  expect(await app.readData(({db}) => listProducts(db))).toEqual([app.seeded]);
});
