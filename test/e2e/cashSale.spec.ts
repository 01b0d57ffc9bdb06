import {getProduct} from '../../src/services/productService';
import {createTestProduct} from '../helpers/factories';
import {readPdfText} from '../pdf/readPdf';
import {CashierDriver} from './drivers/cashier';
import {CashPaymentDriver} from './drivers/cashPayment';
import {ReceiptDriver} from './drivers/receipt';
import {sellForCash} from './drivers/sellForCash';
import {expect, test} from './support/fixtures';

test('acceptance 3: a cash sale stops at the stock, gives change and makes a receipt', async ({
  openApp,
  page,
  t,
}) => {
  const app = await openApp({
    seed: context => createTestProduct(context, {name: 'Teh Botol', price: 4_000, stock: 4}),
  });
  const cashier = new CashierDriver(page, t);
  const payment = new CashPaymentDriver(page, t);
  const receipt = new ReceiptDriver(page, t);

  await cashier.openScreen();
  await cashier.addProduct('Teh Botol');
  await cashier.openCart();
  for (let pressCount = 0; pressCount < 4; pressCount++) {
    await cashier.pressPlus('Teh Botol');
  }
  await expect(page.getByText('Only 4 in stock')).toBeVisible();
  await expect(cashier.getQuantityButton('Teh Botol', 4)).toBeVisible();
  expect(await app.getDeviceEvents()).toEqual(['haptics.warning']);

  await cashier.startCashPayment();
  await payment.chooseQuickAmount(20_000);
  await expect(payment.getChange()).toContainText('Rp4,000');
  await payment.confirmPayment();

  await expect(receipt.getPreview()).toBeVisible();
  const pdf = await app.captureDownload(() => receipt.shareReceipt());
  const receiptText = await readPdfText(pdf.path);
  expect(receiptText).toContain('20270110-0001');
  expect(receiptText).toMatch(/Teh Botol\s+4 × Rp4,000\s+Rp16,000/);
  expect(receiptText).toMatch(/Total\s+Rp16,000\s+Cash\s+Rp20,000\s+Change\s+Rp4,000/);
  expect(await app.readData(({db}) => getProduct(db, app.seeded.id))).toMatchObject({stock: 0});
});

test('three taps record a sale, and the next customer starts with an empty cart', async ({
  openApp,
  page,
  t,
}) => {
  await openApp({seed: context => createTestProduct(context, {stock: 10})});
  const cashier = new CashierDriver(page, t);

  await sellForCash(page, t, 'Teh Botol');
  await expect(cashier.getTile('Teh Botol')).toContainText('9 in stock');
  await expect(cashier.getCartSummary()).toBeHidden();
});
