import type {Locator} from '@playwright/test';
import {createTestProduct} from '../helpers/factories';
import {CashierDriver} from './drivers/cashier';
import {expect, test} from './support/fixtures';

test.use({viewport: {width: 1280, height: 800}});

function getBounds(locator: Locator) {
  return locator.evaluate(element => element.getBoundingClientRect().toJSON());
}

test('acceptance 12: on a tablet in landscape, the cart panel sits beside the grid', async ({
  openApp,
  page,
  t,
}) => {
  await openApp({seed: context => createTestProduct(context, {stock: 10})});
  const cashier = new CashierDriver(page, t);

  await cashier.openScreen();
  await cashier.addProduct('Teh Botol');

  await expect(cashier.getCartPanel()).toContainText('Teh Botol');
  await expect(cashier.getCartSummary()).toBeHidden();
  const grid = await getBounds(cashier.getGrid());
  const panel = await getBounds(cashier.getCartPanel());
  expect(panel).toMatchObject({left: grid.right, right: 1280, bottom: grid.bottom});
  expect(grid.width).toBeGreaterThan(panel.width);
});
