/**
 * <documents>/sangu/
 *   device.db
 *   data-<number>/    canteen.db and images/; the highest number is the active directory
 *   staging-<id>/     work in progress, deleted at start-up
 */
import type {Files, Platform} from '../../platform/types';

export const DATABASE_FILE_NAME = 'canteen.db';
export const IMAGES_DIRECTORY_NAME = 'images';

const DATA_DIRECTORY_PATTERN = /^data-([1-9]\d*)$/;
const STAGING_PREFIX = 'staging-';
const STAGING_ID_BYTE_COUNT = 8;

export function getRootDirectory(files: Files): string {
  return `${files.documentsDirectory}/sangu`;
}

export function getDatabasePath(directory: string): string {
  return `${directory}/${DATABASE_FILE_NAME}`;
}

async function listDataNumbers(files: Files): Promise<number[]> {
  const entries = await files.listDirectory(getRootDirectory(files));
  return entries
    .flatMap(entry => DATA_DIRECTORY_PATTERN.exec(entry.name)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => second - first);
}

/** Newest first: the active directory, then the previous one, then any older ones. */
export async function listDataDirectories(files: Files): Promise<string[]> {
  const numbers = await listDataNumbers(files);
  return numbers.map(number => `${getRootDirectory(files)}/data-${number}`);
}

/** Makes `directory` the active data directory with one atomic rename. */
export async function promoteDirectory(files: Files, directory: string): Promise<void> {
  const [highestNumber = 0] = await listDataNumbers(files);
  await files.movePath(directory, `${getRootDirectory(files)}/data-${highestNumber + 1}`);
}

export async function createStagingDirectory({
  files,
  crypto,
}: Pick<Platform, 'files' | 'crypto'>): Promise<string> {
  const id = await crypto.generateRandomHex(STAGING_ID_BYTE_COUNT);
  const directory = `${getRootDirectory(files)}/${STAGING_PREFIX}${id}`;
  await files.createDirectory(directory);
  return directory;
}

/** Never rejects: a leftover is harmless, and the failure would hide the caller's own result. */
export async function discardTemporaryPath(files: Files, path: string): Promise<void> {
  await files.deletePath(path).catch(() => undefined);
}

export async function deleteStagingDirectories(files: Files): Promise<void> {
  const rootDirectory = getRootDirectory(files);
  for (const {name} of await files.listDirectory(rootDirectory)) {
    if (name.startsWith(STAGING_PREFIX)) {
      await files.deletePath(`${rootDirectory}/${name}`);
    }
  }
}
