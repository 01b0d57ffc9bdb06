import {DEMO_PASSWORD} from '../../dev/demoPassword';
import {CashierDriver} from './drivers/cashier';
import {CashPaymentDriver} from './drivers/cashPayment';
import {DashboardDriver} from './drivers/dashboard';
import {ProductFormDriver} from './drivers/productForm';
import {ReceiptDriver} from './drivers/receipt';
import {SetupWizardDriver} from './drivers/setupWizard';
import {expect, test} from './support/fixtures';

test('acceptance 1: a fresh install leads to an empty Dashboard', async ({openApp, page, t}) => {
  await openApp({scenario: 'empty'});
  const dashboard = new DashboardDriver(page, t);

  await new SetupWizardDriver(page, t).completeWizard('Pondok Darul Ulum', DEMO_PASSWORD);

  await expect(dashboard.getTodaySales()).toHaveText('Rp0');
  await expect(dashboard.getTileCount('transactions')).toHaveText('0');
  await expect(dashboard.getTileCount('students')).toHaveText('0');
  await expect(dashboard.getTileCount('products')).toHaveText('0');
  await expect(dashboard.getEmptyLowStock()).toBeVisible();
});

test('an admin gets from the wizard to a first sale', async ({openApp, page, t}) => {
  await openApp({scenario: 'empty'});
  const productForm = new ProductFormDriver(page, t);
  const cashier = new CashierDriver(page, t);

  await new SetupWizardDriver(page, t).completeWizard('Pondok Darul Ulum', DEMO_PASSWORD);
  await page.getByRole('button', {name: 'Add a product'}).click();
  await productForm.fillFields({name: 'Teh Botol', price: '4.000'});
  await productForm.saveForm();
  await productForm.addFirstStock(10);
  await cashier.openScreen();
  await cashier.addProduct('Teh Botol');
  await cashier.startCashPayment();
  await new CashPaymentDriver(page, t).confirmPayment();

  await expect(new ReceiptDriver(page, t).getPaymentNotice()).toBeVisible();
});
