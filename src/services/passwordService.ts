import {Mutex} from 'async-mutex';
import {getRequiredRow, type Queryable} from '../database/db';
import {LockedOutError, WrongPasswordError} from '../models/errors';
import {parseInput} from '../models/schemas/fields';
import {passwordChangeSchema, type PasswordChangeInput} from '../models/schemas/password';
import type {Clock, Crypto} from '../platform/types';
import type {ServiceContext} from './serviceContext';

const SALT_BYTE_COUNT = 16;
const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_SECONDS = 60;

export interface PasswordCredentials {
  passwordHash: string;
  passwordSalt: string;
}

export interface PasswordGuard {
  /** Throws `WrongPasswordError`, or `LockedOutError` from the fifth wrong attempt on. */
  verifyPassword(credentials: PasswordCredentials, password: string): Promise<void>;
  /** Resolves to 0 when entry is allowed. */
  getLockoutSeconds(): Promise<number>;
}

export async function createPasswordCredentials(
  crypto: Crypto,
  password: string,
): Promise<PasswordCredentials> {
  const passwordSalt = await crypto.generateRandomHex(SALT_BYTE_COUNT);
  return {passwordHash: await crypto.hashPassword(password, passwordSalt), passwordSalt};
}

export function getPasswordCredentials(db: Queryable): Promise<PasswordCredentials> {
  return getRequiredRow(db, 'SELECT passwordHash, passwordSalt FROM School');
}

export function savePasswordCredentials(
  db: Queryable,
  {passwordHash, passwordSalt}: PasswordCredentials,
): Promise<void> {
  return db.run('UPDATE School SET passwordHash = ?, passwordSalt = ?', [
    passwordHash,
    passwordSalt,
  ]);
}

/**
 * Create one guard at start-up and use it for every password prompt. The lockout runs on the
 * monotonic clock, which the user cannot change; after a restart it begins again.
 */
export function createPasswordGuard(dependencies: {
  deviceDb: Queryable;
  clock: Clock;
  crypto: Crypto;
}): PasswordGuard {
  const {deviceDb, clock, crypto} = dependencies;
  const mutex = new Mutex();
  let lastAttemptTime = clock.getMonotonicTime();

  function resetAttemptCount(): Promise<void> {
    return deviceDb.run('UPDATE PasswordLockout SET failedAttemptCount = 0');
  }

  async function refreshLockout(): Promise<number> {
    const {failedAttemptCount} = await getRequiredRow<{failedAttemptCount: number}>(
      deviceDb,
      'SELECT failedAttemptCount FROM PasswordLockout',
    );
    if (failedAttemptCount < MAX_ATTEMPT_COUNT) {
      return 0;
    }
    const elapsedSeconds = Math.floor((clock.getMonotonicTime() - lastAttemptTime) / 1000);
    if (elapsedSeconds < LOCKOUT_SECONDS) {
      return LOCKOUT_SECONDS - elapsedSeconds;
    }
    await resetAttemptCount();
    return 0;
  }

  async function verifyPassword(credentials: PasswordCredentials, password: string): Promise<void> {
    const remainingSeconds = await refreshLockout();
    if (remainingSeconds > 0) {
      throw new LockedOutError({remainingSeconds});
    }
    // Counted before hashing, so that terminating the app during the hash does not skip the count.
    const {failedAttemptCount} = await getRequiredRow<{failedAttemptCount: number}>(
      deviceDb,
      `UPDATE PasswordLockout SET failedAttemptCount = failedAttemptCount + 1
       RETURNING failedAttemptCount`,
    );
    const hash = await crypto.hashPassword(password, credentials.passwordSalt).finally(() => {
      lastAttemptTime = clock.getMonotonicTime();
    });
    if (hash === credentials.passwordHash) {
      return resetAttemptCount();
    }
    throw failedAttemptCount < MAX_ATTEMPT_COUNT
      ? new WrongPasswordError({remainingAttemptCount: MAX_ATTEMPT_COUNT - failedAttemptCount})
      : new LockedOutError({remainingSeconds: LOCKOUT_SECONDS});
  }

  return {
    verifyPassword: (credentials, password) =>
      mutex.runExclusive(() => verifyPassword(credentials, password)),
    getLockoutSeconds: () => mutex.runExclusive(refreshLockout),
  };
}

export async function changePassword(
  {crypto, db}: ServiceContext,
  guard: PasswordGuard,
  input: PasswordChangeInput,
): Promise<void> {
  const {currentPassword, password} = parseInput(passwordChangeSchema, input);
  await guard.verifyPassword(await getPasswordCredentials(db), currentPassword);
  await savePasswordCredentials(db, await createPasswordCredentials(crypto, password));
}
