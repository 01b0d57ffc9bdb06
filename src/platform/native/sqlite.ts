import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import {NitroSQLite, open, type NitroSQLiteConnection} from 'react-native-nitro-sqlite';
import type {Sqlite, SqliteConnection, SqlRow} from '../types';

const BASE_DIRECTORY_PREFIX = `${DocumentDirectoryPath}/`;

/** Unlike the native connections, this set is emptied by a JavaScript reload. */
const openDatabaseNames = new Set<string>();

/**
 * The library appends `name` to the documents directory and keys connections by `name` alone.
 * Using the whole relative path lets files with the same base name be open at the same time.
 */
function getDatabaseName(path: string): string {
  if (!path.startsWith(BASE_DIRECTORY_PREFIX)) {
    throw new Error(`Database path ${path} is not under ${DocumentDirectoryPath}`);
  }
  return path.slice(BASE_DIRECTORY_PREFIX.length);
}

function openDatabase(name: string): NitroSQLiteConnection {
  try {
    return open({name});
  } catch (error) {
    const isOpenFromBeforeReload =
      !openDatabaseNames.has(name) && String(error).includes('is already open');
    if (!isOpenFromBeforeReload) {
      throw error;
    }
    NitroSQLite.native.close(name);
    return open({name});
  }
}

async function openConnection(path: string): Promise<SqliteConnection> {
  const name = getDatabaseName(path);
  const database = openDatabase(name);
  openDatabaseNames.add(name);

  return {
    async execute(sql, parameters) {
      const result = await database.executeAsync<SqlRow>(sql, [...parameters]);
      return result.rows._array;
    },
    async close() {
      database.close();
      openDatabaseNames.delete(name);
    },
  };
}

export const sqlite: Sqlite = {openConnection};
