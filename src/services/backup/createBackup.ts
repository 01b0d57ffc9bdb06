import {getRequiredRow} from '../../database/db';
import type {ServiceContext} from '../serviceContext';
import {createExportDirectory} from '../storage/exportDirectories';
import {discardTemporaryPath, IMAGES_DIRECTORY_NAME} from '../storage/storageLayout';
import {runZipOperation} from './cancellation';
import {createSnapshot, type Snapshot} from './createSnapshot';
import type {DataSummary} from './dataSummary';
import {stageBackup, type BackupPlatform} from './stageBackup';
import {runInStaging} from './stagingSpace';

export type BackupProgress =
  | {step: 'database'}
  | {step: 'images'; copiedCount: number; imageCount: number}
  | {step: 'compress'}
  | {step: 'verify'};

export interface BackupOptions {
  signal?: AbortSignal;
  onProgress?(progress: BackupProgress): void;
}

/** A validated archive that has not left the app yet. */
export interface Backup extends Snapshot {
  path: string;
  fileName: string;
  byteCount: number;
  summary: DataSummary;
  imageCount: number;
}

async function getDataByteCount({db, files, dataDirectory}: ServiceContext): Promise<number> {
  // page_count includes the pages that are still in the WAL.
  const database = await getRequiredRow<{byteCount: number}>(
    db,
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size',
  );
  const imagesDirectory = `${dataDirectory}/${IMAGES_DIRECTORY_NAME}`;
  const hasImages = await files.pathExists(imagesDirectory);
  const images = hasImages ? await files.listDirectory(imagesDirectory) : [];
  return images.reduce((sum, image) => sum + image.byteCount, database.byteCount);
}

/** `2027-01-10T09:41:07+07:00` gives `canteen-backup-20270110-0941.zip`. */
function getBackupFileName(createdAt: string): string {
  return `canteen-backup-${createdAt.slice(0, 16).replace(/[-:]/g, '').replace('T', '-')}.zip`;
}

async function moveToExportDirectory(
  platform: BackupPlatform,
  archivePath: string,
  fileName: string,
): Promise<string> {
  const exportDirectory = await createExportDirectory(platform);
  const path = `${exportDirectory}/${fileName}`;
  try {
    await platform.files.movePath(archivePath, path);
    return path;
  } catch (error) {
    await discardTemporaryPath(platform.files, exportDirectory);
    throw error;
  }
}

/**
 * Builds the archive and runs the restore validation on it. Leaves `lastBackupAt` alone, since a
 * file that is still inside the app protects nothing: see exportBackup.ts.
 */
export async function createBackup(
  platform: BackupPlatform,
  context: ServiceContext,
  {signal, onProgress}: BackupOptions = {},
): Promise<Backup> {
  const {files, zip, sqlite} = platform;
  onProgress?.({step: 'database'});
  // The archive exists beside the snapshot first, and then beside its own extracted copy.
  const peakByteCount = 2 * (await getDataByteCount(context));

  return runInStaging(platform, peakByteCount, async stagingDirectory => {
    const snapshotDirectory = `${stagingDirectory}/snapshot`;
    const snapshot = await createSnapshot(sqlite, context, snapshotDirectory, {
      signal,
      onImageProgress: (copiedCount, imageCount) =>
        onProgress?.({step: 'images', copiedCount, imageCount}),
    });

    onProgress?.({step: 'compress'});
    const archivePath = `${stagingDirectory}/backup.zip`;
    await runZipOperation(zip, signal, () => zip.createArchive(snapshotDirectory, archivePath));
    await files.deletePath(snapshotDirectory);

    onProgress?.({step: 'verify'});
    const staged = await stageBackup(platform, archivePath, {signal});
    await discardTemporaryPath(files, staged.stagingDirectory);

    const byteCount = await files.getFileSize(archivePath);
    const fileName = getBackupFileName(snapshot.point.createdAt);
    const path = await moveToExportDirectory(platform, archivePath, fileName);
    await discardTemporaryPath(files, stagingDirectory);
    const {summary, imageCount} = staged;
    return {...snapshot, path, fileName, byteCount, summary, imageCount};
  });
}
