import {readFileSync, rmSync, writeFileSync} from 'node:fs';
import type {TFunction} from 'i18next';
import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../dev/demoPassword';
import {topUpBalance} from '../../src/services/balanceService';
import {replaceLostCard} from '../../src/services/cardService';
import {listProducts} from '../../src/services/productService';
import {getSchool} from '../../src/services/schoolService';
import type {ServiceContext} from '../../src/services/serviceContext';
import {listStudents} from '../../src/services/studentService';
import {BackupDriver} from '../e2e/drivers/backup';
import type {AppDriver} from '../e2e/support/appDriver';
import {seedBackup, seedOtherSchoolBackup} from '../helpers/backup/seedBackup';
import {createTestSale} from '../helpers/factories';
import {expect, test} from './support/fixtures';

const FIXTURE_PATH = 'test/fixtures/backups/schema-1.zip';

async function openBackup(app: AppDriver<unknown>, t: TFunction): Promise<BackupDriver> {
  const driver = new BackupDriver(app, t);
  await driver.unlockAndOpen();
  return driver;
}

async function seedOutdatedBackup(context: ServiceContext): Promise<string> {
  const path = await seedBackup(context);
  const product = (await listProducts(context.db)).find(({stock}) => stock > 20);
  const student = (await listStudents(context.db)).find(({active}) => active);
  for (let index = 0; index < 12; index++) {
    await createTestSale(context, {items: [{product}]});
  }
  await topUpBalance(context, {studentId: student.id, amount: 50_000, note: null});
  return path;
}

test('backup', {tag: '@main'}, async ({openApp, t, capture}) => {
  const time = '2027-01-19T09:41:07+07:00';
  const app = await openApp({scenario: 'demo', seed: seedOutdatedBackup, time});
  const driver = await openBackup(app, t);
  await capture('backup-overdue');

  await app.injectFault({method: 'zip.createArchive', effect: 'hang'});
  await driver.startBackup();
  await expect(app.page.getByText(t('backup.steps.compressing'))).toBeVisible();
  await capture('backup-progress');

  await app.clearFaults();
  await expect(app.page.getByText(t('backup.ready'))).toBeVisible();
  await capture('backup-ready');

  await driver.exportFile('save');
  await capture('backup-saved');
});

test('backup problems', async ({openApp, page, t, capture, allowProblem}) => {
  // The Dashboard requests the deleted logo.
  allowProblem(/404/);
  const app = await openApp({
    scenario: 'demo',
    share: 'unknown',
    seed: async ({db, dataDirectory}) =>
      rmSync(`${dataDirectory}/${(await getSchool(db)).logoPath}`),
    faults: [{method: 'files.getFreeByteCount', effect: 'resolve', result: 12_400_000}],
  });
  const driver = await openBackup(app, t);
  await driver.startBackup();
  await capture('backup-no-space');

  await app.clearFaults();
  await driver.startBackup();
  await driver.exportFile('share');
  await capture('backup-share-question');

  await page.getByRole('button', {name: t('backup.shareQuestion.cancel')}).click();
  await app.injectFault({method: 'sharing.saveFile', effect: 'reject', message: 'Injected'});
  await page.getByRole('button', {name: t('backup.save')}).click();
  await capture('backup-export-failed');

  await page.getByRole('button', {name: t('common.back'), exact: true}).click();
  await capture('backup-leave-question');
});

test('restore', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  const app = await openApp({scenario: 'demo', seed: seedOutdatedBackup});
  const driver = await openBackup(app, t);
  await driver.openRestore();
  await capture('restore-choose');

  await app.injectFault({method: 'sqlite.execute', argumentText: 'integrity', effect: 'hang'});
  await driver.chooseFile(app.seeded);
  await expect(page.getByText(t('restore.steps.extractDone'))).toBeVisible();
  await capture('restore-checking');

  await app.clearFaults();
  await expect(page.getByText(t('restore.confirm.backup'))).toBeVisible();
  await capture('restore-confirmation');
});

test('restore twice and undo', async ({openApp, page, t, capture}) => {
  const app = await openApp({
    scenario: 'demo',
    async seed(context) {
      const path = await seedOutdatedBackup(context);
      await replaceLostCard(context, 1);
      return path;
    },
  });
  const driver = await openBackup(app, t);
  await driver.openRestore();
  await driver.chooseFile(app.seeded);
  await driver.fillCurrentPassword(OTHER_PASSWORD);
  await driver.confirmRestore('backup');
  await capture('restore-cards-wrong-password');

  await driver.fillCurrentPassword(DEMO_PASSWORD);
  await driver.confirmRestore('backup');
  await expect(page.getByText(t('restore.done.backup'))).toBeVisible();
  await capture('restore-done');

  await driver.unlockAndOpen();
  await capture('backup-with-undo');

  await driver.openUndo();
  await capture('restore-undo');

  await page.getByRole('button', {name: t('common.back'), exact: true}).click();
  await driver.openRestore();
  await driver.chooseFile(app.seeded);
  await expect(page.getByText(t('restore.obsolete'))).toBeVisible();
  await capture('restore-second');
});

test('restore of another school', async ({openApp, t, capture}) => {
  const app = await openApp({scenario: 'demo', seed: seedOtherSchoolBackup});
  const driver = await openBackup(app, t);
  await driver.openRestore();
  await driver.chooseFile(app.seeded);
  await expect(app.page.getByText(t('restore.otherSchool'))).toBeVisible();
  await capture('restore-other-school');
});

test('restore on a new device', async ({openApp, page, t, capture}, testInfo) => {
  const driver = new BackupDriver(await openApp({scenario: 'empty'}), t);
  await driver.openRestore();
  await driver.chooseFile(FIXTURE_PATH);
  await expect(page.getByText(t('restore.confirm.withoutData'))).toBeVisible();
  await capture('restore-new-device');

  const truncatedPath = testInfo.outputPath('truncated.zip');
  writeFileSync(truncatedPath, readFileSync(FIXTURE_PATH).subarray(0, 2_000));
  await page.getByRole('button', {name: t('common.back'), exact: true}).click();
  await driver.openRestore();
  await driver.chooseFile(truncatedPath);
  await capture('restore-refused');
});

test('database error', {tag: '@main'}, async ({openApp, capture}) => {
  await openApp({
    alterFiles: directory => writeFileSync(`${directory}/canteen.db`, 'x'.repeat(999)),
  });
  await capture('database-error');
});
