import type {Queryable} from '../../src/database/db';
import type {SqlRow} from '../../src/platform/types';

/** Returns every row by table name, to show that a rejected write changed nothing. */
export async function readAllTables(db: Queryable): Promise<Record<string, SqlRow[]>> {
  // quote() converts the card key's BLOB to text, since only JSON values cross the boundary.
  const tables = await db.all<{tableName: string; columns: string}>(
    `SELECT tables.name AS tableName,
       group_concat(format('quote(%s) AS %s', columns.name, columns.name)) AS columns
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' GROUP BY tables.name`,
  );
  const rowsByTable: Record<string, SqlRow[]> = {};
  for (const {tableName, columns} of tables) {
    rowsByTable[tableName] = await db.all(`SELECT ${columns} FROM ${tableName}`);
  }
  return rowsByTable;
}
