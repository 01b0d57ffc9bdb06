import {openDb, type Db} from '../../database/db';
import {applyMigrations, getSchemaVersion} from '../../database/migrate';
import {CANTEEN_MIGRATIONS, SCHEMA_VERSION} from '../../database/migrations';
import type {Platform, Sqlite} from '../../platform/types';
import {UnusableDatabaseError} from './errors';
import {getDatabasePath} from './storageLayout';

/** Opens and migrates the database of an existing data directory. Never creates one. */
export async function openDataDirectory(
  {sqlite, files}: Pick<Platform, 'sqlite' | 'files'>,
  directory: string,
): Promise<Db> {
  const databasePath = getDatabasePath(directory);
  if (!(await files.pathExists(databasePath))) {
    throw new UnusableDatabaseError('missing');
  }
  const db = await openDb(sqlite, databasePath);
  try {
    const schemaVersion = await getSchemaVersion(db);
    if (schemaVersion <= 0) {
      throw new UnusableDatabaseError('uninitialized');
    }
    if (schemaVersion > SCHEMA_VERSION) {
      throw new UnusableDatabaseError('newerVersion');
    }
    await applyMigrations(db, CANTEEN_MIGRATIONS);
    if (!(await db.get('SELECT id FROM School'))) {
      throw new UnusableDatabaseError('noSchool');
    }
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

/**
 * Runs `callback` on a connection of its own. On success the file is complete without its WAL and
 * flushed to disk, so it can be hashed or renamed: no other library in the app calls fsync.
 */
export async function withDatabase<Result>(
  sqlite: Sqlite,
  databasePath: string,
  callback: (db: Db) => Promise<Result>,
): Promise<Result> {
  const db = await openDb(sqlite, databasePath);
  try {
    const result = await callback(db);
    await db.run('PRAGMA wal_checkpoint(TRUNCATE)');
    return result;
  } finally {
    await db.close();
  }
}
