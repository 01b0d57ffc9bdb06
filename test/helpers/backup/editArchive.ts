import {createHash, randomUUID} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter} from '@zip.js/zip.js';
import {Database} from 'node-sqlite3-wasm';

/** Contents by entry name. A name that ends with a slash is a directory entry. */
export type ArchiveFiles = Record<string, Uint8Array | string>;

export async function readArchive(path: string): Promise<ArchiveFiles> {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(readFileSync(path))));
  const files: ArchiveFiles = {};
  for (const entry of await reader.getEntries()) {
    if (!entry.directory) {
      files[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
    }
  }
  return files;
}

/** Writes a new file into the directory of `siblingPath`, and returns its path. */
export function writeSiblingFile(siblingPath: string, content: Uint8Array | string): string {
  const path = join(dirname(siblingPath), randomUUID());
  writeFileSync(path, content);
  return path;
}

/** Unzips and zips again, with valid checksums. Returns the path of the new archive. */
export async function editArchive(
  path: string,
  edit: (files: ArchiveFiles) => ArchiveFiles,
): Promise<string> {
  const writer = new ZipWriter(new Uint8ArrayWriter());
  for (const [name, content] of Object.entries(edit(await readArchive(path)))) {
    const bytes = new Uint8Array(Buffer.from(content));
    await writer.add(name, name.endsWith('/') ? undefined : new Uint8ArrayReader(bytes));
  }
  return writeSiblingFile(path, await writer.close());
}

export function replaceManifestFields(files: ArchiveFiles, fields: object): ArchiveFiles {
  const manifest = {...JSON.parse(String(files['manifest.json'])), ...fields};
  return {...files, 'manifest.json': JSON.stringify(manifest)};
}

/** Updates `dbSha256` too, so that the checks after the hash are reached. */
export function replaceDatabase(files: ArchiveFiles, database: Uint8Array | string): ArchiveFiles {
  const dbSha256 = createHash('sha256').update(database).digest('hex');
  return replaceManifestFields({...files, 'canteen.db': database}, {dbSha256});
}

export function editArchivedDatabase(path: string, sql: string): Promise<string> {
  return editArchive(path, files => {
    const databasePath = writeSiblingFile(path, files['canteen.db'] ?? '');
    const database = new Database(databasePath);
    database.exec(`PRAGMA locking_mode = EXCLUSIVE; PRAGMA foreign_keys = OFF; ${sql}`);
    database.close();
    return replaceDatabase(files, readFileSync(databasePath));
  });
}
