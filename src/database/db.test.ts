import fs, {writeFileSync} from 'node:fs';
import {createTestServices} from '../../test/helpers/createTestContext';
import {openDb} from './db';

const INSERT_NOTE = 'INSERT INTO Note (text) VALUES (?)';

let services;
let db;

beforeEach(async () => {
  services = createTestServices();
  db = await openDb(services.sqlite, `${services.files.documentsDirectory}/test.db`);
  await db.run('CREATE TABLE Note (text TEXT NOT NULL UNIQUE) STRICT');
});

async function listNotes() {
  return (await db.all('SELECT text FROM Note ORDER BY rowid')).map(row => row.text);
}

it.each([
  ['journal_mode', 'wal'],
  ['locking_mode', 'exclusive'],
  ['synchronous', 2],
  ['foreign_keys', 1],
  ['temp_store', 2],
])('opens with %s = %s', async (pragma, expected) => {
  expect(await db.get(`PRAGMA ${pragma}`)).toEqual({[pragma]: expected});
});

describe('transaction', () => {
  it("rolls back and rethrows the callback's own error", async () => {
    const error = new RangeError('rejected');

    const result = db.transaction(async tx => {
      await tx.run(INSERT_NOTE, ['first']);
      throw error;
    });

    await expect(result).rejects.toBe(error);
    expect(await listNotes()).toEqual([]);
  });

  it('keeps a concurrent write out of a transaction that rolls back', async () => {
    const transaction = db.transaction(async tx => {
      await tx.run(INSERT_NOTE, ['inside']);
      await new Promise(resolve => setImmediate(resolve));
      throw new Error('rejected');
    });

    await Promise.allSettled([transaction, db.run(INSERT_NOTE, ['outside'])]);

    expect(await listNotes()).toEqual(['outside']);
  });

  it('rolls back when COMMIT fails', async () => {
    await db.run('CREATE TABLE Tag (text REFERENCES Note (text) DEFERRABLE INITIALLY DEFERRED)');

    const result = db.transaction(tx => tx.run("INSERT INTO Tag VALUES ('missing')"));

    await expect(result).rejects.toMatchObject({details: {failure: 'constraint'}});
    expect(await db.all('SELECT * FROM Tag')).toEqual([]);
  });
});

it('completes queued queries before closing', async () => {
  const write = db.transaction(tx => tx.run(INSERT_NOTE, ['queued']));

  await db.close();

  await expect(write).resolves.toBeUndefined();
});

describe('storage errors', () => {
  it('reports a full database and accepts the next write that fits', async () => {
    await db.run('PRAGMA max_page_count = 4');

    const result = db.transaction(tx => tx.run(INSERT_NOTE, ['x'.repeat(100_000)]));

    await expect(result).rejects.toMatchObject({details: {failure: 'diskFull'}});
    await db.transaction(tx => tx.run(INSERT_NOTE, ['short']));
    expect(await listNotes()).toEqual(['short']);
  });

  it('keeps reading while the file system refuses writes', async () => {
    await db.run(INSERT_NOTE, ['earlier']);
    const writeSpy = jest.spyOn(fs, 'writeSync').mockImplementation(() => {
      throw new Error('Injected failure of fs.writeSync');
    });

    const [write, read] = await Promise.allSettled([db.run(INSERT_NOTE, ['later']), listNotes()]);

    writeSpy.mockRestore();
    expect(write.reason).toMatchObject({details: {failure: 'io'}});
    expect(read.value).toEqual(['earlier']);
  });

  it('reports a violated constraint', async () => {
    await expect(db.run(INSERT_NOTE, [null])).rejects.toMatchObject({
      details: {failure: 'constraint'},
    });
  });

  it('reports a file that is not a database', async () => {
    const path = `${services.files.documentsDirectory}/text.db`;
    writeFileSync(path, 'plain text '.repeat(100));

    await expect(openDb(services.sqlite, path)).rejects.toMatchObject({
      details: {failure: 'corrupt'},
    });
  });
});
