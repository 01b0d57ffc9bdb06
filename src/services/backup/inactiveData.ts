/** The data directories that earlier restores left behind. */
import {Mutex} from 'async-mutex';
import type {Db} from '../../database/db';
import {openDataDirectory} from '../storage/dataDirectory';
import {
  createStagingDirectory,
  discardTemporaryPath,
  listDataDirectories,
} from '../storage/storageLayout';
import {getUnsavedChanges, type UnsavedChanges} from './backupStatus';
import {getDataSummary, type DataSummary} from './dataSummary';
import type {BackupPlatform} from './stageBackup';

export interface InactiveData {
  directory: string;
  summary: DataSummary;
  unsavedChanges: UnsavedChanges;
}

/** A database allows one connection, and must not be renamed while it is open. */
export const inactiveDataMutex = new Mutex();

export async function readInactiveDirectory<Result>(
  platform: BackupPlatform,
  directory: string,
  callback: (db: Db) => Promise<Result>,
): Promise<Result> {
  const db = await openDataDirectory(platform, directory);
  try {
    return await callback(db);
  } finally {
    await db.close();
  }
}

/** Resolves to null when the directory's database does not open or has no school. */
function inspectDirectory(
  platform: BackupPlatform,
  directory: string,
): Promise<InactiveData | null> {
  return readInactiveDirectory(platform, directory, async db => ({
    directory,
    summary: await getDataSummary(db),
    unsavedChanges: await getUnsavedChanges(db),
  })).catch(() => null);
}

/** Returns the data from before the last restore, if it is usable. */
export function findPreviousData(platform: BackupPlatform): Promise<InactiveData | null> {
  return inactiveDataMutex.runExclusive(async () => {
    const [, previousDirectory] = await listDataDirectories(platform.files);
    return previousDirectory === undefined ? null : inspectDirectory(platform, previousDirectory);
  });
}

/**
 * Lists what becomes older than the previous data once `sourceDirectory` is active. A directory
 * that does not open is left out and therefore kept, since no confirmation can name its contents.
 */
export async function listObsoleteData(
  platform: BackupPlatform,
  sourceDirectory: string,
): Promise<InactiveData[]> {
  const [, ...inactiveDirectories] = await listDataDirectories(platform.files);
  const obsoleteData: InactiveData[] = [];
  for (const directory of inactiveDirectories.filter(path => path !== sourceDirectory)) {
    const data = await inspectDirectory(platform, directory);
    if (data) {
      obsoleteData.push(data);
    }
  }
  return obsoleteData;
}

/** Renames first, so that an interruption never leaves a partly deleted data directory. */
export async function deleteInactiveData(
  platform: BackupPlatform,
  {directory}: InactiveData,
): Promise<void> {
  const stagingDirectory = await createStagingDirectory(platform);
  await platform.files.movePath(directory, `${stagingDirectory}/obsolete`);
  await discardTemporaryPath(platform.files, stagingDirectory);
}
