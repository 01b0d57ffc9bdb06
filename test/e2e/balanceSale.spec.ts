import type {ServiceContext} from '../../src/services/serviceContext';
import {createTestCard, createTestProduct, createTestStudent} from '../helpers/factories';
import {readAllTables} from '../helpers/readAllTables';
import {BalancePaymentDriver} from './drivers/balancePayment';
import {CashierDriver} from './drivers/cashier';
import {expect, test} from './support/fixtures';

/** Returns the card of a student whose balance is Rp10,000. */
async function seedCanteen(context: ServiceContext) {
  await createTestProduct(context, {name: 'Teh Botol', price: 4_000, stock: 10});
  return createTestCard(context, await createTestStudent(context, {balance: 10_000}));
}

test('acceptance 5: an insufficient balance changes nothing', async ({openApp, page, t}) => {
  const app = await openApp({seed: seedCanteen});
  const cashier = new CashierDriver(page, t);
  await cashier.openScreen();
  await cashier.addProduct('Teh Botol', 3);
  const tablesBefore = await app.readData(({db}) => readAllTables(db));

  await cashier.startBalancePayment();
  await app.scanCode(app.seeded);

  await expect(page.getByText('Insufficient balance', {exact: true})).toBeVisible();
  await expect(page.getByText('Short by Rp2,000')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Charge'})).toBeHidden();
  await new BalancePaymentDriver(page, t).returnToCart();
  await expect(cashier.getQuantityButton('Teh Botol', 3)).toBeVisible();
  expect(await app.readData(({db}) => readAllTables(db))).toEqual(tablesBefore);
});

test('acceptance 6: a card of a second install is refused', async ({openApp, page, t}) => {
  const app = await openApp({seed: seedCanteen});
  // Its student has the same id, number and serial, so only the card key differs.
  const secondInstall = await openApp({seed: seedCanteen});
  await secondInstall.page.close();
  const cashier = new CashierDriver(page, t);
  await cashier.openScreen();
  await cashier.addProduct('Teh Botol');
  await cashier.startBalancePayment();

  await app.scanCode(secondInstall.seeded);
  await expect(page.getByText('Card not from this school')).toBeVisible();

  await new BalancePaymentDriver(page, t).scanAnotherCard();
  await app.scanCode(app.seeded);
  await expect(page.getByRole('button', {name: 'Charge Rp4,000'})).toBeVisible();
});
