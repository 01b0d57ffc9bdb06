import type {Files, Platform} from '../../platform/types';
import {createStagingDirectory, discardTemporaryPath} from '../storage/storageLayout';
import {InsufficientSpaceError, OperationCancelledError} from './errors';

/** Android counts reserved blocks as free, and the cashier needs room for the next sale. */
const SAFETY_MARGIN_BYTE_COUNT = 32_000_000;

export async function checkFreeSpace(files: Files, byteCount: number): Promise<void> {
  const requiredByteCount = byteCount + SAFETY_MARGIN_BYTE_COUNT;
  const freeByteCount = await files.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new InsufficientSpaceError({requiredByteCount, freeByteCount});
  }
}

/**
 * Runs `callback` in a new staging directory with room for `byteCount` bytes. The directory is
 * deleted when `callback` rejects; otherwise the caller owns it.
 */
export async function runInStaging<Result>(
  platform: Pick<Platform, 'files' | 'crypto'>,
  byteCount: number,
  callback: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  await checkFreeSpace(platform.files, byteCount);
  const stagingDirectory = await createStagingDirectory(platform);
  try {
    return await callback(stagingDirectory);
  } catch (error) {
    await discardTemporaryPath(platform.files, stagingDirectory);
    if (!(error instanceof OperationCancelledError)) {
      // The zip library reports a full disk and a damaged archive with the same error.
      await checkFreeSpace(platform.files, byteCount);
    }
    throw error;
  }
}
