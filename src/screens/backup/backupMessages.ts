import type {TFunction} from 'i18next';
import {StorageError} from '../../models/errors';
import {InsufficientSpaceError} from '../../services/backup/errors';
import {convertToStorageError} from '../../utils/convertToStorageError';

export interface Notice {
  title: string;
  message: string;
}

/** Decimal units, as Android and iOS show them. Rounds up, so that a requirement is never short. */
export function formatByteCount(t: TFunction, byteCount: number): string {
  if (byteCount <= 999_000) {
    return t('backup.kilobytes', {whole: Math.ceil(byteCount / 1_000)});
  }
  const tenthCount = Math.ceil(byteCount / 100_000);
  return t('backup.megabytes', {whole: Math.floor(tenthCount / 10), tenth: tenthCount % 10});
}

/** Lack of space has a title of its own; any other failure of the device's storage has `title`. */
export function describeStorageFailure(t: TFunction, error: unknown, title: string): Notice {
  if (error instanceof InsufficientSpaceError) {
    const required = formatByteCount(t, error.details.requiredByteCount);
    const free = formatByteCount(t, error.details.freeByteCount);
    return {title: t('backup.noSpace'), message: t('backup.noSpaceMessage', {required, free})};
  }
  const {failure} = (error instanceof StorageError ? error : convertToStorageError(error)).details;
  if (failure === 'diskFull') {
    return {title: t('backup.noSpace'), message: t('backup.diskFullMessage')};
  }
  const isCorrupt = failure === 'corrupt';
  return {title, message: t(isCorrupt ? 'restore.databaseError.damaged' : 'backup.storageFailed')};
}
