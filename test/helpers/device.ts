/** Uses no Jest global, so that Playwright and child processes can import it. */
import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {withInstallData} from '../../dev/installData';
import type {ServiceContext} from '../../src/services/serviceContext';
import type {DataStore} from '../../src/services/storage/dataStore';
import {createNodeServices, type NodeServices} from '../platform/nodeServices';
import {createTestClock, type TestClock} from '../platform/testClock';
import type {Seed} from './seed';

export interface TestServices extends NodeServices {
  rootDirectory: string;
  clock: TestClock;
}

export function createTemporaryDirectory(): string {
  return mkdtempSync(join(tmpdir(), 'sangu-test-'));
}

export function deleteDirectory(directory: string): void {
  rmSync(directory, {recursive: true, force: true, maxRetries: 3});
}

export function createDevice(rootDirectory: string): TestServices {
  return {...createNodeServices(rootDirectory), rootDirectory, clock: createTestClock()};
}

export function deleteDevice({sqlite, rootDirectory}: TestServices): void {
  sqlite.closeConnections();
  deleteDirectory(rootDirectory);
}

/** Runs `callback` on the device's data, which no app may have open. */
export function withDeviceData<Result>(
  device: TestServices,
  callback: Seed<Result>,
): Promise<Result> {
  return withInstallData(device, context => callback({...context, clock: device.clock}));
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
    deleteDevice(device);
  }
}

export function getReadyContext(store: DataStore): ServiceContext {
  const state = store.getState();
  if (state.status !== 'ready') {
    throw new Error(`Expected status "ready" but received ${JSON.stringify(state)}`);
  }
  return state.context;
}
