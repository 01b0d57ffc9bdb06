import {exportBackup, recordSale} from '../../../test/helpers/backup/installActions';
import {createSchoolInstall} from '../../../test/helpers/backup/testInstall';
import {topUpBalance} from '../balanceService';
import {updateLowStockDefault} from '../schoolService';
import {getBackupStatus} from './backupStatus';
import {createBackup} from './createBackup';
import {recordBackupExport, saveBackup, shareBackup} from './exportBackup';

const SNAPSHOT_TIME = '2027-01-10T09:41:07+07:00';

let install;
let context;

beforeEach(async () => {
  install = await createSchoolInstall();
  context = install.context;
});

const getStatus = () => getBackupStatus(context.db, context.clock);

it('is overdue when there is no backup', async () => {
  expect(await getStatus()).toMatchObject({lastBackupAt: null, isOverdue: true, saleCount: 2});
});

it.each([
  ['2027-01-10T23:59:59+07:00', 0, false],
  ['2027-01-17T09:41:07+07:00', 7, false],
  ['2027-01-17T09:41:08+07:00', 7, true],
  ['2026-01-10T09:41:07+07:00', -365, true],
])('at %s counts %i days, with isOverdue %s', async (time, dayCount, isOverdue) => {
  await exportBackup(install);
  context.clock.setTime(time);

  expect(await getStatus()).toMatchObject({dayCount, isOverdue});
});

it('counts later sales and top-ups although the clock was set back', async () => {
  await exportBackup(install);
  context.clock.setTime('2027-01-09T09:00:00+07:00');
  await recordSale(install);
  await topUpBalance(context, {studentId: 1, amount: 5_000, note: null});

  expect(await getStatus()).toMatchObject({saleCount: 1, topUpCount: 1});
});

it('reports a change that is neither a sale nor a top-up', async () => {
  await exportBackup(install);
  await updateLowStockDefault(context, {lowStockDefault: 9});

  expect(await getStatus()).toMatchObject({hasChanges: true, saleCount: 0, topUpCount: 0});
});

it('ignores an older backup that is exported after a newer one', async () => {
  const olderBackup = await createBackup(install.platform, context);
  await recordSale(install);
  const {point} = await exportBackup(install);

  await recordBackupExport(context.db, olderBackup);

  expect(await getStatus()).toMatchObject({lastBackupAt: point.createdAt, hasChanges: false});
});

it.each([
  ['share', 'completed', SNAPSHOT_TIME, shareBackup],
  ['share', 'cancelled', null, shareBackup],
  ['share', 'unknown', null, shareBackup],
  ['save', 'saved', SNAPSHOT_TIME, saveBackup],
  ['save', 'cancelled', null, saveBackup],
])('after a %s that ends as %s, lastBackupAt is %s', async (_name, outcome, expected, sendFile) => {
  const backup = await createBackup(install.platform, context);
  context.clock.advanceTime(60_000);
  const sharing = {shareFiles: async () => outcome, saveFile: async () => outcome};

  await sendFile(sharing, context.db, backup);

  expect((await getStatus()).lastBackupAt).toBe(expected);
});
