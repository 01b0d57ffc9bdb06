import {getRequiredRow, type Queryable} from '../../database/db';
import {applyMigrations, getSchemaVersion} from '../../database/migrate';
import {CANTEEN_MIGRATIONS} from '../../database/migrations';
import type {Sqlite} from '../../platform/types';
import {withDatabase} from '../storage/dataDirectory';
import {InvalidBackupError} from './errors';
import type {Manifest} from './manifest';

/** Returns the definition of every table, index, trigger and view as comparable text. */
async function describeSchema(db: Queryable): Promise<string> {
  const rows = await db.all<{sql: string}>(
    "SELECT sql FROM sqlite_schema WHERE name NOT GLOB 'sqlite_*' ORDER BY name",
  );
  return rows.map(row => row.sql.replace(/\s+/g, ' ')).join('\n');
}

/** Builds an empty database of `schemaVersion` at `scratchPath` and describes it. */
export function describeExpectedSchema(
  sqlite: Sqlite,
  scratchPath: string,
  schemaVersion: number,
): Promise<string> {
  return withDatabase(sqlite, scratchPath, async db => {
    await applyMigrations(db, CANTEEN_MIGRATIONS.slice(0, schemaVersion));
    return describeSchema(db);
  });
}

async function checkSchema(db: Queryable, manifest: Manifest, expected: string): Promise<void> {
  if ((await describeSchema(db)) !== expected) {
    const finding = `the schema differs from version ${manifest.schemaVersion}`;
    throw new InvalidBackupError('notBackup', finding);
  }
  const schemaVersion = await getSchemaVersion(db);
  if (schemaVersion !== manifest.schemaVersion) {
    const finding = `user_version is ${schemaVersion}, not ${manifest.schemaVersion}`;
    throw new InvalidBackupError('altered', finding);
  }
}

async function checkIntegrity(db: Queryable): Promise<void> {
  const result = await getRequiredRow<{integrity_check: string}>(db, 'PRAGMA integrity_check(1)');
  if (result.integrity_check !== 'ok') {
    throw new InvalidBackupError('altered', `integrity_check: ${result.integrity_check}`);
  }
  const violation = await db.get('SELECT * FROM pragma_foreign_key_check LIMIT 1');
  if (violation) {
    throw new InvalidBackupError('altered', `foreign_key_check: ${JSON.stringify(violation)}`);
  }
}

async function checkSchool(db: Queryable, manifest: Manifest): Promise<void> {
  // A CHECK constraint limits each table to one row.
  const school = await db.get<{lastBackupAt: string | null}>(
    'SELECT lastBackupAt FROM School, ChangeCounter',
  );
  if (!school) {
    throw new InvalidBackupError('incomplete', 'the School or ChangeCounter row is missing');
  }
  // The snapshot records its own time, which brings `createdAt` under `dbSha256`.
  if (school.lastBackupAt !== manifest.createdAt) {
    const finding = `createdAt is ${manifest.createdAt}, not ${school.lastBackupAt}`;
    throw new InvalidBackupError('altered', finding);
  }
}

/** Checks a backup's database before it is migrated. */
export async function validateDatabase(
  db: Queryable,
  manifest: Manifest,
  expectedSchema: string,
): Promise<void> {
  await checkSchema(db, manifest, expectedSchema);
  await checkIntegrity(db);
  await checkSchool(db, manifest);
}
