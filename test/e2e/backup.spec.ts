import {readFileSync, writeFileSync} from 'node:fs';
import {DEMO_PASSWORD} from '../../dev/demoPassword';
import type {ServiceContext} from '../../src/services/serviceContext';
import {getStudent} from '../../src/services/studentService';
import {
  createTestCard,
  createTestProduct,
  createTestSale,
  createTestStudent,
} from '../helpers/factories';
import {readAllTables} from '../helpers/readAllTables';
import {BackupDriver} from './drivers/backup';
import {BalancePaymentDriver} from './drivers/balancePayment';
import {CashierDriver} from './drivers/cashier';
import {DashboardDriver} from './drivers/dashboard';
import {ReceiptDriver} from './drivers/receipt';
import {sellForCash} from './drivers/sellForCash';
import type {TFunction} from 'i18next';
import type {AppDriver} from './support/appDriver';
import {expect, test} from './support/fixtures';

async function seedCanteen(context: ServiceContext) {
  const product = await createTestProduct(context, {stock: 10});
  await createTestSale(context, {items: [{product}]});
  const student = await createTestStudent(context, {balance: 20_000});
  return {student, card: await createTestCard(context, student)};
}

/** Starts on the Dashboard, with a locked session. */
async function backUpAndRestore(app: AppDriver<unknown>, t: TFunction): Promise<void> {
  const backup = new BackupDriver(app, t);
  await backup.unlockAndOpen();
  const {path} = await backup.downloadBackup();
  await new DashboardDriver(app.page, t).openArea('backup');
  await backup.openRestore();
  await backup.chooseFile(path);
  await backup.fillCurrentPassword(DEMO_PASSWORD);
  await backup.confirmRestore('backup');
  await app.page.getByText('Backup restored').waitFor();
}

test('acceptance 9: a restore removes the sale made after the backup', async ({
  openApp,
  page,
  t,
}) => {
  const backup = new BackupDriver(await openApp({seed: seedCanteen}), t);
  const dashboard = new DashboardDriver(page, t);
  await backup.unlockAndOpen();
  const file = await backup.downloadBackup();
  expect(file.name).toMatch(/^canteen-backup-20270110-\d{4}\.zip$/);
  await sellForCash(page, t, 'Teh Botol');
  await dashboard.openScreen();
  await expect(dashboard.getTodaySales()).toHaveText('Rp8,000');

  await dashboard.openArea('backup');
  await backup.openRestore();
  await backup.chooseFile(file.path);
  await expect(page.getByText('1 sale will be removed')).toBeVisible();
  await backup.fillCurrentPassword(DEMO_PASSWORD);
  await backup.confirmRestore('backup');

  await expect(dashboard.getTodaySales()).toHaveText('Rp4,000');
  await expect(dashboard.getTileCount('transactions')).toHaveText('1');
});

test('acceptance 10: a backup with an altered byte is refused', async ({openApp, page, t}) => {
  const app = await openApp({seed: seedCanteen});
  const backup = new BackupDriver(app, t);
  await backup.unlockAndOpen();
  const {path} = await backup.downloadBackup();
  const bytes = readFileSync(path);
  bytes[Math.floor(bytes.length / 2)] ^= 0xff;
  writeFileSync(path, bytes);
  await sellForCash(page, t, 'Teh Botol');
  const tablesBefore = await app.readData(({db}) => readAllTables(db));

  const dashboard = new DashboardDriver(page, t);
  await dashboard.openScreen();
  await dashboard.openArea('backup');
  await backup.openRestore();
  await backup.chooseFile(path);

  await expect(page.getByText('Backup file is damaged or not valid')).toBeVisible();
  await expect(page.getByText(t('restore.causes.altered'))).toBeVisible();
  expect(await app.readData(({db}) => readAllTables(db))).toEqual(tablesBefore);
});

test('an old card pays on a new device after a restore', async ({openApp, t}) => {
  const oldApp = await openApp({seed: seedCanteen});
  const oldBackup = new BackupDriver(oldApp, t);
  await oldBackup.unlockAndOpen();
  const {path} = await oldBackup.downloadBackup();

  const newApp = await openApp({scenario: 'empty'});
  const newBackup = new BackupDriver(newApp, t);
  await newBackup.openRestore();
  await newBackup.chooseFile(path);
  await newBackup.fillBackupPassword(DEMO_PASSWORD);
  await newBackup.confirmRestore('withoutData');

  const cashier = new CashierDriver(newApp.page, t);
  await cashier.openScreen();
  await cashier.addProduct('Teh Botol');
  await cashier.startBalancePayment();
  await newApp.scanCode(oldApp.seeded.card);
  await new BalancePaymentDriver(newApp.page, t).chargeBalance(4_000);

  await expect(new ReceiptDriver(newApp.page, t).getPaymentNotice()).toBeVisible();
  const student = await newApp.readData(({db}) => getStudent(db, oldApp.seeded.student.id));
  expect(student.balance).toBe(16_000);
});

test('a restore empties the cart', async ({openApp, page, t}) => {
  const app = await openApp({seed: seedCanteen});
  const cashier = new CashierDriver(page, t);
  await cashier.openScreen();
  await cashier.addProduct('Teh Botol');
  await expect(cashier.getCartSummary()).toBeVisible();
  await new DashboardDriver(page, t).openScreen();

  await backUpAndRestore(app, t);

  await cashier.openScreen();
  await expect(cashier.getTile('Teh Botol')).toBeVisible();
  await expect(cashier.getCartSummary()).toBeHidden();
});

test('a restore locks the admin session', async ({openApp, page, t}) => {
  await backUpAndRestore(await openApp({seed: seedCanteen}), t);

  await new DashboardDriver(page, t).openArea('backup');

  await expect(page.getByText(t('auth.heading'))).toBeVisible();
});
