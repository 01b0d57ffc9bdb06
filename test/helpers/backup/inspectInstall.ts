import {readdirSync, readFileSync} from 'node:fs';
import type {ServiceContext} from '../../../src/services/serviceContext';
import {getRootDirectory} from '../../../src/services/storage/storageLayout';
import {readAllTables} from '../readAllTables';
import type {TestInstall} from './testInstall';

/** Returns every row of every table, and the bytes of every image. */
export async function dumpData({db, dataDirectory}: Pick<ServiceContext, 'db' | 'dataDirectory'>) {
  const dump: Record<string, unknown> = await readAllTables(db);
  for (const name of readdirSync(`${dataDirectory}/images`)) {
    dump[name] = readFileSync(`${dataDirectory}/images/${name}`, 'base64');
  }
  return dump;
}

/** Lists the data and staging directories. */
export function listStorageDirectories({platform}: TestInstall): string[] {
  return readdirSync(getRootDirectory(platform.files)).filter(name => !name.startsWith('device'));
}
