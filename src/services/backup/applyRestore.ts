import {SCHEMA_VERSION} from '../../database/migrations';
import {WrongPasswordError} from '../../models/errors';
import type {Sqlite} from '../../platform/types';
import {
  getPasswordCredentials,
  savePasswordCredentials,
  type PasswordCredentials,
  type PasswordGuard,
} from '../passwordService';
import {withDatabase} from '../storage/dataDirectory';
import type {DataStore} from '../storage/dataStore';
import {discardTemporaryPath, getDatabasePath} from '../storage/storageLayout';
import {WrongSourcePasswordError} from './errors';
import {deleteInactiveData, inactiveDataMutex, readInactiveDirectory} from './inactiveData';
import type {RestorePlan} from './planRestore';
import type {BackupPlatform} from './stageBackup';

export interface RestorePasswords {
  /** The admin password of the current data. */
  currentPassword: string;
  /** The admin password of the data to be restored. */
  sourcePassword: string;
}

export interface RestoreDependencies {
  platform: BackupPlatform;
  store: DataStore;
  passwordGuard: PasswordGuard;
}

/** The school's own data keeps the current password, so an old one is never revived or needed. */
export function listRequiredPasswords({comparison}: RestorePlan): (keyof RestorePasswords)[] {
  if (comparison === null) {
    return ['sourcePassword'];
  }
  return comparison.isSameSchool ? ['currentPassword'] : ['currentPassword', 'sourcePassword'];
}

/** Returns the credentials that apply after the restore. */
async function verifyPasswords(
  {platform, store, passwordGuard}: RestoreDependencies,
  plan: RestorePlan,
  {currentPassword, sourcePassword}: RestorePasswords,
): Promise<PasswordCredentials> {
  const state = store.getState();
  // The current password comes first. A correct password resets the attempt count, so the other
  // order would give unlimited attempts to anyone who brings a backup of their own.
  if (state.status === 'ready') {
    const currentCredentials = await getPasswordCredentials(state.context.db);
    await passwordGuard.verifyPassword(currentCredentials, currentPassword);
    if (plan.comparison?.isSameSchool) {
      return currentCredentials;
    }
  }
  const credentials = await readInactiveDirectory(platform, plan.directory, getPasswordCredentials);
  try {
    await passwordGuard.verifyPassword(credentials, sourcePassword);
  } catch (error) {
    throw error instanceof WrongPasswordError ? new WrongSourcePasswordError() : error;
  }
  return credentials;
}

function sealDatabase(
  sqlite: Sqlite,
  directory: string,
  credentials: PasswordCredentials,
): Promise<void> {
  return withDatabase(sqlite, getDatabasePath(directory), db =>
    db.transaction(async tx => {
      await savePasswordCredentials(tx, credentials);
      // SQLite skips an UPDATE that changes nothing. This always writes a page, so the checkpoint
      // calls fsync on the file, which the zip library wrote without one.
      await tx.run(`PRAGMA user_version = ${SCHEMA_VERSION}`);
    }),
  );
}

/**
 * Replaces the current data, which stays on disk as the previous directory. After a rejection the
 * current data is still open and `plan` can be applied again.
 */
export function applyRestore(
  dependencies: RestoreDependencies,
  plan: RestorePlan,
  passwords: RestorePasswords,
): Promise<void> {
  const {platform, store} = dependencies;
  return inactiveDataMutex.runExclusive(async () => {
    const credentials = await verifyPasswords(dependencies, plan, passwords);
    await sealDatabase(platform.sqlite, plan.directory, credentials);
    await store.activateDirectory(plan.directory);

    // The restore is committed. What remains only frees space, and a later restore repeats it.
    if (plan.source.kind === 'backup') {
      await discardTemporaryPath(platform.files, plan.source.stagingDirectory);
    }
    if (store.getState().status === 'ready') {
      await Promise.allSettled(plan.obsoleteData.map(data => deleteInactiveData(platform, data)));
    }
  });
}
