import {createTestProduct} from '../helpers/factories';
import {AddStockDriver} from './drivers/addStock';
import {DashboardDriver} from './drivers/dashboard';
import {HistoryDriver} from './drivers/history';
import {goBack} from './drivers/navigation';
import {ProductFormDriver} from './drivers/productForm';
import {SearchListDriver} from './drivers/searchList';
import {sellForCash} from './drivers/sellForCash';
import {TransactionDetailDriver} from './drivers/transactionDetail';
import {expect, test} from './support/fixtures';

test('acceptance 2: a new product with stock in 10 and out 6 is low on stock', async ({
  openApp,
  page,
  t,
}) => {
  await openApp();
  const dashboard = new DashboardDriver(page, t);
  const products = new SearchListDriver(page, t, 'products');
  const form = new ProductFormDriver(page, t);
  const addStock = new AddStockDriver(page, t);
  await dashboard.unlockArea('products');
  await products.openNewForm();
  await form.fillFields({name: 'Teh Botol', price: '4000'});
  await form.saveForm();
  await form.skipFirstStock();
  await goBack(page, t);

  await dashboard.openArea('stock');
  await products.openItem('Teh Botol');
  await addStock.recordMovement('in', 10);
  await expect(products.getRow('Teh Botol')).toContainText('10 in stock');
  await products.openItem('Teh Botol');
  await addStock.recordMovement('out', 6);
  await expect(products.getRow('Teh Botol')).toContainText('4 left');
  await goBack(page, t);

  await expect(dashboard.getTodaySales()).toBeVisible();
  await expect(dashboard.getLowStockRow('Teh Botol')).toContainText('4 left');
});

test('acceptance 4: a sale keeps its price after the price changes', async ({openApp, page, t}) => {
  await openApp({seed: context => createTestProduct(context, {price: 4_000, stock: 10})});
  const dashboard = new DashboardDriver(page, t);
  const products = new SearchListDriver(page, t, 'products');
  const form = new ProductFormDriver(page, t);
  const history = new HistoryDriver(page, t);
  await sellForCash(page, t, 'Teh Botol');

  await dashboard.openScreen();
  await dashboard.unlockArea('products');
  await products.openItem('Teh Botol');
  await form.fillFields({price: '5000'});
  await form.saveForm();
  await expect(products.getRow('Teh Botol')).toContainText('Rp5,000');
  await goBack(page, t);

  await history.openScreen();
  await history.openSale('20270110-0001');
  await expect(new TransactionDetailDriver(page, t).getItem('Teh Botol')).toContainText(
    '1 × Rp4,000',
  );
});

test('several products are entered with their first stock without leaving the form', async ({
  openApp,
  page,
  t,
}) => {
  await openApp();
  const products = new SearchListDriver(page, t, 'products');
  const form = new ProductFormDriver(page, t);
  await new DashboardDriver(page, t).unlockArea('products');
  await products.openNewForm();

  await form.fillFields({name: 'Bakwan', price: '1000'});
  await form.saveAndAddAnother();
  await form.addFirstStock(40);
  await expect(form.getField('name')).toHaveValue('');
  await expect(form.getField('name')).toBeFocused();
  await form.fillFields({name: 'Risol', price: '2000'});
  await form.saveForm();
  await form.addFirstStock(25);

  await expect(products.getRow('Bakwan')).toContainText('40 in stock');
  await expect(products.getRow('Risol')).toContainText('25 in stock');
});
