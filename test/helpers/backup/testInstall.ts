import {OTHER_PASSWORD} from '../../../dev/demoPassword';
import type {RestoreDependencies} from '../../../src/services/backup/applyRestore';
import {createPasswordGuard} from '../../../src/services/passwordService';
import type {ServiceContext} from '../../../src/services/serviceContext';
import {createDataStore} from '../../../src/services/storage/dataStore';
import {openDeviceDb} from '../../../src/services/storage/deviceDb';
import {copyDevice, createTestServices} from '../createTestContext';
import {getReadyContext, type TestServices} from '../device';
import {seedSmallSchool} from './seedSmallSchool';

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
