import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {openDb} from '../../src/database/db';
import {applyMigrations} from '../../src/database/migrate';
import {CANTEEN_MIGRATIONS} from '../../src/database/migrations';
import type {ServiceContext} from '../../src/services/serviceContext';
import {closePdfBrowser} from '../platform/nodePdf';
import {createNodeServices, type NodeServices} from '../platform/nodeServices';
import {createTestClock, type TestClock} from '../platform/testClock';

export interface TestServices extends NodeServices {
  rootDirectory: string;
  clock: TestClock;
}

export type TestContext = TestServices & ServiceContext;

const servicesInUse: TestServices[] = [];

afterEach(() => {
  for (const {sqlite, rootDirectory} of servicesInUse.splice(0)) {
    sqlite.closeConnections();
    rmSync(rootDirectory, {recursive: true, force: true, maxRetries: 3});
  }
});

afterAll(closePdfBrowser);

/** Returns the stand-ins of a device with no data. Its files are deleted after the test. */
export function createTestServices(): TestServices {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'sangu-test-'));
  const services = {...createNodeServices(rootDirectory), rootDirectory, clock: createTestClock()};
  servicesInUse.push(services);
  return services;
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
