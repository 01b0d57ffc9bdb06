import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {AddStockDriver} from '../e2e/drivers/addStock';
import {AdminUnlockDriver} from '../e2e/drivers/adminUnlock';
import {DashboardDriver} from '../e2e/drivers/dashboard';
import {goBack} from '../e2e/drivers/navigation';
import {ProductFormDriver} from '../e2e/drivers/productForm';
import {SearchListDriver} from '../e2e/drivers/searchList';
import {createTestProduct} from '../helpers/factories';
import {test} from './support/fixtures';

const LONG_NAME = 'Kitab Terjemah Safinatun Najah Makna Pesantren Jilid Lengkap Sampul Keras Hijau';

async function openList(page: Page, t: TFunction, area: 'products' | 'stock') {
  await new DashboardDriver(page, t).openArea(area);
  await new AdminUnlockDriver(page, t).submitPassword();
  await page.getByRole('searchbox').waitFor();
  return new SearchListDriver(page, t, 'products');
}

test('products and stock', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  await openApp({scenario: 'demo'});
  const products = await openList(page, t, 'products');
  await capture('products');

  await products.openNewForm();
  await capture('product-new');
  await goBack(page, t);

  await products.openItem('Teh Botol');
  await capture('product-edit');

  await page.getByRole('button', {name: t('products.form.stockTitle')}).click();
  await new AddStockDriver(page, t).fillMovement('in', 24);
  await capture('stock');
});

test('product search and stock states', async ({openApp, page, t, capture}) => {
  const app = await openApp({scenario: 'demo'});
  const products = await openList(page, t, 'stock');
  const addStock = new AddStockDriver(page, t);
  await products.selectFilter(t('products.lowStock'));
  await capture('stock-picker-low-stock');

  await products.enterSearchText('zzz');
  await capture('products-no-results');

  await products.openItem('Donat');
  await addStock.fillMovement('out', 99);
  await capture('stock-refused');

  await addStock.recordMovement('in', 20);
  await capture('stock-recorded');

  await products.openScanner();
  await app.scanCode('123');
  await capture('products-scan-not-found');
});

test('product form states', async ({openApp, page, t, capture}) => {
  const app = await openApp({scenario: 'demo'});
  const products = await openList(page, t, 'products');
  const form = new ProductFormDriver(page, t);
  await products.openNewForm();
  await form.fillFields({price: '12,5'});
  await form.saveForm();
  await capture('product-invalid');

  await form.fillFields({name: 'Teh Kotak', price: '4500', barcode: '8990000000013'});
  await form.saveForm();
  await capture('product-duplicate');

  await form.fillFields({barcode: ''});
  await app.injectFault({
    method: 'sqlite.execute',
    argumentText: 'INSERT INTO Product',
    effect: 'reject',
    message: 'database or disk is full',
  });
  await form.saveForm();
  await capture('product-save-failed');

  await goBack(page, t);
  await capture('product-discard');
  await page.getByRole('button', {name: t('common.keepEditing')}).click();

  await app.clearFaults();
  await form.saveForm();
  await capture('product-first-stock');

  await form.skipFirstStock();
  await products.openItem('Teh Kotak');
  await form.openRemovalSheet('delete');
  await capture('product-delete');
});

test('products with long text', async ({openApp, page, t, capture}) => {
  await openApp({
    async seed(context) {
      await createTestProduct(context, {name: LONG_NAME, price: 10_000_000, stock: 100_000});
      await createTestProduct(context, {name: 'Cilok', active: false});
    },
  });
  const products = await openList(page, t, 'products');
  await capture('products-long-text');

  await products.openItem(LONG_NAME);
  await new ProductFormDriver(page, t).openRemovalSheet('deactivate');
  await capture('product-deactivate');
});

test('products empty, loading and failed', async ({openApp, page, t, capture}) => {
  const app = await openApp();
  const query = {method: 'sqlite.execute', argumentText: 'SELECT * FROM Product'};
  const products = await openList(page, t, 'products');
  await capture('products-empty');

  await products.openNewForm();
  await app.injectFault({...query, effect: 'reject', message: 'disk I/O error'});
  await goBack(page, t);
  await capture('products-error');

  await app.clearFaults();
  await app.restart();
  await page.getByRole('tab', {name: t('common.tabs.admin')}).click();
  await page.getByRole('button', {name: t('admin.areas.products.description')}).click();
  await app.injectFault({...query, effect: 'hang'});
  await new AdminUnlockDriver(page, t).submitPassword();
  await page.getByRole('searchbox').waitFor();
  await capture('products-loading');
});
