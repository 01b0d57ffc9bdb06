import {randomBytes} from 'node:crypto';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createTestContext, createTestServices} from '../helpers/createTestContext';

let services;
let documents;

beforeEach(() => {
  services = createTestServices();
  documents = services.files.documentsDirectory;
});

describe('SQLite stand-in', () => {
  const openConnection = () => services.sqlite.openConnection(`${documents}/test.db`);

  it('accepts the triggers of the schema as single statements', async () => {
    const {db} = await createTestContext();

    expect(await db.all("SELECT name FROM sqlite_schema WHERE type = 'trigger'")).not.toEqual([]);
  });

  it('accepts a semicolon inside a string literal', async () => {
    const connection = await openConnection();

    expect(await connection.execute("SELECT 'a; b' AS text;", [])).toEqual([{text: 'a; b'}]);
  });

  it('rejects two statements', async () => {
    const connection = await openConnection();

    await expect(connection.execute('SELECT 1; SELECT 2', [])).rejects.toThrow('exactly one');
  });

  it('rejects an undefined parameter', async () => {
    const connection = await openConnection();

    await expect(connection.execute('SELECT ?', [undefined])).rejects.toThrow('parameter 1');
  });

  it('rejects a database that is already open', async () => {
    await openConnection();

    await expect(openConnection()).rejects.toThrow('already open');
  });

  it('rejects a database outside the documents directory', async () => {
    const path = `${documents}/../test.db`;

    await expect(services.sqlite.openConnection(path)).rejects.toThrow('absolute path under');
  });
});

describe('files stand-in', () => {
  it.each(['copyFile', 'movePath'])('rejects %s onto an existing path', async method => {
    writeFileSync(`${documents}/a`, 'a');
    writeFileSync(`${documents}/b`, 'b');

    await expect(services.files[method](`${documents}/a`, `${documents}/b`)).rejects.toMatchObject({
      message: expect.stringContaining('already exists'),
    });
  });
});

describe('crypto stand-in', () => {
  it('hashes a file with SHA-256', async () => {
    writeFileSync(`${documents}/a`, 'abc');

    expect(await services.crypto.sha256(`${documents}/a`)).toMatch(/^ba7816bf8f01cfea/);
  });
});

describe('zip stand-in', () => {
  const content = randomBytes(300_000);
  let archivePath;

  beforeEach(async () => {
    archivePath = `${documents}/test.zip`;
    mkdirSync(`${documents}/source/images`, {recursive: true});
    writeFileSync(`${documents}/source/images/a.jpg`, content);
    await services.zip.createArchive(`${documents}/source`, archivePath);
  });

  it('lists directories and files', async () => {
    expect(await services.zip.listEntries(archivePath)).toEqual([
      {path: 'images/', isDirectory: true, byteCount: 0},
      {path: 'images/a.jpg', isDirectory: false, byteCount: content.length},
    ]);
  });

  it('extracts the original bytes', async () => {
    await services.zip.extractArchive(archivePath, `${documents}/output`);

    expect(readFileSync(`${documents}/output/images/a.jpg`).equals(content)).toBe(true);
  });

  it('rejects an entry with an altered byte', async () => {
    const archive = readFileSync(archivePath);
    archive[1000] ^= 1;
    writeFileSync(archivePath, archive);

    await expect(services.zip.extractArchive(archivePath, `${documents}/output`)).rejects.toThrow();
  });

  it('rejects an existing archive path', async () => {
    const creation = services.zip.createArchive(`${documents}/source`, archivePath);

    await expect(creation).rejects.toMatchObject({code: 'EEXIST'});
  });

  it('rejects a cancelled extraction', async () => {
    const extraction = services.zip.extractArchive(archivePath, `${documents}/output`);
    await services.zip.cancelOperation();

    await expect(extraction).rejects.toMatchObject({name: 'AbortError'});
  });
});

describe('PDF stand-in', () => {
  const html = '<p>One</p><p style="page-break-before: always">Two</p>';
  const request = {html, pageWidth: 595, pageHeight: 842};

  it('counts the pages', async () => {
    expect(await services.pdf.renderPdf(request)).toMatchObject({pageCount: 2});
  });

  it('rejects an overlapping call', async () => {
    const firstRender = services.pdf.renderPdf(request);

    await expect(services.pdf.renderPdf(request)).rejects.toThrow('previous call');
    await firstRender;
  });
});
