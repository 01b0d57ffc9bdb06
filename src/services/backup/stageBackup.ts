import {applyMigrations} from '../../database/migrate';
import {CANTEEN_MIGRATIONS} from '../../database/migrations';
import {StorageError} from '../../models/errors';
import type {Files, Platform} from '../../platform/types';
import {listReferencedImagePaths} from '../imageService';
import {withDatabase} from '../storage/dataDirectory';
import {DATABASE_FILE_NAME, getDatabasePath, IMAGES_DIRECTORY_NAME} from '../storage/storageLayout';
import {
  checkArchiveEntries,
  checkManifestSize,
  normalizeEntryPath,
  type ArchiveContents,
} from './archiveEntries';
import {runZipOperation, throwIfCancelled} from './cancellation';
import {getDataSummary, type DataSummary} from './dataSummary';
import {InvalidBackupError, type InvalidBackupCause} from './errors';
import {isImageIntact} from './imageHash';
import {MANIFEST_FILE_NAME, parseManifest, type Manifest} from './manifest';
import {runInStaging} from './stagingSpace';
import {describeExpectedSchema, validateDatabase} from './validateDatabase';

export type BackupPlatform = Pick<Platform, 'sqlite' | 'files' | 'crypto' | 'zip' | 'clock'>;

export const VALIDATION_STEPS = ['extract', 'database', 'images'] as const;

export type ValidationStep = (typeof VALIDATION_STEPS)[number];

export interface ValidationOptions {
  signal?: AbortSignal;
  onStep?(step: ValidationStep): void;
}

/** A validated and migrated backup. The caller deletes `stagingDirectory`. */
export interface StagedBackup {
  stagingDirectory: string;
  /** A complete data directory inside `stagingDirectory`. */
  dataDirectory: string;
  manifest: Manifest;
  summary: DataSummary;
  imageCount: number;
}

interface Extraction extends ArchiveContents {
  directory: string;
}

function rejectAsInvalid(cause: InvalidBackupCause): (error: unknown) => never {
  return error => {
    throw new InvalidBackupError(cause, String(error));
  };
}

async function findExtractedFile(
  files: Files,
  {directory, entriesByPath}: Extraction,
  path: string,
): Promise<string> {
  const entry = entriesByPath.get(path);
  // Android extracts a backslash as a separator, and iOS as part of the file name.
  const entryPaths = entry ? [normalizeEntryPath(entry.path), entry.path] : [];
  for (const entryPath of entryPaths) {
    if (await files.pathExists(`${directory}/${entryPath}`)) {
      return `${directory}/${entryPath}`;
    }
  }
  throw new InvalidBackupError('incomplete', `${path} is missing`);
}

async function readManifest(files: Files, extraction: Extraction): Promise<Manifest> {
  const path = await findExtractedFile(files, extraction, MANIFEST_FILE_NAME);
  // The size that the archive declared may be false.
  checkManifestSize(await files.getFileSize(path));
  // Android and iOS reject bytes that are not UTF-8.
  return parseManifest(await files.readFile(path, 'utf8').catch(rejectAsInvalid('altered')));
}

async function stageDatabase(
  {files, crypto, sqlite}: BackupPlatform,
  extraction: Extraction,
  {stagingDirectory, dataDirectory, manifest}: Omit<StagedBackup, 'summary' | 'imageCount'>,
): Promise<{summary: DataSummary; imagePaths: string[]}> {
  const databasePath = getDatabasePath(dataDirectory);
  await files.movePath(
    await findExtractedFile(files, extraction, DATABASE_FILE_NAME),
    databasePath,
  );
  const dbSha256 = await crypto.sha256(databasePath);
  if (dbSha256 !== manifest.dbSha256) {
    throw new InvalidBackupError('altered', `dbSha256 is ${dbSha256}, not ${manifest.dbSha256}`);
  }
  const scratchPath = `${stagingDirectory}/schema.db`;
  const expectedSchema = await describeExpectedSchema(sqlite, scratchPath, manifest.schemaVersion);
  try {
    return await withDatabase(sqlite, databasePath, async db => {
      await validateDatabase(db, manifest, expectedSchema);
      await applyMigrations(db, CANTEEN_MIGRATIONS);
      return {summary: await getDataSummary(db), imagePaths: await listReferencedImagePaths(db)};
    });
  } catch (error) {
    const isCorrupt = error instanceof StorageError && error.details.failure === 'corrupt';
    throw isCorrupt ? new InvalidBackupError('altered', error.details.cause) : error;
  }
}

function checkNoExtraEntry({entriesByPath}: Extraction, imagePaths: string[]): void {
  const expectedPaths = new Set([MANIFEST_FILE_NAME, DATABASE_FILE_NAME, ...imagePaths]);
  const extraPath = [...entriesByPath.keys()].find(path => !expectedPaths.has(path));
  if (extraPath !== undefined) {
    throw new InvalidBackupError('altered', `entry ${extraPath} is not part of the backup`);
  }
}

/** Extracts and validates the archive in a staging directory. Never touches the current data. */
export async function stageBackup(
  platform: BackupPlatform,
  archivePath: string,
  {signal, onStep}: ValidationOptions = {},
): Promise<StagedBackup> {
  const {files, crypto, zip} = platform;
  onStep?.('extract');
  const entries = await runZipOperation(zip, signal, () =>
    zip.listEntries(archivePath).catch(rejectAsInvalid('unreadable')),
  );
  const contents = checkArchiveEntries(entries);

  return runInStaging(platform, contents.totalByteCount, async stagingDirectory => {
    const extraction = {...contents, directory: `${stagingDirectory}/extracted`};
    await files.createDirectory(extraction.directory);
    await runZipOperation(zip, signal, () =>
      zip.extractArchive(archivePath, extraction.directory).catch(rejectAsInvalid('altered')),
    );

    onStep?.('database');
    const manifest = await readManifest(files, extraction);
    // Only checked files move here, so nothing else in the archive can become part of the data.
    const dataDirectory = `${stagingDirectory}/data`;
    await files.createDirectory(`${dataDirectory}/${IMAGES_DIRECTORY_NAME}`);
    const staging = {stagingDirectory, dataDirectory, manifest};
    const {summary, imagePaths} = await stageDatabase(platform, extraction, staging);

    onStep?.('images');
    for (const imagePath of imagePaths) {
      throwIfCancelled(signal);
      const filePath = await findExtractedFile(files, extraction, imagePath);
      if (!(await isImageIntact(crypto, imagePath, filePath))) {
        throw new InvalidBackupError('altered', `${imagePath} does not match its name`);
      }
      await files.movePath(filePath, `${dataDirectory}/${imagePath}`);
    }
    checkNoExtraEntry(extraction, imagePaths);
    throwIfCancelled(signal);
    return {...staging, summary, imageCount: imagePaths.length};
  });
}
