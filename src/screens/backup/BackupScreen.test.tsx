import {act, screen} from '@testing-library/react-native';
import {rmSync} from 'node:fs';
import {createTestProduct} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {pressButton} from '../../../test/helpers/screens/controls';
import {getSchool} from '../../services/schoolService';

const SNAPSHOT_TIME = '2027-01-10T09:41:07+07:00';

async function renderFinishedBackup(seed) {
  const app = await renderAdminArea('Backup', seed);
  await pressButton('Back up now');
  await screen.findByText('Backup is ready');
  return app;
}

const readLastBackupAt = app => app.readData(async ({db}) => (await getSchool(db)).lastBackupAt);

it('offers the checked file without recording a backup yet', async () => {
  const app = await renderFinishedBackup();

  expect(screen.getByText('canteen-backup-20270110-0941.zip')).toBeOnTheScreen();
  expect(screen.getByText(/holds student data and the card key/)).toBeOnTheScreen();
  expect(await readLastBackupAt(app)).toBeNull();
});

it.each([
  ['Share', 'Backup shared'],
  ['Save to a folder', 'Backup saved'],
])('records the backup after %s', async (label, title) => {
  const app = await renderFinishedBackup();

  await pressButton(label);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(await readLastBackupAt(app)).toBe(SNAPSHOT_TIME);
});

it.each([
  ['Yes, it was sent', 'Backup shared', SNAPSHOT_TIME],
  ['Not yet', 'Backup is ready', null],
])('follows the answer "%s" when the share outcome is unknown', async (label, title, expected) => {
  const app = await renderFinishedBackup();
  app.platform.sharing.shareFiles.mockResolvedValue('unknown');
  await pressButton('Share');

  await pressButton(label);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(await readLastBackupAt(app)).toBe(expected);
});

it('offers the same file again for another copy', async () => {
  await renderFinishedBackup();
  await pressButton('Save to a folder');

  await pressButton('Keep another copy');
  await pressButton('Share');

  expect(await screen.findByText('Backup shared')).toBeOnTheScreen();
});

it('reports a failed save and records nothing', async () => {
  const app = await renderFinishedBackup();
  app.platform.sharing.saveFile.mockRejectedValue(new Error('Injected'));

  await pressButton('Save to a folder');

  expect(await screen.findByText('The backup was not shared or saved')).toBeOnTheScreen();
  expect(await readLastBackupAt(app)).toBeNull();
});

it('asks before leaving with a file that was not shared or saved', async () => {
  await renderFinishedBackup();

  await pressButton('Back');

  expect(await screen.findByText('Leave without a backup?')).toBeOnTheScreen();
});

it('says that a missing picture was left out', async () => {
  await renderFinishedBackup(async context => {
    const temporaryPath = `${context.files.cacheDirectory}/photo.jpg`;
    await context.files.writeTextFile(temporaryPath, 'photo');
    const product = await createTestProduct(context, {photo: {kind: 'picked', temporaryPath}});
    rmSync(`${context.dataDirectory}/${product.photoPath}`);
  });

  expect(screen.getByText('1 picture was left out')).toBeOnTheScreen();
});

it('says how much space is needed', async () => {
  const app = await renderAdminArea('Backup');
  jest.spyOn(app.platform.files, 'getFreeByteCount').mockResolvedValue(12_400_000);

  await pressButton('Back up now');

  expect(await screen.findByText(/This needs 32\.\d MB and 12\.4 MB is free/)).toBeOnTheScreen();
});

it('returns to the status without an error when cancelled', async () => {
  const app = await renderAdminArea('Backup');
  let rejectArchive;
  jest
    .spyOn(app.platform.zip, 'createArchive')
    .mockReturnValue(new Promise((_resolve, reject) => (rejectArchive = reject)));
  await pressButton('Back up now');
  await screen.findByText('Making one file');

  await pressButton('Cancel');
  await act(async () => rejectArchive(new Error('ERR_CANCELLED')));

  expect(await screen.findByRole('button', {name: 'Back up now'})).toBeOnTheScreen();
  expect(screen.queryByText('The backup was not made')).toBeNull();
});
