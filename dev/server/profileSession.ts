import type {SqliteConnection, SqlValue} from '../../src/platform/types';
import {createNodeServices} from '../../test/platform/nodeServices';
import {assertInsideDirectory} from '../../test/platform/paths';
import type {ProfileDirectories} from '../protocol';
import {listSampleCodes} from './sampleCodes';

const DATA_DATABASE_PATTERN = /\/data-\d+\/canteen\.db$/;

/** The Node stand-ins of one profile, which can reach no file outside `rootDirectory`. */
export interface ProfileSession {
  rootDirectory: string;
  directories: ProfileDirectories;
  callMethod(method: string, args: unknown[]): Promise<unknown>;
  close(): void;
}

/** A function, and the number of its leading parameters that are paths. */
type Method = [implementation: (...args: never[]) => unknown, pathCount: number];

/** These statements open a file by name, which must be their first bound parameter. */
function assertSqlIsConfined(sql: string, parameters: SqlValue[], rootDirectory: string): void {
  if (!/\bATTACH\b|\bVACUUM\b[\s\S]*\bINTO\b/i.test(sql)) {
    return;
  }
  if (!/^\s*(VACUUM INTO \?|ATTACH (DATABASE )?\? AS \w+)\s*$/i.test(sql)) {
    throw new Error(`Expected the file name as a bound parameter in: ${sql}`);
  }
  assertInsideDirectory(String(parameters[0]), rootDirectory);
}

export function createProfileSession(rootDirectory: string): ProfileSession {
  const {sqlite, files, crypto, zip, pdf} = createNodeServices(rootDirectory);
  const connectionsByPath = new Map<string, SqliteConnection>();

  function getConnection(path: string): SqliteConnection {
    const connection = connectionsByPath.get(path);
    if (connection === undefined) {
      throw new Error(`The database is not open: ${path}`);
    }
    return connection;
  }

  async function openConnection(path: string): Promise<void> {
    connectionsByPath.set(path, await sqlite.openConnection(path));
  }

  function executeSql(path: string, sql: string, parameters: SqlValue[]) {
    assertSqlIsConfined(sql, parameters, rootDirectory);
    return getConnection(path).execute(sql, parameters);
  }

  async function closeConnection(path: string): Promise<void> {
    await getConnection(path).close();
    connectionsByPath.delete(path);
  }

  function listSchoolCodes() {
    const activeEntry = [...connectionsByPath].find(([path]) => DATA_DATABASE_PATTERN.test(path));
    return listSampleCodes(activeEntry?.[1], crypto);
  }

  const methods = new Map<string, Method>([
    ['sqlite.openConnection', [openConnection, 1]],
    ['sqlite.execute', [executeSql, 1]],
    ['sqlite.close', [closeConnection, 1]],
    ['crypto.encryptCard', [crypto.encryptCard, 0]],
    ['crypto.decryptCard', [crypto.decryptCard, 0]],
    ['crypto.hashPassword', [crypto.hashPassword, 0]],
    ['crypto.sha256', [crypto.sha256, 1]],
    ['crypto.generateRandomHex', [crypto.generateRandomHex, 0]],
    ['files.pathExists', [files.pathExists, 1]],
    ['files.createDirectory', [files.createDirectory, 1]],
    ['files.excludeFromCloudBackup', [files.excludeFromCloudBackup, 1]],
    ['files.listDirectory', [files.listDirectory, 1]],
    ['files.getFileSize', [files.getFileSize, 1]],
    ['files.copyFile', [files.copyFile, 2]],
    ['files.movePath', [files.movePath, 2]],
    ['files.deletePath', [files.deletePath, 1]],
    ['files.readFile', [files.readFile, 1]],
    ['files.writeTextFile', [files.writeTextFile, 1]],
    ['files.getFreeByteCount', [files.getFreeByteCount, 0]],
    ['zip.createArchive', [zip.createArchive, 2]],
    ['zip.listEntries', [zip.listEntries, 1]],
    ['zip.extractArchive', [zip.extractArchive, 2]],
    ['zip.cancelOperation', [zip.cancelOperation, 0]],
    ['pdf.renderPdf', [pdf.renderPdf, 0]],
    ['scanner.listSampleCodes', [listSchoolCodes, 0]],
  ]);

  async function callMethod(name: string, args: unknown[]): Promise<unknown> {
    const method = methods.get(name);
    if (method === undefined) {
      throw new Error(`Unknown stand-in method: ${name}`);
    }
    const [implementation, pathCount] = method;
    args.slice(0, pathCount).forEach(path => assertInsideDirectory(String(path), rootDirectory));
    return implementation(...(args as never[]));
  }

  return {
    rootDirectory,
    directories: {
      documentsDirectory: files.documentsDirectory,
      cacheDirectory: files.cacheDirectory,
    },
    callMethod,
    close() {
      void zip.cancelOperation();
      sqlite.closeConnections();
    },
  };
}
