import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {BalancePaymentDriver} from '../e2e/drivers/balancePayment';
import {CashierDriver} from '../e2e/drivers/cashier';
import {CashPaymentDriver} from '../e2e/drivers/cashPayment';
import {HistoryDriver} from '../e2e/drivers/history';
import {TransactionDetailDriver} from '../e2e/drivers/transactionDetail';
import {
  createTestCard,
  createTestProduct,
  createTestSale,
  createTestStudent,
} from '../helpers/factories';
import {test} from './support/fixtures';

async function fillCart(page: Page, t: TFunction, productNames: string[]): Promise<CashierDriver> {
  const cashier = new CashierDriver(page, t);
  await cashier.openScreen();
  for (const productName of productNames) {
    await cashier.enterSearchText(productName);
    await cashier.addProduct(productName);
  }
  return cashier;
}

async function sellForCash(page: Page, t: TFunction): Promise<void> {
  const cashier = await fillCart(page, t, ['Teh Botol', 'Teh Botol', 'Nasi Kuning', 'Donat']);
  await cashier.startCashPayment();
  const payment = new CashPaymentDriver(page, t);
  await payment.typeAmount('20000');
  await payment.confirmPayment();
}

async function waitForPreview(page: Page, t: TFunction): Promise<void> {
  await page
    .getByRole('img', {name: t('receipt.preview')})
    .locator('canvas')
    .waitFor();
}

test('cash receipt', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  const app = await openApp({
    scenario: 'demo',
    faults: [{method: 'pdf.renderPdf', effect: 'hang'}],
  });
  await sellForCash(page, t);
  await capture('receipt-loading');

  await app.clearFaults();
  await waitForPreview(page, t);
  await capture('receipt-cash');
});

test('balance receipt with long text', async ({openApp, page, t, capture}) => {
  const productName =
    'Paket Nasi Ayam Geprek Sambal Bawang dengan Es Teh Manis Jumbo dan Kerupuk Udang';
  const app = await openApp({
    async seed(context) {
      await createTestProduct(context, {name: productName, price: 12_000, stock: 5});
      const name =
        'Muhammad Abdurrahman Al-Ghazali Nashiruddin Hidayatullah bin Abdul Qadir Jaelani';
      return createTestCard(context, await createTestStudent(context, {name, balance: 10_000_000}));
    },
  });
  const cashier = await fillCart(page, t, [productName]);
  await cashier.startBalancePayment();
  await app.scanCode(app.seeded);
  await new BalancePaymentDriver(page, t).chargeBalance(12_000);

  await waitForPreview(page, t);
  await capture('receipt-balance');
});

test('failed receipt', async ({openApp, page, t, capture}) => {
  await openApp({
    scenario: 'demo',
    faults: [{method: 'pdf.renderPdf', effect: 'reject', message: 'No space left on device'}],
  });
  await sellForCash(page, t);

  await page.getByText(t('receipt.failedTitle')).waitFor();
  await capture('receipt-failed');
});

test('reprint of a long receipt', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  const app = await openApp({
    async seed(context) {
      const items = [];
      for (let number = 1; number <= 14; number++) {
        items.push({
          product: await createTestProduct(context, {name: `Kitab Jilid ${number}`, stock: 1}),
        });
      }
      return createTestSale(context, {items});
    },
  });
  const history = new HistoryDriver(page, t);
  await history.openScreen();
  await history.openSale(app.seeded.receiptNo);
  await new TransactionDetailDriver(page, t).reprintReceipt();

  await waitForPreview(page, t);
  await capture('receipt-reprint');
});
