import {createTestServices} from '../../test/helpers/createTestContext';
import {StorageError} from '../models/errors';
import {openDb} from './db';
import {applyMigrations, getSchemaVersion} from './migrate';

const FIRST_MIGRATION = ['CREATE TABLE Note (text TEXT)', "INSERT INTO Note VALUES ('first')"];
const SECOND_MIGRATION = ["INSERT INTO Note VALUES ('second')"];

let db;

beforeEach(async () => {
  const {sqlite, files} = createTestServices();
  db = await openDb(sqlite, `${files.documentsDirectory}/test.db`);
});

it('applies only the pending migrations', async () => {
  await applyMigrations(db, [FIRST_MIGRATION]);

  await applyMigrations(db, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await db.all('SELECT text FROM Note')).toEqual([{text: 'first'}, {text: 'second'}]);
  expect(await getSchemaVersion(db)).toBe(2);
});

it('stays at the last complete version when a migration fails', async () => {
  const failingMigration = [...SECOND_MIGRATION, 'DROP TABLE Missing'];

  await expect(applyMigrations(db, [FIRST_MIGRATION, failingMigration])).rejects.toThrow(
    StorageError,
  );

  expect(await db.all('SELECT text FROM Note')).toEqual([{text: 'first'}]);
  expect(await getSchemaVersion(db)).toBe(1);
});
