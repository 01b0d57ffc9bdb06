import {cpSync} from 'node:fs';
import {join} from 'node:path';
import {openDb} from '../../src/database/db';
import {applyMigrations} from '../../src/database/migrate';
import {CANTEEN_MIGRATIONS} from '../../src/database/migrations';
import type {ServiceContext} from '../../src/services/serviceContext';
import {closePdfBrowser} from '../platform/nodePdf';
import {createDevice, createTemporaryDirectory, deleteDevice, type TestServices} from './device';

export type TestContext = TestServices & ServiceContext;

const servicesInUse: TestServices[] = [];

afterEach(() => servicesInUse.splice(0).forEach(deleteDevice));

afterAll(closePdfBrowser);

/** Returns the stand-ins of a device with no data. Its files are deleted after the test. */
export function createTestServices(): TestServices {
  const services = createDevice(createTemporaryDirectory());
  servicesInUse.push(services);
  return services;
}

/** Copies the files as they are now, WAL included, as a killed process leaves them. */
export function copyDevice({rootDirectory}: TestServices): TestServices {
  const copy = createTestServices();
  cpSync(rootDirectory, copy.rootDirectory, {recursive: true});
  return copy;
}

/** Returns a context on a migrated database with no school. Its files are deleted after the test. */
export async function createTestContext(): Promise<TestContext> {
  const services = createTestServices();
  const dataDirectory = join(services.files.documentsDirectory, 'sangu', 'data-1');
  await services.files.createDirectory(dataDirectory);
  const db = await openDb(services.sqlite, join(dataDirectory, 'canteen.db'));
  await applyMigrations(db, CANTEEN_MIGRATIONS);
  return {...services, db, dataDirectory};
}
