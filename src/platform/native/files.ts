import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {DirectoryEntry, Files} from '../types';
import {convertPathToUri} from './fileUri';

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const items = await readDir(path);
  return items.map(item => ({
    name: item.name,
    isDirectory: item.isDirectory(),
    byteCount: item.size,
  }));
}

async function deletePath(path: string): Promise<void> {
  // unlink rejects a missing path, with a different error code on each platform.
  if (await exists(path)) {
    await unlink(path);
  }
}

export const files: Files = {
  documentsDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  pathExists: exists,
  createDirectory: mkdir,
  // Android ignores this option; its manifest disables backup for the whole app.
  excludeFromCloudBackup: path => mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
  listDirectory,
  getFileSize: async path => (await stat(path)).size,
  copyFile,
  movePath: moveFile,
  deletePath,
  readFile,
  writeTextFile: writeFile,
  getFreeByteCount: async () => (await getFSInfo()).freeSpace,
  getImageUri: convertPathToUri,
};
