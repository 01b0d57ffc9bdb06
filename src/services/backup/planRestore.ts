import type {Files, Pickers} from '../../platform/types';
import type {DataStore} from '../storage/dataStore';
import {UnusableDatabaseError} from '../storage/errors';
import {discardTemporaryPath} from '../storage/storageLayout';
import {throwIfCancelled} from './cancellation';
import {compareData, type DataComparison} from './compareData';
import {getDataSummary, type DataSummary} from './dataSummary';
import {
  findPreviousData,
  inactiveDataMutex,
  listObsoleteData,
  readInactiveDirectory,
  type InactiveData,
} from './inactiveData';
import {stageBackup, type BackupPlatform, type ValidationOptions} from './stageBackup';
import {checkFreeSpace} from './stagingSpace';

export type RestoreSource =
  {kind: 'backup'; createdAt: string; stagingDirectory: string} | {kind: 'previous'};

/** Everything that the admin confirms. Pass it to `applyRestore` or to `discardRestorePlan`. */
export interface RestorePlan {
  source: RestoreSource;
  /** The data directory that becomes active. */
  directory: string;
  summary: DataSummary;
  /** Null on a fresh install, and when the current data does not open. */
  comparison: DataComparison | null;
  /** Deleted by this restore. The confirmation must name each one that has unsaved changes. */
  obsoleteData: InactiveData[];
}

function createPlan(
  platform: BackupPlatform,
  store: DataStore,
  source: RestoreSource,
  directory: string,
): Promise<RestorePlan> {
  return inactiveDataMutex.runExclusive(async () => {
    const state = store.getState();
    const obsoleteData = await listObsoleteData(platform, directory);
    return readInactiveDirectory(platform, directory, async db => ({
      source,
      directory,
      summary: await getDataSummary(db),
      comparison: state.status === 'ready' ? await compareData(state.context.db, db) : null,
      obsoleteData,
    }));
  });
}

export async function planRestore(
  platform: BackupPlatform,
  store: DataStore,
  archivePath: string,
  options?: ValidationOptions,
): Promise<RestorePlan> {
  const {stagingDirectory, dataDirectory, manifest} = await stageBackup(
    platform,
    archivePath,
    options,
  );
  const source = {kind: 'backup', createdAt: manifest.createdAt, stagingDirectory} as const;
  try {
    const plan = await createPlan(platform, store, source, dataDirectory);
    throwIfCancelled(options?.signal);
    return plan;
  } catch (error) {
    await discardTemporaryPath(platform.files, stagingDirectory);
    throw error;
  }
}

/** Resolves to null when the user closes the picker. */
export async function pickAndPlanRestore(
  platform: BackupPlatform & {pickers: Pickers},
  store: DataStore,
  options?: ValidationOptions,
): Promise<RestorePlan | null> {
  // The Android picker crashes the app when it cannot create the directory for its copy.
  await checkFreeSpace(platform.files, 0);
  const copyPath = await platform.pickers.pickFile();
  if (copyPath === null) {
    return null;
  }
  try {
    return await planRestore(platform, store, copyPath, options);
  } finally {
    await discardTemporaryPath(platform.files, copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
}

export async function planUndo(platform: BackupPlatform, store: DataStore): Promise<RestorePlan> {
  const previousData = await findPreviousData(platform);
  if (!previousData) {
    throw new UnusableDatabaseError('missing');
  }
  return createPlan(platform, store, {kind: 'previous'}, previousData.directory);
}

/** Waits for an `applyRestore` that is running, so that it never deletes files under it. */
export async function discardRestorePlan(files: Files, {source}: RestorePlan): Promise<void> {
  if (source.kind === 'backup') {
    await inactiveDataMutex.runExclusive(() =>
      discardTemporaryPath(files, source.stagingDirectory),
    );
  }
}
