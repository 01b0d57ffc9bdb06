import {getRequiredRow, type Db, type Queryable} from './db';

/** One statement per element: the native driver ignores everything after the first statement. */
export type Migration = readonly string[];

export async function getSchemaVersion(db: Queryable): Promise<number> {
  const row = await getRequiredRow<{user_version: number}>(db, 'PRAGMA user_version');
  return row.user_version;
}

/** Applies each pending migration in its own transaction. Index N produces schema version N + 1. */
export async function applyMigrations(db: Db, migrations: readonly Migration[]): Promise<void> {
  const currentVersion = await getSchemaVersion(db);
  for (const [index, statements] of migrations.entries()) {
    if (index < currentVersion) {
      continue;
    }
    await db.transaction(async tx => {
      for (const statement of statements) {
        await tx.run(statement);
      }
      await tx.run(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
