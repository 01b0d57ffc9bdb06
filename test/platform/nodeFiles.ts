import {constants, existsSync, mkdirSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import type {DirectoryEntry, Files} from '../../src/platform/types';
import {assertPathIsUnused} from './paths';

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const names = await fs.readdir(path);
  return Promise.all(
    names.map(async name => {
      const stats = await fs.stat(join(path, name));
      return {name, isDirectory: stats.isDirectory(), byteCount: stats.size};
    }),
  );
}

/** Creates the documents and cache directories under `rootDirectory`. */
export function createNodeFiles(rootDirectory: string): Files {
  const documentsDirectory = join(rootDirectory, 'documents');
  const cacheDirectory = join(rootDirectory, 'cache');
  mkdirSync(documentsDirectory, {recursive: true});
  mkdirSync(cacheDirectory, {recursive: true});

  async function createDirectory(path: string): Promise<void> {
    await fs.mkdir(path, {recursive: true});
  }

  return {
    documentsDirectory,
    cacheDirectory,
    pathExists: async path => existsSync(path),
    createDirectory,
    // The native call is a mkdir with an iOS attribute that has no equivalent here.
    excludeFromCloudBackup: createDirectory,
    listDirectory,
    getFileSize: async path => (await fs.stat(path)).size,
    copyFile: (sourcePath, destinationPath) =>
      fs.copyFile(sourcePath, destinationPath, constants.COPYFILE_EXCL),
    async movePath(sourcePath, destinationPath) {
      assertPathIsUnused(destinationPath);
      await fs.rename(sourcePath, destinationPath);
    },
    deletePath: path => fs.rm(path, {recursive: true, force: true}),
    readFile: (path, encoding) => fs.readFile(path, encoding),
    writeTextFile: (path, text) => fs.writeFile(path, text),
    async getFreeByteCount() {
      const stats = await fs.statfs(rootDirectory);
      return stats.bavail * stats.bsize;
    },
    getImageUri: path => pathToFileURL(path).href,
  };
}
