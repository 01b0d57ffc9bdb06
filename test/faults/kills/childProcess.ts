/**
 * Entry point of the process that the kill tests spawn. It runs one task on a device, and sends
 * itself SIGKILL in place of its Nth change to the file system. Only those calls alter what a kill
 * leaves behind, and counting them makes each kill repeatable, which a timer would not.
 */
import fs from 'node:fs';
import {createRandom} from '../../../dev/demo/random';
import {DEMO_PASSWORD} from '../../../dev/demoPassword';
import {applyRestore} from '../../../src/services/backup/applyRestore';
import {planRestore, planUndo} from '../../../src/services/backup/planRestore';
import {createPasswordGuard} from '../../../src/services/passwordService';
import {listProducts} from '../../../src/services/productService';
import type {ServiceContext} from '../../../src/services/serviceContext';
import {createDataStore} from '../../../src/services/storage/dataStore';
import {openDeviceDb} from '../../../src/services/storage/deviceDb';
import {listStudents} from '../../../src/services/studentService';
import {createDevice, getReadyContext} from '../../helpers/device';
import {createTestSale} from '../../helpers/factories';
import type {ChildMessage, ChildRequest} from './runChild';

const STANDARD_OUTPUT = 1;
/** SQLite's default of 1,000 pages would leave checkpoints almost without kills. */
const CHECKPOINT_PAGE_COUNT = 60;

const {rootDirectory, task, killIndex}: ChildRequest = JSON.parse(process.argv[2] ?? '');
const {writeSync} = fs;
let callCount = 0;

/** Synchronous, so that no message is still buffered at the kill. */
function sendMessage(message: ChildMessage): void {
  writeSync(STANDARD_OUTPUT, `${JSON.stringify(message)}\n`);
}

function addKillPoints<Target extends object>(target: Target, names: (keyof Target & string)[]) {
  for (const name of names) {
    const original = target[name] as (...parameters: unknown[]) => unknown;
    const intercepted = (...parameters: unknown[]) => {
      const paths = parameters.filter(parameter => typeof parameter === 'string');
      sendMessage({call: [name, ...paths].join(' ')});
      if (callCount++ === killIndex) {
        process.kill(process.pid, 'SIGKILL');
      }
      return original(...parameters);
    };
    Object.assign(target, {[name]: intercepted});
  }
}

async function sellUntilKilled(context: ServiceContext, seed: number): Promise<never> {
  const random = createRandom(seed);
  await context.db.run(`PRAGMA wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`);
  const products = await listProducts(context.db);
  const students = await listStudents(context.db);
  for (;;) {
    const items = products
      .slice(0, random.getInteger(1, products.length))
      .map(product => ({product, qty: random.getInteger(1, 3)}));
    const student = random.pickItem([undefined, ...students]);
    sendMessage({acknowledgedSale: await createTestSale(context, {items, student})});
  }
}

async function runTask(): Promise<void> {
  const platform = createDevice(rootDirectory);
  // node-sqlite3-wasm changes files through these functions.
  addKillPoints(fs, ['writeSync', 'fsyncSync', 'ftruncateSync', 'unlinkSync']);
  addKillPoints(platform.files, ['createDirectory', 'copyFile', 'movePath', 'deletePath']);
  addKillPoints(platform.zip, ['extractArchive']);

  const store = createDataStore(platform);
  await store.open();
  if (task.type === 'sell') {
    return sellUntilKilled(getReadyContext(store), task.seed);
  }
  const passwordGuard = createPasswordGuard({...platform, deviceDb: await openDeviceDb(platform)});
  const plan = await (task.type === 'restore'
    ? planRestore(platform, store, task.archivePath)
    : planUndo(platform, store));
  const passwords = {currentPassword: DEMO_PASSWORD, sourcePassword: DEMO_PASSWORD};
  await applyRestore({platform, store, passwordGuard}, plan, passwords);
}

void runTask();
