import {existsSync, mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {listStorageDirectories} from '../../../test/helpers/backup/inspectInstall';
import {seedSmallSchool} from '../../../test/helpers/backup/seedSmallSchool';
import {
  createSchoolInstall,
  launchInstall,
  restartInstall,
} from '../../../test/helpers/backup/testInstall';
import {copyDevice, createTestServices} from '../../../test/helpers/createTestContext';
import {interceptOperations} from '../../../test/helpers/interceptOperations';
import {getSchool} from '../schoolService';
import {getDatabasePath, getRootDirectory} from './storageLayout';

describe('first install', () => {
  it('is empty before the wizard', async () => {
    const {store} = await launchInstall();

    expect(store.getState()).toEqual({status: 'empty'});
  });

  it('keeps the school across a restart', async () => {
    const {context} = await restartInstall(await createSchoolInstall());

    expect(await getSchool(context.db)).toMatchObject({name: 'Pondok Pesantren Al-Hikmah'});
  });

  it('notifies subscribers of the new context', async () => {
    const {store} = await launchInstall();
    const statuses = [];
    store.subscribe(() => statuses.push(store.getState().status));

    await store.initialize(seedSmallSchool);

    expect(statuses).toEqual(['ready']);
  });

  it('leaves nothing behind when populating fails', async () => {
    const install = await launchInstall();

    const initialization = install.store.initialize(() => Promise.reject(new Error('Injected')));

    await expect(initialization).rejects.toThrow('Injected');
    expect(listStorageDirectories(install)).toEqual([]);
  });

  it('never replaces an existing school when submitted twice', async () => {
    const install = await launchInstall();

    await Promise.allSettled([1, 2].map(() => install.store.initialize(seedSmallSchool)));

    expect(listStorageDirectories(install)).toEqual(['data-1']);
  });
});

describe('unusable active directory', () => {
  it.each([
    ['PRAGMA user_version = 0', 'uninitialized'],
    ['PRAGMA user_version = 99', 'newerVersion'],
    ['DELETE FROM School', 'noSchool'],
  ])('is an error after %s', async (sql, reason) => {
    const install = await createSchoolInstall();
    await install.context.db.run(sql);

    const {store} = await restartInstall(install);

    expect(store.getState()).toMatchObject({status: 'error', error: {details: {reason}}});
  });

  it.each([
    ['missing', path => rmSync(path), {reason: 'missing'}],
    ['zero bytes long', path => writeFileSync(path, ''), {reason: 'uninitialized'}],
    ['not a database', path => writeFileSync(path, 'x'.repeat(4096)), {failure: 'corrupt'}],
  ])('is an error when the file is %s', async (_name, damageFile, details) => {
    const {store, context} = await createSchoolInstall();
    await store.close();
    damageFile(getDatabasePath(context.dataDirectory));

    await store.open();

    expect(store.getState()).toMatchObject({status: 'error', error: {details}});
  });

  it('opens on a retry after a transient failure', async () => {
    const {store, platform} = await createSchoolInstall();
    await store.close();
    jest.spyOn(platform.sqlite, 'openConnection').mockRejectedValueOnce(new Error('I/O error'));
    await store.open();
    expect(store.getState().status).toBe('error');

    await store.open();

    expect(store.getState().status).toBe('ready');
  });
});

describe('start-up', () => {
  it('orders data directories by number and not as text', async () => {
    const install = await createSchoolInstall();
    const {files} = install.platform;
    const {dataDirectory} = install.context;
    await install.store.close();
    await files.movePath(dataDirectory, `${getRootDirectory(files)}/data-10`);
    await files.createDirectory(`${getRootDirectory(files)}/data-9`);

    await install.store.open();

    expect(install.context.dataDirectory).toMatch(/data-10$/);
  });

  it('deletes staging directories', async () => {
    const platform = createTestServices();
    const stagingDirectory = `${getRootDirectory(platform.files)}/staging-1`;
    mkdirSync(stagingDirectory, {recursive: true});

    await launchInstall(platform);

    expect(existsSync(stagingDirectory)).toBe(false);
  });

  it('excludes the storage root from cloud backup', async () => {
    const platform = createTestServices();
    const exclude = jest.spyOn(platform.files, 'excludeFromCloudBackup');

    await launchInstall(platform);

    expect(exclude).toHaveBeenCalledWith(getRootDirectory(platform.files));
  });

  it('opens the data although the clean-up fails', async () => {
    const platform = copyDevice((await createSchoolInstall()).platform);
    mkdirSync(`${getRootDirectory(platform.files)}/staging-1`);
    jest.spyOn(platform.files, 'deletePath').mockRejectedValue(new Error('Injected'));

    const {store} = await launchInstall(platform);

    expect(store.getState().status).toBe('ready');
  });

  it('reads no history table and runs no integrity check', async () => {
    const operations = [];
    const device = copyDevice((await createSchoolInstall()).platform);

    await launchInstall(interceptOperations(device, operation => operations.push(operation)));

    expect(operations.join('\n')).not.toMatch(/Sale|BalanceEntry|StockMovement|integrity_check/);
  });
});
