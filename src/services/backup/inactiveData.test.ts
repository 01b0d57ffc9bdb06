import {writeFileSync} from 'node:fs';
import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../../dev/demoPassword';
import {dumpData, listStorageDirectories} from '../../../test/helpers/backup/inspectInstall';
import {
  exportBackup,
  recordSale,
  restoreArchive,
  undoRestore,
} from '../../../test/helpers/backup/installActions';
import {createSchoolInstall} from '../../../test/helpers/backup/testInstall';
import {changePassword, getPasswordCredentials} from '../passwordService';
import {getDatabasePath, getRootDirectory} from '../storage/storageLayout';
import {findPreviousData} from './inactiveData';
import {discardRestorePlan, planRestore, planUndo} from './planRestore';

let install;
let backup;
let originalData;

// data-1 holds one sale that no backup has, and data-2 is the restored backup.
beforeEach(async () => {
  install = await createSchoolInstall();
  backup = await exportBackup(install);
  await recordSale(install);
  originalData = await dumpData(install.context);
  await restoreArchive(install, backup.path);
});

function corruptDirectory(name) {
  const directory = `${getRootDirectory(install.platform.files)}/${name}`;
  writeFileSync(getDatabasePath(directory), 'x'.repeat(4096));
}

describe('undo', () => {
  it('returns to exactly the previous data', async () => {
    await undoRestore(install);

    expect(await dumpData(install.context)).toEqual(originalData);
  });

  it('can itself be undone', async () => {
    await recordSale(install);
    const restoredData = await dumpData(install.context);
    await undoRestore(install);

    await undoRestore(install);

    expect(await dumpData(install.context)).toEqual(restoredData);
  });

  it('counts the sales made since the restore as removed', async () => {
    await recordSale(install);

    const {comparison} = await planUndo(install.platform, install.store);

    expect(comparison.removedSaleCount).toBe(1);
  });

  it('does not revive a password that was changed since', async () => {
    await changePassword(install.context, install.passwordGuard, {
      currentPassword: DEMO_PASSWORD,
      password: OTHER_PASSWORD,
    });
    const credentials = await getPasswordCredentials(install.context.db);

    await undoRestore(install, {currentPassword: OTHER_PASSWORD, sourcePassword: ''});

    expect(await getPasswordCredentials(install.context.db)).toEqual(credentials);
  });

  it('recovers when the active database does not open', async () => {
    await install.store.close();
    corruptDirectory('data-2');
    await install.store.open();

    await undoRestore(install);

    expect(await dumpData(install.context)).toEqual(originalData);
  });

  it('keeps the previous data when its plan is discarded', async () => {
    const plan = await planUndo(install.platform, install.store);

    await discardRestorePlan(install.platform.files, plan);

    expect(await findPreviousData(install.platform)).toMatchObject({summary: {saleCount: 3}});
  });

  it('is not offered before any restore', async () => {
    expect(await findPreviousData((await createSchoolInstall()).platform)).toBeNull();
  });

  it('is not offered when the previous data does not open', async () => {
    corruptDirectory('data-1');

    expect(await findPreviousData(install.platform)).toBeNull();
  });
});

describe('second restore', () => {
  it('names the sales that no backup holds before deleting them', async () => {
    const {obsoleteData} = await planRestore(install.platform, install.store, backup.path);

    expect(obsoleteData).toMatchObject([{unsavedChanges: {hasChanges: true, saleCount: 1}}]);
    expect(listStorageDirectories(install)).toContain('data-1');
  });

  it('keeps only the previous directory once confirmed', async () => {
    await restoreArchive(install, backup.path);

    expect(listStorageDirectories(install)).toEqual(['data-2', 'data-3']);
  });

  it('keeps an older directory whose contents it cannot name', async () => {
    corruptDirectory('data-1');

    await restoreArchive(install, backup.path);

    expect(listStorageDirectories(install)).toEqual(['data-1', 'data-2', 'data-3']);
  });
});
