import {getRequiredRow, openDb, type Db} from '../../database/db';
import {applyMigrations} from '../../database/migrate';
import {DEVICE_MIGRATIONS} from '../../database/migrations/deviceMigrations';
import {StorageError} from '../../models/errors';
import type {Platform, Sqlite} from '../../platform/types';
import {getRootDirectory} from './storageLayout';

async function openAndMigrate(sqlite: Sqlite, path: string): Promise<Db> {
  const db = await openDb(sqlite, path);
  try {
    const check = await getRequiredRow<{quick_check: string}>(db, 'PRAGMA quick_check(1)');
    if (check.quick_check !== 'ok') {
      throw new StorageError('corrupt', check.quick_check);
    }
    await applyMigrations(db, DEVICE_MIGRATIONS);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

/** A corrupt device.db is recreated: it holds only preferences and the failed attempt count. */
export async function openDeviceDb({
  sqlite,
  files,
}: Pick<Platform, 'sqlite' | 'files'>): Promise<Db> {
  const rootDirectory = getRootDirectory(files);
  const path = `${rootDirectory}/device.db`;
  await files.createDirectory(rootDirectory);
  try {
    return await openAndMigrate(sqlite, path);
  } catch (error) {
    if (!(error instanceof StorageError && error.details.failure === 'corrupt')) {
      throw error;
    }
    await files.deletePath(`${path}-wal`);
    await files.deletePath(path);
    return openAndMigrate(sqlite, path);
  }
}
