import type {TFunction} from 'i18next';
import {convertToStorageError} from '../utils/convertToStorageError';

/** Replaces `getErrorMessage` for exports, where "nothing was recorded" would suggest a lost sale. */
export function getPdfErrorMessage(t: TFunction, error: unknown): string {
  const isDiskFull = convertToStorageError(error).details.failure === 'diskFull';
  return t(isDiskFull ? 'documents.errors.diskFull' : 'documents.errors.other');
}
