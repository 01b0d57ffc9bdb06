import fs from 'node:fs';
import {getRequiredRow, type Db} from '../../../src/database/db';
import type {StorageFailure} from '../../../src/models/errors';
import {IS_LONG_RUN} from '../../helpers/runSize';
import type {WriteContext} from './writeCases';

interface FaultTarget extends WriteContext {
  /** Called before each SQL statement. Throwing from it fails the statement. */
  onStatement: jest.Mock;
}

export interface Fault {
  name: string;
  failure: StorageFailure;
  /** The fault can leave part of the write in the files, so each failure needs a restart too. */
  interruptsCommit?: boolean;
  /** Runs once per test. */
  prepare?(target: FaultTarget): Promise<void>;
  /** Lets `index` steps succeed before the failure. Returns the function that clears the fault. */
  inject(target: FaultTarget, index: number): Promise<() => unknown>;
}

const UNLIMITED_PAGE_COUNT = 2 ** 30;
/** A commit makes two file writes per page. An odd stride fails both kinds. */
const FILE_WRITE_STRIDE = IS_LONG_RUN ? 1 : 7;

function failStatementsByIndex({onStatement}: FaultTarget, isFailing: (index: number) => boolean) {
  onStatement.mockClear().mockImplementation(() => {
    if (isFailing(onStatement.mock.calls.length - 1)) {
      throw new Error('disk I/O error');
    }
  });
  return () => onStatement.mockReset();
}

/** node-sqlite3-wasm reaches the operating system through these two functions. */
function failSystemCalls(name: 'writeSync' | 'fsyncSync', isFailing: (index: number) => boolean) {
  const original = fs[name] as (...parameters: unknown[]) => number;
  const spy = jest.spyOn(fs, name).mockImplementation((...parameters: unknown[]) => {
    if (isFailing(spy.mock.calls.length - 1)) {
      throw new Error(`Injected failure of fs.${name}`);
    }
    return original(...parameters);
  });
  return () => spy.mockRestore();
}

/** Makes every changed row allocate a page, so that even an in-place update needs free space. */
async function allocatePagePerRow(db: Db): Promise<void> {
  const tables = await db.all<{name: string}>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  await db.run('CREATE TABLE Padding (bytes BLOB)');
  for (const {name} of tables) {
    for (const event of ['INSERT', 'UPDATE', 'DELETE']) {
      await db.run(
        `CREATE TEMP TRIGGER Pad${name}${event} AFTER ${event} ON ${name}
         BEGIN INSERT INTO Padding VALUES (zeroblob(4200)); END`,
      );
    }
  }
}

async function limitFreePages(db: Db, freePageCount: number): Promise<void> {
  const row = await getRequiredRow<{page_count: number}>(db, 'PRAGMA page_count');
  await db.run(`PRAGMA max_page_count = ${row.page_count + freePageCount}`);
}

export const FAULTS: Fault[] = [
  {
    name: 'SQLite runs out of pages at each row',
    failure: 'diskFull',
    async prepare({db, deviceDb}) {
      await Promise.all([db, deviceDb].map(allocatePagePerRow));
    },
    async inject({db, deviceDb}, index) {
      const setLimit = (freePageCount: number) =>
        Promise.all([db, deviceDb].map(database => limitFreePages(database, freePageCount)));
      await setLimit(index);
      return () => setLimit(UNLIMITED_PAGE_COUNT);
    },
  },
  {
    name: 'each statement fails',
    failure: 'io',
    inject: async (target, index) =>
      failStatementsByIndex(target, callIndex => callIndex === index),
  },
  {
    name: 'each statement fails, and so does the ROLLBACK',
    failure: 'io',
    inject: async (target, index) => failStatementsByIndex(target, callIndex => callIndex >= index),
  },
  {
    name: 'the file system stops accepting writes during the commit',
    failure: 'io',
    interruptsCommit: true,
    inject: async (_, index) =>
      failSystemCalls('writeSync', callIndex => callIndex >= index * FILE_WRITE_STRIDE),
  },
  {
    name: 'the fsync of the commit fails',
    failure: 'io',
    interruptsCommit: true,
    async prepare({db, deviceDb}) {
      // The first write to an empty WAL calls fsync for the header, before any commit.
      await db.run('UPDATE ChangeCounter SET revision = revision + 1');
      await deviceDb.run('UPDATE PasswordLockout SET failedAttemptCount = 1');
    },
    inject: async (_, index) => failSystemCalls('fsyncSync', callIndex => callIndex === index),
  },
];
