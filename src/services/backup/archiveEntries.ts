import type {ZipEntry} from '../../platform/types';
import {DATABASE_FILE_NAME} from '../storage/storageLayout';
import {InvalidBackupError} from './errors';
import {MANIFEST_FILE_NAME} from './manifest';

const MAX_ENTRY_COUNT = 20_000;
const MAX_TOTAL_BYTE_COUNT = 4 * 1024 ** 3;
const MAX_MANIFEST_BYTE_COUNT = 64 * 1024;

/** Files that macOS, Windows and Android add to a directory or to a zip of it. */
const SYSTEM_FILE_PATTERN =
  /(^|\/)(__MACOSX\/.*|\._[^/]*|\.DS_Store|Thumbs\.db|desktop\.ini|\.nomedia)$/i;
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface ArchiveContents {
  /** The files of the backup, keyed by their path relative to the manifest. */
  entriesByPath: Map<string, ZipEntry>;
  totalByteCount: number;
}

/** Windows tools write backslashes, and `tar -a` prefixes each entry with `./`. */
export function normalizeEntryPath(path: string): string {
  return path.replace(/\\/g, '/').replace(/^\.\//, '');
}

export function checkManifestSize(byteCount: number): void {
  if (byteCount > MAX_MANIFEST_BYTE_COUNT) {
    throw new InvalidBackupError('notBackup', `${MANIFEST_FILE_NAME} has ${byteCount} bytes`);
  }
}

function isBackupFile(entry: ZipEntry): boolean {
  const path = normalizeEntryPath(entry.path);
  return !entry.isDirectory && !path.endsWith('/') && !SYSTEM_FILE_PATTERN.test(path);
}

/** Returns the wrapper directory that zipping an extracted backup adds, or an empty string. */
function findWrapperPrefix(entries: ZipEntry[]): string {
  const paths = entries.map(entry => normalizeEntryPath(entry.path));
  const databasePath = paths.find(path => `/${path}`.endsWith(`/${DATABASE_FILE_NAME}`));
  if (databasePath !== undefined) {
    return databasePath.slice(0, -DATABASE_FILE_NAME.length);
  }
  // Many unrelated archives hold a manifest, but alongside other files than images.
  const isBackupWithoutDatabase =
    paths.some(path => path.endsWith(MANIFEST_FILE_NAME)) &&
    paths.every(path => path.endsWith(MANIFEST_FILE_NAME) || /(^|\/)images\//.test(path));
  const cause = isBackupWithoutDatabase ? 'incomplete' : 'notBackup';
  throw new InvalidBackupError(cause, `${DATABASE_FILE_NAME} is missing`);
}

function indexEntries(entries: ZipEntry[]): Map<string, ZipEntry> {
  const prefix = findWrapperPrefix(entries);
  const entriesByPath = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const fullPath = normalizeEntryPath(entry.path);
    const path = fullPath.slice(prefix.length);
    if (!fullPath.startsWith(prefix)) {
      throw new InvalidBackupError('altered', `entry ${fullPath} is outside ${prefix}`);
    }
    if (entriesByPath.has(path)) {
      throw new InvalidBackupError('altered', `entry ${fullPath} is duplicated`);
    }
    entriesByPath.set(path, entry);
  }
  return entriesByPath;
}

/** Checks everything that can be known before extraction, which has no limits of its own. */
export function checkArchiveEntries(entries: ZipEntry[]): ArchiveContents {
  const entriesByPath = indexEntries(entries.filter(isBackupFile));
  const unsafeEntry = entries.find(({path}) => UNSAFE_PATH_PATTERN.test(normalizeEntryPath(path)));
  if (unsafeEntry) {
    throw new InvalidBackupError('altered', `entry ${unsafeEntry.path} has an unsafe path`);
  }
  const totalByteCount = entries.reduce((sum, entry) => sum + Math.max(entry.byteCount, 0), 0);
  if (entries.length > MAX_ENTRY_COUNT || totalByteCount > MAX_TOTAL_BYTE_COUNT) {
    throw new InvalidBackupError('tooLarge', `${entries.length} entries, ${totalByteCount} bytes`);
  }
  const manifestEntry = entriesByPath.get(MANIFEST_FILE_NAME);
  if (!manifestEntry) {
    throw new InvalidBackupError('incomplete', `${MANIFEST_FILE_NAME} is missing`);
  }
  checkManifestSize(manifestEntry.byteCount);
  return {entriesByPath, totalByteCount};
}
