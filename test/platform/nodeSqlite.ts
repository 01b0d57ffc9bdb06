import {rmSync} from 'node:fs';
import {resolve} from 'node:path';
import {Database, type QueryResult} from 'node-sqlite3-wasm';
import type {Sqlite, SqliteConnection, SqlRow, SqlValue} from '../../src/platform/types';
import {assertInsideDirectory} from './paths';

export interface NodeSqlite extends Sqlite {
  /** Closes every open connection, as the end of the app's process does. */
  closeConnections(): void;
}

const LITERAL_OR_COMMENT = /'[^']*'|"[^"]*"|--.*|\/\*[\s\S]*?\*\//g;

/** The native driver silently drops everything after the first statement. */
function assertSingleStatement(sql: string): void {
  const code = sql.replace(LITERAL_OR_COMMENT, ' ');
  const isTrigger = /^\s*CREATE\s+(TEMP\w*\s+)?TRIGGER\b/i.test(code);
  const secondStatementPattern = isTrigger ? /;\s*END\s*;\s*\S/i : /;\s*\S/;
  if (secondStatementPattern.test(code)) {
    throw new Error(`Expected exactly one SQL statement but received: ${sql}`);
  }
}

function assertSqlValues(values: readonly unknown[], description: string): void {
  for (const [index, value] of values.entries()) {
    if (value !== null && typeof value !== 'string' && typeof value !== 'number') {
      throw new Error(
        `Expected a string, a number or null as ${description} ${index + 1} but received ${typeof value}`,
      );
    }
  }
}

function convertToSqlRow(row: QueryResult): SqlRow {
  assertSqlValues(Object.values(row), 'result column');
  return row as SqlRow;
}

export function createNodeSqlite(documentsDirectory: string): NodeSqlite {
  const databasesByPath = new Map<string, Database>();

  async function openConnection(requestedPath: string): Promise<SqliteConnection> {
    assertInsideDirectory(requestedPath, documentsDirectory);
    const path = resolve(requestedPath);
    if (databasesByPath.has(path)) {
      throw new Error(`The database is already open: ${path}`);
    }
    // node-sqlite3-wasm locks with a directory, which outlives a killed process.
    rmSync(`${path}.lock`, {recursive: true, force: true});
    const database = new Database(path);
    databasesByPath.set(path, database);

    return {
      async execute(sql: string, parameters: readonly SqlValue[]) {
        assertSingleStatement(sql);
        assertSqlValues(parameters, 'parameter');
        return database.all(sql, [...parameters]).map(convertToSqlRow);
      },
      async close() {
        database.close();
        databasesByPath.delete(path);
      },
    };
  }

  function closeConnections(): void {
    databasesByPath.forEach(database => database.close());
    databasesByPath.clear();
  }

  return {openConnection, closeConnections};
}
