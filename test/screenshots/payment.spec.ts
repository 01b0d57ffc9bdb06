import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {DEMO_PASSWORD} from '../../dev/demoPassword';
import {replaceLostCard} from '../../src/services/cardService';
import type {ServiceContext} from '../../src/services/serviceContext';
import {BalancePaymentDriver} from '../e2e/drivers/balancePayment';
import {CashierDriver} from '../e2e/drivers/cashier';
import {CashPaymentDriver} from '../e2e/drivers/cashPayment';
import {createTestCard, createTestProduct, createTestStudent} from '../helpers/factories';
import {test} from './support/fixtures';

async function seedCards(context: ServiceContext) {
  await createTestProduct(context, {stock: 48});
  const funded = await createTestStudent(context, {balance: 85_000});
  const underfunded = await createTestStudent(context, {name: 'Siti Aminah', balance: 10_000});
  const inactive = await createTestStudent(context, {name: 'Dewi Lestari', active: false});
  const replaced = await createTestStudent(context, {name: 'Rizki Ramadhan'});
  await replaceLostCard(context, replaced.id);
  return {
    accepted: await createTestCard(context, funded),
    insufficient: await createTestCard(context, underfunded),
    inactive: await createTestCard(context, inactive),
    replaced: await createTestCard(context, replaced),
    unknown: await createTestCard(context, {...funded, studentNo: '190077'}),
    foreign: 'KP1.AAAA',
  };
}

async function fillCart(page: Page, t: TFunction) {
  const cashier = new CashierDriver(page, t);
  await cashier.openScreen();
  await cashier.addProduct('Teh Botol', 4);
  return cashier;
}

test('cash payment', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  const app = await openApp({seed: seedCards});
  const payment = new CashPaymentDriver(page, t);
  await (await fillCart(page, t)).startCashPayment();
  await payment.chooseQuickAmount(20_000);
  await capture('cash-payment');

  await payment.chooseQuickAmount(10_000);
  await capture('cash-payment-shortfall');

  await payment.typeAmount('12,5');
  await capture('cash-payment-invalid');

  await payment.typeAmount('8991234567891');
  await capture('cash-payment-barcode');

  await payment.chooseQuickAmount(20_000);
  await app.injectFault({
    method: 'sqlite.execute',
    argumentText: 'INSERT INTO Sale',
    effect: 'reject',
    message: 'database or disk is full',
  });
  await payment.confirmPayment();
  await capture('cash-payment-disk-full');
});

test('balance payment', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  const app = await openApp({seed: seedCards});
  const payment = new BalancePaymentDriver(page, t);
  await (await fillCart(page, t)).startBalancePayment();
  await capture('balance-payment-scan');

  for (const state of ['accepted', 'replaced'] as const) {
    await app.scanCode(app.seeded[state]);
    await capture(`balance-payment-${state}`);
    await payment.scanAnotherCard();
  }
  await app.scanCode(app.seeded.insufficient);
  await capture('balance-payment-insufficient');
});

for (const state of ['foreign', 'unknown', 'inactive'] as const) {
  test(`balance payment: ${state} card`, async ({openApp, page, t, capture}) => {
    const app = await openApp({seed: seedCards});
    await (await fillCart(page, t)).startBalancePayment();
    await app.scanCode(app.seeded[state]);
    await capture(`balance-payment-${state}`);
  });
}

test('balance payment without the camera', async ({openApp, page, t, capture}) => {
  await openApp({seed: seedCards, camera: 'denied'});
  const payment = new BalancePaymentDriver(page, t);
  await (await fillCart(page, t)).startBalancePayment();
  await capture('balance-payment-denied');

  await payment.openStudentNumberSheet();
  await payment.findStudent('190077', DEMO_PASSWORD);
  await capture('balance-payment-student-number');
});

test('balance check', async ({openApp, page, t, capture}) => {
  const app = await openApp({seed: seedCards});
  const cashier = new CashierDriver(page, t);
  await cashier.openScreen();
  await cashier.openScanner();
  await app.scanCode(app.seeded.accepted);
  await capture('balance-check');
});
