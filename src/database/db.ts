import {Mutex} from 'async-mutex';
import type {Sqlite, SqliteConnection, SqlRow, SqlValue} from '../platform/types';
import {convertToStorageError} from '../utils/convertToStorageError';

/** A database or an open transaction. `Row` is the caller's description of the selected columns. */
export interface Queryable {
  run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  get<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row | undefined>;
  all<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Db extends Queryable {
  /** `callback` must query through `tx` only: a query on the `Db` itself would deadlock. */
  transaction<Result>(callback: (tx: Queryable) => Promise<Result>): Promise<Result>;
  /** Waits for queued queries, then closes the connection. */
  close(): Promise<void>;
}

type Execute = (sql: string, parameters?: readonly SqlValue[]) => Promise<SqlRow[]>;

const CONNECTION_PRAGMAS = [
  // Set before WAL, so that SQLite keeps the WAL index in memory instead of a shared-memory file.
  'PRAGMA locking_mode = EXCLUSIVE',
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
  // Android 12 and earlier give SQLite no writable temporary directory.
  'PRAGMA temp_store = MEMORY',
];

function createQueryable(execute: Execute): Queryable {
  return {
    async run(sql, parameters) {
      await execute(sql, parameters);
    },
    async get<Row>(sql: string, parameters?: readonly SqlValue[]) {
      return (await execute(sql, parameters))[0] as Row | undefined;
    },
    async all<Row>(sql: string, parameters?: readonly SqlValue[]) {
      return (await execute(sql, parameters)) as Row[];
    },
  };
}

export function createDb(connection: SqliteConnection): Db {
  // One mutex covers every query, so that no read or write joins another caller's transaction.
  const mutex = new Mutex();
  let needsRecovery = false;

  const execute: Execute = async (sql, parameters = []) => {
    try {
      return await connection.execute(sql, parameters);
    } catch (error) {
      const storageError = convertToStorageError(error);
      needsRecovery ||= storageError.details.failure === 'io';
      throw storageError;
    }
  };
  const tx = createQueryable(execute);

  /**
   * Discards what an I/O error can leave of a write that was reported as failed: an open
   * transaction, or a commit record in the WAL, which the next launch would replay.
   */
  async function recoverConnection(): Promise<void> {
    // SAVEPOINT opens a transaction if there is none, so ROLLBACK fails only for a real error.
    await execute('SAVEPOINT recovery');
    await execute('ROLLBACK');
    needsRecovery = false;
    // Reading must work while storage refuses writes. A failure sets needsRecovery again.
    await execute('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
  }

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (needsRecovery) {
        await recoverConnection();
      }
      try {
        return await operation();
      } catch (error) {
        if (needsRecovery) {
          await recoverConnection().catch(() => undefined);
        }
        throw error;
      }
    });
  }

  async function runTransaction<Result>(
    callback: (tx: Queryable) => Promise<Result>,
  ): Promise<Result> {
    try {
      await execute('BEGIN IMMEDIATE');
      const result = await callback(tx);
      await execute('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself after some errors; ROLLBACK then fails and would hide `error`.
      await execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    ...createQueryable((sql, parameters) => runExclusive(() => execute(sql, parameters))),
    transaction: callback => runExclusive(() => runTransaction(callback)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

/** Opens the database at `path`, creating the file when it is missing. Does not migrate. */
export async function openDb(sqlite: Sqlite, path: string): Promise<Db> {
  const connection = await sqlite.openConnection(path).catch((error: unknown) => {
    throw convertToStorageError(error);
  });
  const db = createDb(connection);
  try {
    for (const pragma of CONNECTION_PRAGMAS) {
      await db.run(pragma);
    }
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}

/** For statements that always yield one row, such as an aggregate or `INSERT ... RETURNING`. */
export async function getRequiredRow<Row>(
  db: Queryable,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row> {
  const row = await db.get<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Expected one row but received none from: ${sql}`);
  }
  return row;
}
