import type {Db} from '../../database/db';
import {SCHEMA_VERSION} from '../../database/migrations';
import {getTimestamp} from '../../utils/calendar';
import {listReferencedImagePaths} from '../imageService';
import type {ServiceContext} from '../serviceContext';
import {withDatabase} from '../storage/dataDirectory';
import {getDatabasePath, IMAGES_DIRECTORY_NAME} from '../storage/storageLayout';
import type {Sqlite} from '../../platform/types';
import {getBackupPoint, recordBackupPoint, type BackupPoint} from './backupStatus';
import {throwIfCancelled} from './cancellation';
import {isImageIntact} from './imageHash';
import {BACKUP_FORMAT, MANIFEST_FILE_NAME, type Manifest} from './manifest';

export interface Snapshot {
  point: BackupPoint;
  /** Images that were missing or damaged on the device. */
  omittedImageCount: number;
}

interface SnapshotOptions {
  signal?: AbortSignal;
  onImageProgress(copiedCount: number, imageCount: number): void;
}

/** Returns the paths of the images that could not be copied intact. */
async function copyImages(
  {files, crypto, dataDirectory}: ServiceContext,
  imagePaths: string[],
  outputDirectory: string,
  {signal, onImageProgress}: SnapshotOptions,
): Promise<string[]> {
  const omittedPaths: string[] = [];
  for (const [index, imagePath] of imagePaths.entries()) {
    throwIfCancelled(signal);
    onImageProgress(index, imagePaths.length);
    const sourcePath = `${dataDirectory}/${imagePath}`;
    // Hashing rejects when the file is missing or its storage blocks are unreadable.
    if (await isImageIntact(crypto, imagePath, sourcePath).catch(() => false)) {
      await files.copyFile(sourcePath, `${outputDirectory}/${imagePath}`);
    } else {
      omittedPaths.push(imagePath);
    }
  }
  return omittedPaths;
}

/** Makes the snapshot read as it must after a restore: backed up, with every image present. */
function finalizeSnapshot(snapshotDb: Db, createdAt: string, omitted: string[]): Promise<void> {
  return snapshotDb.transaction(async tx => {
    for (const imagePath of omitted) {
      await tx.run('UPDATE School SET logoPath = NULL WHERE logoPath = ?', [imagePath]);
      await tx.run('UPDATE Product SET photoPath = NULL WHERE photoPath = ?', [imagePath]);
    }
    await recordBackupPoint(tx, await getBackupPoint(tx, createdAt));
  });
}

/**
 * Writes the files of a backup into `outputDirectory`. After `VACUUM INTO` it reads rows from the
 * snapshot only, so a sale made meanwhile is neither included nor counted as backed up.
 */
export async function createSnapshot(
  sqlite: Sqlite,
  context: ServiceContext,
  outputDirectory: string,
  options: SnapshotOptions,
): Promise<Snapshot> {
  const {db, files, crypto, clock} = context;
  const databasePath = getDatabasePath(outputDirectory);
  await files.createDirectory(`${outputDirectory}/${IMAGES_DIRECTORY_NAME}`);
  const createdAt = getTimestamp(clock);
  await db.run('VACUUM INTO ?', [databasePath]);
  throwIfCancelled(options.signal);

  const snapshot = await withDatabase(sqlite, databasePath, async snapshotDb => {
    // Read before the image paths are cleared, which increments the snapshot's revision.
    const point = await getBackupPoint(snapshotDb, createdAt);
    const imagePaths = await listReferencedImagePaths(snapshotDb);
    const omittedPaths = await copyImages(context, imagePaths, outputDirectory, options);
    await finalizeSnapshot(snapshotDb, createdAt, omittedPaths);
    return {point, omittedImageCount: omittedPaths.length};
  });

  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    dbSha256: await crypto.sha256(databasePath),
  };
  const manifestPath = `${outputDirectory}/${MANIFEST_FILE_NAME}`;
  await files.writeTextFile(manifestPath, JSON.stringify(manifest, null, 2));
  return snapshot;
}
