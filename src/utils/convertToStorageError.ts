import {StorageError, type StorageFailure} from '../models/errors';

/** The native SQLite and file libraries report message text only, without a result code. */
const FAILURE_PATTERNS: [RegExp, StorageFailure][] = [
  [/database or disk is full|ENOSPC|No space left|enough space|out of space/i, 'diskFull'],
  [/file is not a database|malformed/, 'corrupt'],
  [/constraint failed/, 'constraint'],
];

export function convertToStorageError(error: unknown): StorageError {
  const message = String(error);
  const failure = FAILURE_PATTERNS.find(([pattern]) => pattern.test(message))?.[1] ?? 'io';
  return new StorageError(failure, error);
}
