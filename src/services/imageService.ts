import type {Queryable} from '../database/db';
import type {ImageInput} from '../models/images';
import {convertToStorageError} from '../utils/convertToStorageError';
import type {ServiceContext} from './serviceContext';
import {IMAGES_DIRECTORY_NAME} from './storage/storageLayout';

function getExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1).toLowerCase();
}

/** Copies instead of moving, so that a failed save can be retried with the same input. */
async function storePickedImage(context: ServiceContext, temporaryPath: string): Promise<string> {
  const {crypto, dataDirectory, files} = context;
  const hash = await crypto.sha256(temporaryPath);
  const relativePath = `${IMAGES_DIRECTORY_NAME}/${hash}.${getExtension(temporaryPath)}`;
  const finalPath = `${dataDirectory}/${relativePath}`;
  if (!(await files.pathExists(finalPath))) {
    // An interrupted copy must not remain under the final name, where it would be reused.
    const partialPath = `${finalPath}.partial`;
    await files.createDirectory(`${dataDirectory}/${IMAGES_DIRECTORY_NAME}`);
    await files.deletePath(partialPath);
    await files.copyFile(temporaryPath, partialPath);
    await files.movePath(partialPath, finalPath);
  }
  return relativePath;
}

async function storeImage(context: ServiceContext, image: ImageInput): Promise<string | null> {
  if (image?.kind !== 'picked') {
    return image?.path ?? null;
  }
  try {
    return await storePickedImage(context, image.temporaryPath);
  } catch (error) {
    throw convertToStorageError(error);
  }
}

/** Returns each relative path once. */
export async function listReferencedImagePaths(db: Queryable): Promise<string[]> {
  const rows = await db.all<{path: string}>(
    `SELECT logoPath AS path FROM School WHERE logoPath IS NOT NULL
     UNION SELECT photoPath FROM Product WHERE photoPath IS NOT NULL`,
  );
  return rows.map(row => row.path);
}

export async function deleteUnreferencedImages(context: ServiceContext): Promise<void> {
  const {dataDirectory, db, files} = context;
  const directory = `${dataDirectory}/${IMAGES_DIRECTORY_NAME}`;
  if (!(await files.pathExists(directory))) {
    return;
  }
  // The transaction excludes a concurrent save, whose file exists before its row does.
  await db.transaction(async tx => {
    const referencedPaths = new Set(await listReferencedImagePaths(tx));
    for (const {name} of await files.listDirectory(directory)) {
      if (!referencedPaths.has(`${IMAGES_DIRECTORY_NAME}/${name}`)) {
        await files.deletePath(`${directory}/${name}`);
      }
    }
  });
}

/**
 * Stores `image` and calls `write` with its relative path, in one transaction. Afterwards, whether
 * or not the transaction committed, deletes the images that no row references.
 */
export async function writeWithImage<Result>(
  context: ServiceContext,
  image: ImageInput,
  write: (tx: Queryable, imagePath: string | null) => Promise<Result>,
): Promise<Result> {
  try {
    return await context.db.transaction(async tx => write(tx, await storeImage(context, image)));
  } finally {
    // A cleanup failure must not report a committed write as failed. The next save retries it.
    await deleteUnreferencedImages(context).catch(() => undefined);
  }
}

/** Resolves to null when `path` is null or its file is missing. */
export async function readImageDataUri(
  {dataDirectory, files}: Pick<ServiceContext, 'dataDirectory' | 'files'>,
  path: string | null,
): Promise<string | null> {
  if (path === null || !(await files.pathExists(`${dataDirectory}/${path}`))) {
    return null;
  }
  const mimeType = getExtension(path) === 'png' ? 'image/png' : 'image/jpeg';
  return `data:${mimeType};base64,${await files.readFile(`${dataDirectory}/${path}`, 'base64')}`;
}
