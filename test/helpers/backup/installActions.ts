import {DEMO_PASSWORD} from '../../../dev/demoPassword';
import {applyRestore} from '../../../src/services/backup/applyRestore';
import {createBackup, type Backup} from '../../../src/services/backup/createBackup';
import {recordBackupExport} from '../../../src/services/backup/exportBackup';
import {planRestore, planUndo} from '../../../src/services/backup/planRestore';
import {getProduct} from '../../../src/services/productService';
import {createTestSale} from '../factories';
import type {TestInstall} from './testInstall';

export const PASSWORDS = {currentPassword: DEMO_PASSWORD, sourcePassword: DEMO_PASSWORD};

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
