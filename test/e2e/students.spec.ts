import {PAGE_SIZE} from '../../src/database/rows';
import {topUpBalance} from '../../src/services/balanceService';
import type {ServiceContext} from '../../src/services/serviceContext';
import {createTestCard, createTestProduct, createTestStudent} from '../helpers/factories';
import {BalanceEntryDriver} from './drivers/balanceEntry';
import {BalancePaymentDriver} from './drivers/balancePayment';
import {CashierDriver} from './drivers/cashier';
import {DashboardDriver} from './drivers/dashboard';
import {goBack} from './drivers/navigation';
import {ReceiptDriver} from './drivers/receipt';
import {SearchListDriver} from './drivers/searchList';
import {StudentDetailDriver} from './drivers/studentDetail';
import {StudentFormDriver} from './drivers/studentForm';
import {expect, test} from './support/fixtures';

/** Returns the card of a student without balance. Teh Botol costs 4,000. */
async function seedCanteen(context: ServiceContext) {
  await createTestProduct(context, {stock: 10});
  return createTestCard(context, await createTestStudent(context));
}

test('acceptance 7: a top-up of 20,000 and a purchase of 12,000 leave 8,000', async ({
  openApp,
  page,
  t,
}) => {
  const app = await openApp({seed: seedCanteen});
  const dashboard = new DashboardDriver(page, t);
  const students = new SearchListDriver(page, t, 'students');
  const topUp = new BalanceEntryDriver(page, t);
  const cashier = new CashierDriver(page, t);
  const detail = new StudentDetailDriver(page, t);
  await dashboard.unlockArea('topUp');
  await students.openItem('Ahmad Fauzi');
  await topUp.selectQuickAmount(20_000);
  await topUp.confirmEntry('topUp');
  await topUp.closeResult();
  await goBack(page, t);

  await cashier.openScreen();
  await cashier.addProduct('Teh Botol', 3);
  await cashier.startBalancePayment();
  await app.scanCode(app.seeded);
  await new BalancePaymentDriver(page, t).chargeBalance(12_000);
  await new ReceiptDriver(page, t).startNewSale();

  await dashboard.openScreen();
  await dashboard.openArea('students');
  await students.openItem('Ahmad Fauzi');
  await expect(detail.getLedgerRows('topup')).toContainText('+Rp20,000');
  await expect(detail.getLedgerRows('purchase')).toContainText('−Rp12,000');
  await expect(detail.getBalance()).toHaveText('Rp8,000');
});

test('the cashier refuses a replaced card with "Card replaced"', async ({openApp, page, t}) => {
  const app = await openApp({seed: seedCanteen});
  const detail = new StudentDetailDriver(page, t);
  const cashier = new CashierDriver(page, t);
  await new DashboardDriver(page, t).unlockArea('students');
  await new SearchListDriver(page, t, 'students').openItem('Ahmad Fauzi');
  await detail.expandActions();
  await detail.openSheet('replaceCard');
  await detail.confirmSheet('replaceCard');
  await detail.skipPrinting();
  await goBack(page, t);
  await goBack(page, t);

  await cashier.openScreen();
  await cashier.addProduct('Teh Botol');
  await cashier.startBalancePayment();
  await app.scanCode(app.seeded);

  await expect(page.getByText('Card replaced', {exact: true})).toBeVisible();
});

test('the next student of a class is entered from the keyboard', async ({openApp, page, t}) => {
  await openApp();
  const form = new StudentFormDriver(page, t);
  await new DashboardDriver(page, t).unlockArea('students');
  await new SearchListDriver(page, t, 'students').openNewForm();
  await form.fillFields({studentNo: '0041', name: 'Siti Aminah', className: '7B'});
  await form.saveAndAddAnother();
  await expect(form.getField('studentNo')).toHaveValue('');

  await page.keyboard.type('0042');
  await page.keyboard.press('Enter');
  await expect(form.getField('name')).toBeFocused();
  await page.keyboard.type('Dewi Lestari');
  await form.saveForm();

  await expect(page.getByText('Class 7B · No. 0042')).toBeVisible();
});

test('scrolling the ledger loads the entries beyond its first page', async ({openApp, page, t}) => {
  await openApp({
    async seed(context) {
      const {id: studentId} = await createTestStudent(context, {balance: 77_000});
      for (let index = 0; index < PAGE_SIZE; index++) {
        await topUpBalance(context, {studentId, amount: 1_000, note: null});
      }
    },
  });
  await new DashboardDriver(page, t).unlockArea('students');
  await new SearchListDriver(page, t, 'students').openItem('Ahmad Fauzi');
  await new StudentDetailDriver(page, t).getBalance().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByText('+Rp77,000')).toBeInViewport({timeout: 500});
  }).toPass({timeout: 30_000});
});
