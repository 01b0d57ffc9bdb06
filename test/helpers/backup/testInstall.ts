import {readdirSync, readFileSync} from 'node:fs';
import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../../dev/demoPassword';
import {applyRestore, type RestoreDependencies} from '../../../src/services/backup/applyRestore';
import {createBackup, type Backup} from '../../../src/services/backup/createBackup';
import {recordBackupExport} from '../../../src/services/backup/exportBackup';
import {planRestore, planUndo} from '../../../src/services/backup/planRestore';
import {createPasswordGuard} from '../../../src/services/passwordService';
import {getProduct} from '../../../src/services/productService';
import type {ServiceContext} from '../../../src/services/serviceContext';
import {createDataStore} from '../../../src/services/storage/dataStore';
import {openDeviceDb} from '../../../src/services/storage/deviceDb';
import {getRootDirectory} from '../../../src/services/storage/storageLayout';
import {copyDevice, createTestServices} from '../createTestContext';
import {getReadyContext, type TestServices} from '../device';
import {createTestSale} from '../factories';
import {readAllTables} from '../readAllTables';
import {seedSmallSchool} from './seedSmallSchool';

export const PASSWORDS = {currentPassword: DEMO_PASSWORD, sourcePassword: DEMO_PASSWORD};

/** The app on one device, without its screens. */
export interface TestInstall extends RestoreDependencies {
  platform: TestServices;
  /** The current context. Throws unless the store is ready. */
  readonly context: ServiceContext;
}

export async function launchInstall(platform = createTestServices()): Promise<TestInstall> {
  const store = createDataStore(platform);
  await store.open();
  const passwordGuard = createPasswordGuard({...platform, deviceDb: await openDeviceDb(platform)});
  return {
    platform,
    store,
    passwordGuard,
    get context() {
      return getReadyContext(store);
    },
  };
}

export async function createSchoolInstall(): Promise<TestInstall> {
  const install = await launchInstall();
  await install.store.initialize(seedSmallSchool);
  return install;
}

export async function createOtherSchoolInstall(): Promise<TestInstall> {
  const install = await launchInstall();
  install.platform.clock.setTime('2026-07-01T08:00:00+07:00');
  await install.store.initialize(context =>
    seedSmallSchool(context, {name: 'Pondok Darussalam', password: OTHER_PASSWORD}),
  );
  return install;
}

export function restartInstall({platform}: TestInstall): Promise<TestInstall> {
  return launchInstall(copyDevice(platform));
}

/** Sells one Teh Botol for cash, a minute after the previous action. */
export async function recordSale({context, platform}: TestInstall): Promise<void> {
  platform.clock.advanceTime(60_000);
  await createTestSale(context, {items: [{product: await getProduct(context.db, 1)}]});
}

export async function exportBackup({platform, context}: TestInstall): Promise<Backup> {
  const backup = await createBackup(platform, context);
  await recordBackupExport(context.db, backup);
  return backup;
}

export async function restoreArchive(install: TestInstall, path: string, passwords = PASSWORDS) {
  const plan = await planRestore(install.platform, install.store, path);
  await applyRestore(install, plan, passwords);
}

export async function undoRestore(install: TestInstall, passwords = PASSWORDS) {
  await applyRestore(install, await planUndo(install.platform, install.store), passwords);
}

/** Returns every row of every table, and the bytes of every image. */
export async function dumpData({db, dataDirectory}: Pick<ServiceContext, 'db' | 'dataDirectory'>) {
  const dump: Record<string, unknown> = await readAllTables(db);
  for (const name of readdirSync(`${dataDirectory}/images`)) {
    dump[name] = readFileSync(`${dataDirectory}/images/${name}`, 'base64');
  }
  return dump;
}

/** Lists the data and staging directories. */
export function listStorageDirectories({platform}: TestInstall): string[] {
  return readdirSync(getRootDirectory(platform.files)).filter(name => !name.startsWith('device'));
}
