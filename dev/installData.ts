import type {Platform} from '../src/platform/types';
import type {ServiceContext} from '../src/services/serviceContext';
import {createDataStore} from '../src/services/storage/dataStore';

type StoragePlatform = Pick<Platform, 'sqlite' | 'files' | 'crypto' | 'clock'>;

/** Creates the first data directory of an install, as the setup wizard does, and closes it. */
export async function createInstallData(
  platform: StoragePlatform,
  populate: (context: ServiceContext) => Promise<unknown>,
): Promise<void> {
  const store = createDataStore(platform);
  await store.open();
  await store.initialize(async context => void (await populate(context)));
  await store.close();
}

/** Runs `callback` on the active data directory of an install that no app has open. */
export async function withInstallData<Result>(
  platform: StoragePlatform,
  callback: (context: ServiceContext) => Promise<Result>,
): Promise<Result> {
  const store = createDataStore(platform);
  await store.open();
  const state = store.getState();
  if (state.status !== 'ready') {
    throw new Error(`Expected data status "ready" but it is "${state.status}"`, {cause: state});
  }
  try {
    return await callback(state.context);
  } finally {
    await store.close();
  }
}
