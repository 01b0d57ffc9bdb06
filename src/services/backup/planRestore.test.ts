import {copyFileSync, existsSync, mkdirSync} from 'node:fs';
import {listStorageDirectories} from '../../../test/helpers/backup/inspectInstall';
import {
  exportBackup,
  recordSale,
  restoreArchive,
} from '../../../test/helpers/backup/installActions';
import {
  createOtherSchoolInstall,
  createSchoolInstall,
  launchInstall,
} from '../../../test/helpers/backup/testInstall';
import {createTestStudent} from '../../../test/helpers/factories';
import {topUpBalance} from '../balanceService';
import {regenerateCardKey, replaceLostCard} from '../cardService';
import {updateSchoolProfile} from '../schoolService';
import {InsufficientSpaceError} from './errors';
import {discardRestorePlan, pickAndPlanRestore, planRestore} from './planRestore';

let install;
let backup;

beforeEach(async () => {
  install = await createSchoolInstall();
  backup = await exportBackup(install);
});

const createPlan = (path = backup.path) => planRestore(install.platform, install.store, path);
const getComparison = async path => (await createPlan(path)).comparison;

describe('comparison', () => {
  it('finds no loss when nothing has changed', async () => {
    expect(await getComparison()).toMatchObject({
      isSameSchool: true,
      removedSaleCount: 0,
      removedTopUpCount: 0,
      isCardKeyReplaced: false,
      invalidatedCardCount: 0,
      revivedCardCount: 0,
    });
  });

  it('summarizes both sides', async () => {
    await createTestStudent(install.context, {balance: 5_000});

    expect(await createPlan()).toMatchObject({
      summary: {saleCount: 2, studentCount: 1, productCount: 2, totalBalance: 16_000},
      comparison: {current: {studentCount: 2, totalBalance: 21_000}},
    });
  });

  it('counts the sales and top-ups made after the backup', async () => {
    await recordSale(install);
    await recordSale(install);
    await topUpBalance(install.context, {studentId: 1, amount: 5_000, note: null});

    expect(await getComparison()).toMatchObject({removedSaleCount: 2, removedTopUpCount: 1});
  });

  it('counts a removed sale although the backup holds more sales', async () => {
    await recordSale(install);
    await recordSale(install);
    const largerBackup = await exportBackup(install);
    await restoreArchive(install, backup.path);
    await recordSale(install);

    expect(await getComparison(largerBackup.path)).toMatchObject({removedSaleCount: 1});
  });

  it('recognizes the school after it was renamed', async () => {
    await updateSchoolProfile(install.context, {name: 'Al-Hikmah 2', logo: null});

    expect(await getComparison()).toMatchObject({isSameSchool: true});
  });

  it("counts everything as removed for another school's backup", async () => {
    const {path} = await exportBackup(await createOtherSchoolInstall());

    expect(await getComparison(path)).toMatchObject({isSameSchool: false, removedSaleCount: 2});
  });

  it('reports the card of a student added since', async () => {
    await createTestStudent(install.context);

    expect(await getComparison()).toMatchObject({invalidatedCardCount: 1, revivedCardCount: 0});
  });

  it('reports a replaced card that works again', async () => {
    await replaceLostCard(install.context, 1);

    expect(await getComparison()).toMatchObject({invalidatedCardCount: 1, revivedCardCount: 1});
  });

  it('reports a regenerated card key', async () => {
    await regenerateCardKey(install.context);

    expect(await getComparison()).toMatchObject({isCardKeyReplaced: true});
  });

  it('is absent on a fresh install', async () => {
    install = await launchInstall();

    expect(await getComparison()).toBeNull();
  });
});

describe('picking', () => {
  const pickAndPlan = pickFile =>
    pickAndPlanRestore({...install.platform, pickers: {pickFile}}, install.store);

  it('accepts a renamed backup by its content, and deletes the copy', async () => {
    const directory = `${install.platform.files.cacheDirectory}/picked`;
    mkdirSync(directory);
    copyFileSync(backup.path, `${directory}/backup (1).bin`);

    const plan = await pickAndPlan(async () => `${directory}/backup (1).bin`);

    expect(plan.summary.schoolName).toBe('Pondok Pesantren Al-Hikmah');
    expect(existsSync(directory)).toBe(false);
  });

  it('resolves to null when the picker is closed', async () => {
    expect(await pickAndPlan(async () => null)).toBeNull();
  });

  it('does not open the picker on a full disk', async () => {
    install.platform.files.getFreeByteCount = async () => 0;
    const pickFile = jest.fn();

    await expect(pickAndPlan(pickFile)).rejects.toThrow(InsufficientSpaceError);
    expect(pickFile).not.toHaveBeenCalled();
  });
});

it('deletes the staged files of a discarded plan', async () => {
  await discardRestorePlan(install.platform.files, await createPlan());

  expect(listStorageDirectories(install)).toEqual(['data-1']);
});
