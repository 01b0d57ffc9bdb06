import type {Files, Platform} from '../../platform/types';

/** The app that receives a shared file may read it long after the share sheet has closed. */
const EXPORT_LIFETIME_MILLISECONDS = 24 * 60 * 60 * 1000;
const EXPORT_ID_BYTE_COUNT = 4;

function getExportsRoot(files: Files): string {
  return `${files.cacheDirectory}/exports`;
}

/** Creates a unique directory for files to be shared. Its name starts with its creation time. */
export async function createExportDirectory({
  files,
  clock,
  crypto,
}: Pick<Platform, 'files' | 'clock' | 'crypto'>): Promise<string> {
  const id = await crypto.generateRandomHex(EXPORT_ID_BYTE_COUNT);
  const directory = `${getExportsRoot(files)}/${clock.getWallTime()}-${id}`;
  await files.createDirectory(directory);
  return directory;
}

export async function deleteExpiredExports({
  files,
  clock,
}: Pick<Platform, 'files' | 'clock'>): Promise<void> {
  const exportsRoot = getExportsRoot(files);
  if (!(await files.pathExists(exportsRoot))) {
    return;
  }
  for (const {name} of await files.listDirectory(exportsRoot)) {
    // The absolute value also expires an export made while the clock was set to the future.
    const age = Math.abs(clock.getWallTime() - Number.parseInt(name, 10));
    if (age > EXPORT_LIFETIME_MILLISECONDS) {
      await files.deletePath(`${exportsRoot}/${name}`);
    }
  }
}
