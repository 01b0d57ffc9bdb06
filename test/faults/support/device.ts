/** Uses no Jest global, so that the child process of the kill tests can import it. */
import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {ServiceContext} from '../../../src/services/serviceContext';
import type {DataStore} from '../../../src/services/storage/dataStore';
import type {TestServices} from '../../helpers/createTestContext';
import {createNodeServices} from '../../platform/nodeServices';
import {createTestClock} from '../../platform/testClock';

export function createTemporaryDirectory(): string {
  return mkdtempSync(join(tmpdir(), 'sangu-faults-'));
}

export function deleteDirectory(directory: string): void {
  rmSync(directory, {recursive: true, force: true});
}

export function createDevice(rootDirectory: string): TestServices {
  return {...createNodeServices(rootDirectory), rootDirectory, clock: createTestClock()};
}

/** Runs `callback` on a copy of the files as they are now, WAL included, then deletes the copy. */
export async function withDeviceCopy<Result>(
  rootDirectory: string,
  callback: (device: TestServices) => Promise<Result>,
): Promise<Result> {
  const device = createDevice(createTemporaryDirectory());
  try {
    cpSync(rootDirectory, device.rootDirectory, {recursive: true});
    return await callback(device);
  } finally {
    device.sqlite.closeConnections();
    deleteDirectory(device.rootDirectory);
  }
}

export function getReadyContext(store: DataStore): ServiceContext {
  const state = store.getState();
  if (state.status !== 'ready') {
    throw new Error(`Expected status "ready" but received ${JSON.stringify(state)}`);
  }
  return state.context;
}
