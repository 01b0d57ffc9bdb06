import {readFileSync, writeFileSync} from 'node:fs';
import {createTestServices} from '../../../test/helpers/createTestContext';
import {openDeviceDb} from './deviceDb';
import {getRootDirectory} from './storageLayout';

let services;

beforeEach(async () => {
  services = createTestServices();
  const db = await openDeviceDb(services);
  await db.run("UPDATE Preferences SET theme = 'dark'");
  await db.close();
});

async function readTheme() {
  const db = await openDeviceDb(services);
  return (await db.get('SELECT theme FROM Preferences')).theme;
}

it('keeps preferences between launches', async () => {
  expect(await readTheme()).toBe('dark');
});

it.each([
  ['header', 0],
  ['table pages', 4096],
])('recreates a file with corrupt %s', async (_name, offset) => {
  const path = `${getRootDirectory(services.files)}/device.db`;
  writeFileSync(path, readFileSync(path).fill(0xff, offset));

  expect(await readTheme()).toBe('system');
});

it('keeps the file after a transient failure', async () => {
  jest.spyOn(services.sqlite, 'openConnection').mockRejectedValueOnce(new Error('I/O error'));

  await expect(openDeviceDb(services)).rejects.toThrow('I/O error');
  expect(await readTheme()).toBe('dark');
});
