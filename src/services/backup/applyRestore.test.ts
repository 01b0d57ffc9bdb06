import {existsSync, writeFileSync} from 'node:fs';
import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../../dev/demoPassword';
import {dumpData, listStorageDirectories} from '../../../test/helpers/backup/inspectInstall';
import {
  exportBackup,
  PASSWORDS,
  recordSale,
  restoreArchive,
} from '../../../test/helpers/backup/installActions';
import {
  createOtherSchoolInstall,
  createSchoolInstall,
  launchInstall,
} from '../../../test/helpers/backup/testInstall';
import {createTestCard, createTestStudent} from '../../../test/helpers/factories';
import {LockedOutError, UnknownCardError, WrongPasswordError} from '../../models/errors';
import {topUpBalance} from '../balanceService';
import {resolveCard} from '../cardService';
import {changePassword, getPasswordCredentials} from '../passwordService';
import {getSchool} from '../schoolService';
import {getDatabasePath} from '../storage/storageLayout';
import {getStudent} from '../studentService';
import {applyRestore} from './applyRestore';
import {getUnsavedChanges} from './backupStatus';
import {createBackup} from './createBackup';
import {WrongSourcePasswordError} from './errors';
import {planRestore} from './planRestore';

let install;
let backup;
let backedUpData;

beforeEach(async () => {
  install = await createSchoolInstall();
  backup = await exportBackup(install);
  backedUpData = await dumpData(install.context);
  await recordSale(install);
});

describe('on the same device', () => {
  it('preserves every row and image, and removes the later sale', async () => {
    await restoreArchive(install, backup.path);

    expect(await dumpData(install.context)).toEqual(backedUpData);
  });

  it("sets lastBackupAt to the backup's time", async () => {
    const laterBackup = await createBackup(install.platform, install.context);

    await restoreArchive(install, laterBackup.path);

    expect(await getUnsavedChanges(install.context.db)).toMatchObject({
      lastBackupAt: '2027-01-10T09:42:07+07:00',
      hasChanges: false,
    });
  });

  it('refuses the card of a student whose id was reused', async () => {
    const formerStudent = await createTestStudent(install.context, {studentNo: 'A1'});
    const card = await createTestCard(install.context, formerStudent);
    await restoreArchive(install, backup.path);

    const newStudent = await createTestStudent(install.context, {studentNo: 'B2'});

    expect(newStudent.id).toBe(formerStudent.id);
    await expect(resolveCard(install.context, card)).rejects.toThrow(UnknownCardError);
  });

  it('keeps selling after a failed swap, and succeeds on a retry', async () => {
    const plan = await planRestore(install.platform, install.store, backup.path);
    jest.spyOn(install.platform.files, 'movePath').mockRejectedValueOnce(new Error('Injected'));
    await expect(applyRestore(install, plan, PASSWORDS)).rejects.toThrow('Injected');
    await recordSale(install);

    await applyRestore(install, plan, PASSWORDS);

    expect(await dumpData(install.context)).toEqual(backedUpData);
  });

  it('swaps once when submitted twice', async () => {
    const plan = await planRestore(install.platform, install.store, backup.path);

    await Promise.allSettled([1, 2].map(() => applyRestore(install, plan, PASSWORDS)));

    expect(listStorageDirectories(install)).toEqual(['data-1', 'data-2']);
  });

  it('recovers from a database that does not open', async () => {
    const {dataDirectory} = install.context;
    await install.store.close();
    writeFileSync(getDatabasePath(dataDirectory), 'x'.repeat(4096));
    await install.store.open();

    await restoreArchive(install, backup.path, {...PASSWORDS, currentPassword: ''});

    expect(await dumpData(install.context)).toEqual(backedUpData);
  });
});

describe('on a new device', () => {
  it('includes a top-up that was still in the WAL', async () => {
    await topUpBalance(install.context, {studentId: 1, amount: 50_000, note: null});
    const newInstall = await launchInstall();

    await restoreArchive(newInstall, (await exportBackup(install)).path);

    expect((await getStudent(newInstall.context.db, 1)).balance).toBe(66_000);
  });

  it('accepts an old card', async () => {
    const card = await createTestCard(install.context, await getStudent(install.context.db, 1));
    const newInstall = await launchInstall();

    await restoreArchive(newInstall, backup.path);

    expect(await resolveCard(newInstall.context, card)).toMatchObject({name: 'Ahmad Fauzi'});
  });

  it('finds the logo under the new documents directory', async () => {
    const newInstall = await launchInstall();

    await restoreArchive(newInstall, backup.path);

    const {db, dataDirectory} = newInstall.context;
    expect(existsSync(`${dataDirectory}/${(await getSchool(db)).logoPath}`)).toBe(true);
  });

  it("requires the backup's password", async () => {
    const passwords = {...PASSWORDS, sourcePassword: OTHER_PASSWORD};

    const restore = restoreArchive(await launchInstall(), backup.path, passwords);

    await expect(restore).rejects.toThrow(WrongSourcePasswordError);
  });
});

describe('passwords', () => {
  it('refuses a wrong current password', async () => {
    const passwords = {...PASSWORDS, currentPassword: OTHER_PASSWORD};

    await expect(restoreArchive(install, backup.path, passwords)).rejects.toThrow(
      WrongPasswordError,
    );
    expect(install.context.dataDirectory).toMatch(/data-1$/);
  });

  it("keeps the current password after restoring the school's own backup", async () => {
    await changePassword(install.context, install.passwordGuard, {
      currentPassword: DEMO_PASSWORD,
      password: OTHER_PASSWORD,
    });
    const credentials = await getPasswordCredentials(install.context.db);

    await restoreArchive(install, backup.path, {
      currentPassword: OTHER_PASSWORD,
      sourcePassword: '',
    });

    expect(await getPasswordCredentials(install.context.db)).toEqual(credentials);
  });

  it("requires the password of another school's backup", async () => {
    const {path} = await exportBackup(await createOtherSchoolInstall());

    await expect(restoreArchive(install, path)).rejects.toThrow(WrongSourcePasswordError);
  });

  it("applies the password of another school's backup", async () => {
    const otherInstall = await createOtherSchoolInstall();
    const {path} = await exportBackup(otherInstall);

    await restoreArchive(install, path, {...PASSWORDS, sourcePassword: OTHER_PASSWORD});

    expect(await dumpData(install.context)).toEqual(await dumpData(otherInstall.context));
  });

  it("locks out wrong current passwords although the backup's password is right", async () => {
    const {path} = await exportBackup(await createOtherSchoolInstall());
    const plan = await planRestore(install.platform, install.store, path);
    const passwords = {currentPassword: OTHER_PASSWORD, sourcePassword: OTHER_PASSWORD};

    const attempts = [1, 2, 3, 4, 5].map(() => applyRestore(install, plan, passwords));

    expect((await Promise.allSettled(attempts))[4].reason).toBeInstanceOf(LockedOutError);
  });
});
