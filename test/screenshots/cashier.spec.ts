import type {Product} from '../../src/models/entities';
import {CashierDriver} from '../e2e/drivers/cashier';
import {CashPaymentDriver} from '../e2e/drivers/cashPayment';
import {createTestProduct} from '../helpers/factories';
import {test} from './support/fixtures';

const LONG_NAME =
  'Paket Hemat Nasi Ayam Geprek Sambal Bawang dengan Es Teh Manis dan Kerupuk Udang';

test('cashier and cart', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  await openApp({scenario: 'demo'});
  const cashier = new CashierDriver(page, t);
  await cashier.openScreen();
  await cashier.getTile('Teh Botol').waitFor();
  await capture('cashier-start');

  await cashier.addProduct('Teh Botol', 2);
  await cashier.addProduct('Nasi Kuning');
  await cashier.addProduct('Donat');
  await capture('cashier');

  if (await cashier.getCartSummary().isVisible()) {
    await cashier.openCart();
    await capture('cashier-cart');
  }
});

test('long names and large amounts', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  await openApp({
    scenario: 'demo',
    seed: context =>
      createTestProduct(context, {name: LONG_NAME, price: 10_000_000, stock: 100_000}),
  });
  const cashier = new CashierDriver(page, t);
  await cashier.openScreen();
  for (const name of [
    'Cilok',
    'Es Teh',
    'Bakso',
    'Bakwan',
    'Risol',
    'Cireng',
    'Pisang',
    'Permen',
  ]) {
    await cashier.enterSearchText(name);
    await cashier.addProduct(name);
  }
  await cashier.enterSearchText('nasi');
  await cashier.addProduct(LONG_NAME, 12);
  await capture('cashier-long');

  if (await cashier.getCartSummary().isVisible()) {
    await cashier.openCart();
    await capture('cashier-long-cart');
  }
});

test('refused additions', async ({openApp, page, t, capture}) => {
  await openApp({scenario: 'demo'});
  const cashier = new CashierDriver(page, t);
  await cashier.openScreen();
  await cashier.addProduct('Donat', 5);
  await capture('cashier-refused-tile');

  await cashier.openCart();
  await cashier.pressPlus('Donat');
  await capture('cashier-refused-plus');

  await cashier.editQuantity('Donat', 4);
  await capture('cashier-quantity');
});

test('cleared cart and search without results', async ({openApp, page, t, capture}) => {
  await openApp({scenario: 'demo'});
  const cashier = new CashierDriver(page, t);
  await cashier.openScreen();
  await cashier.addProduct('Donat');
  await cashier.openCart();
  await cashier.clearCart();
  await capture('cashier-cleared');

  await cashier.enterSearchText('martabak');
  await capture('cashier-no-results');
});

test('loading, failed and empty catalog', async ({openApp, page, t, capture}) => {
  const app = await openApp();
  await page.getByRole('tab', {name: t('common.tabs.cashier')}).waitFor();
  const rankingQuery = {method: 'sqlite.execute', argumentText: 'FROM DailyProductSales'};
  await app.injectFault({...rankingQuery, effect: 'hang'});
  await new CashierDriver(page, t).openScreen();
  await capture('cashier-loading');

  await app.clearFaults();
  await page.getByText(t('cashier.noProductsTitle')).waitFor();
  await capture('cashier-empty');

  await page.getByRole('tab', {name: t('common.tabs.history')}).click();
  await app.injectFault({...rankingQuery, effect: 'reject', message: 'disk I/O error'});
  await new CashierDriver(page, t).openScreen();
  await capture('cashier-error');
});

test('cart after a refused sale', async ({openApp, page, t, capture}) => {
  const app = await openApp({seed: context => createTestProduct(context, {stock: 5})});
  const cashier = new CashierDriver(page, t);
  const payWithProductChanged = async (changes: Partial<Product>) => {
    const result = [{...app.seeded, active: 1, ...changes}];
    await cashier.startCashPayment();
    await app.clearFaults();
    await app.injectFault({
      method: 'sqlite.execute',
      argumentText: 'SELECT * FROM Product',
      effect: 'resolve',
      result,
    });
    await new CashPaymentDriver(page, t).confirmPayment();
  };
  await cashier.openScreen();
  await cashier.addProduct('Teh Botol', 3);

  await payWithProductChanged({price: 5_000});
  await capture('cashier-price-changed');

  await payWithProductChanged({stock: 1});
  await capture('cashier-stock-changed');
});

test('barcode scanner', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  const app = await openApp({scenario: 'demo'});
  const cashier = new CashierDriver(page, t);
  await cashier.openScreen();
  await cashier.openScanner();
  await capture('scanner');

  await app.scanCode('8990000000013');
  await capture('scanner-added');

  await app.scanCode('8991234567891');
  await capture('scanner-not-found');
});

test('barcode scanner without permission', async ({openApp, page, t, capture}) => {
  await openApp({camera: 'denied'});
  const cashier = new CashierDriver(page, t);
  await cashier.openScreen();
  await cashier.openScanner();
  await capture('scanner-denied');
});
