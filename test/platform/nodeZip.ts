import {mkdir, open, readdir, stat, type FileHandle} from 'node:fs/promises';
import {dirname, join, resolve} from 'node:path';
import {configure, Reader, ZipReader, ZipWriter, type Entry} from '@zip.js/zip.js';
import type {Zip} from '../../src/platform/types';
import {assertInsideDirectory} from './paths';

configure({useWebWorkers: false});

/** Reads byte ranges on demand, so that no file is held in memory. */
class FileHandleReader extends Reader<FileHandle> {
  constructor(private readonly handle: FileHandle) {
    super(handle);
  }

  async init(): Promise<void> {
    await super.init?.();
    this.size = (await this.handle.stat()).size;
  }

  async readUint8Array(index: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - index)));
    await this.handle.read(bytes, 0, bytes.length, index);
    return bytes;
  }
}

async function withFile<Result>(
  path: string,
  flags: 'r' | 'w' | 'wx',
  callback: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
  const handle = await open(path, flags);
  try {
    return await callback(handle);
  } finally {
    await handle.close();
  }
}

function createFileStream(handle: FileHandle): WritableStream<Uint8Array> {
  return new WritableStream({write: chunk => handle.appendFile(chunk)});
}

function withEntries<Result>(
  archivePath: string,
  callback: (entries: Entry[]) => Promise<Result>,
): Promise<Result> {
  return withFile(archivePath, 'r', async handle => {
    const reader = new ZipReader(new FileHandleReader(handle), {checkCrc32: true});
    return callback(await reader.getEntries());
  });
}

async function writeArchive(source: string, archive: FileHandle, signal: AbortSignal) {
  const writer = new ZipWriter(createFileStream(archive), {signal});
  for (const name of (await readdir(source, {recursive: true})).sort()) {
    const path = join(source, name);
    if ((await stat(path)).isDirectory()) {
      // Android lists every directory.
      await writer.add(`${name}/`, undefined, {directory: true});
    } else {
      await withFile(path, 'r', handle => writer.add(name, new FileHandleReader(handle)));
    }
  }
  await writer.close();
}

async function extractEntries(entries: Entry[], destination: string, signal: AbortSignal) {
  await mkdir(destination, {recursive: true});
  for (const entry of entries) {
    const path = resolve(destination, entry.filename);
    assertInsideDirectory(path, destination);
    // Android does not extract empty directories.
    if (!entry.directory) {
      await mkdir(dirname(path), {recursive: true});
      await withFile(path, 'w', handle => entry.getData(createFileStream(handle), {signal}));
    }
  }
}

export function createNodeZip(documentsDirectory: string): Zip {
  let abortController = new AbortController();

  return {
    createArchive(sourceDirectory, archivePath) {
      const {signal} = abortController;
      return withFile(archivePath, 'wx', handle => writeArchive(sourceDirectory, handle, signal));
    },
    listEntries: archivePath =>
      withEntries(archivePath, async entries =>
        entries.map(entry => ({
          path: entry.filename,
          isDirectory: entry.directory,
          byteCount: entry.uncompressedSize,
        })),
      ),
    async extractArchive(archivePath, destinationDirectory) {
      assertInsideDirectory(destinationDirectory, documentsDirectory);
      const {signal} = abortController;
      await withEntries(archivePath, entries =>
        extractEntries(entries, destinationDirectory, signal),
      );
    },
    async cancelOperation() {
      abortController.abort();
      abortController = new AbortController();
    },
  };
}
