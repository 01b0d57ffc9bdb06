import {readFileSync} from 'node:fs';
import {
  editArchive,
  editArchivedDatabase,
  replaceDatabase,
  replaceManifestFields,
  writeSiblingFile,
} from '../../../test/helpers/backup/editArchive';
import {dumpData, listStorageDirectories} from '../../../test/helpers/backup/inspectInstall';
import {
  exportBackup,
  recordSale,
  restoreArchive,
} from '../../../test/helpers/backup/installActions';
import {createSchoolInstall} from '../../../test/helpers/backup/testInstall';
import {getSchool} from '../schoolService';
import {InsufficientSpaceError} from './errors';
import {stageBackup} from './stageBackup';

let install;
let archivePath;
let logoPath;
let dataBefore;

beforeEach(async () => {
  install = await createSchoolInstall();
  archivePath = (await exportBackup(install)).path;
  logoPath = (await getSchool(install.context.db)).logoPath;
  dataBefore = await dumpData(install.context);
});

async function expectRefusal(path, cause, finding = '') {
  await expect(stageBackup(install.platform, path)).rejects.toMatchObject({
    details: {cause, finding: expect.stringContaining(finding)},
  });
  expect(await dumpData(install.context)).toEqual(dataBefore);
  expect(listStorageDirectories(install)).toEqual(['data-1']);
}

const renameFiles = (files, rename) =>
  Object.fromEntries(Object.entries(files).map(([name, content]) => [rename(name), content]));
const omitFile = (files, path) =>
  Object.fromEntries(Object.entries(files).filter(([name]) => name !== path));

describe('re-zipped backup', () => {
  it.each([
    ['directory entries', files => ({'images/': '', ...files})],
    ['a wrapper directory', files => renameFiles(files, name => `backup (1)/${name}`)],
    ['backslashes', files => renameFiles(files, name => `backup/${name}`.replaceAll('/', '\\'))],
    ['a ./ prefix', files => renameFiles(files, name => `./${name}`)],
    ['Windows files', files => ({...files, 'images/Thumbs.db': 'x', 'desktop.ini': 'x'})],
    [
      'macOS files',
      files => ({
        '__MACOSX/backup/._canteen.db': 'x',
        'backup/.DS_Store': 'x',
        ...renameFiles(files, name => `backup/${name}`),
      }),
    ],
  ])('restores with %s', async (_name, edit) => {
    const path = await editArchive(archivePath, edit);
    await recordSale(install);

    await restoreArchive(install, path);

    expect(await dumpData(install.context)).toEqual(dataBefore);
  });
});

describe('refusal', () => {
  it.each([
    ['an empty file', () => ''],
    ['a file of another type', () => '%PDF-1.7 '.repeat(100)],
    ['a truncated download', () => readFileSync(archivePath).subarray(0, 2_000)],
  ])('reports %s as unreadable', async (_name, getContent) => {
    await expectRefusal(writeSiblingFile(archivePath, getContent()), 'unreadable');
  });

  it.each([
    ['a missing image', files => omitFile(files, logoPath), 'incomplete', 'is missing'],
    ['a changed image', files => ({...files, [logoPath]: 'x'}), 'altered', 'does not match'],
    ['an added file', files => ({...files, 'canteen.db-wal': 'x'}), 'altered', 'not part of'],
    ['a changed database', files => ({...files, 'canteen.db': 'x'}), 'altered', 'dbSha256'],
    ['text as database', files => replaceDatabase(files, 'x'.repeat(999)), 'altered', 'database'],
    ['an empty database', files => replaceDatabase(files, ''), 'notBackup', 'schema'],
  ])('reports %s', async (_name, edit, cause, finding) => {
    await expectRefusal(await editArchive(archivePath, edit), cause, finding);
  });

  it.each([
    [{createdAt: '2027-02-10T09:41:07+07:00'}, 'altered'],
    [{schemaVersion: 99}, 'newerVersion'],
  ])('reports the manifest fields %j as %s', async (fields, cause) => {
    const path = await editArchive(archivePath, files => replaceManifestFields(files, fields));

    await expectRefusal(path, cause, Object.keys(fields)[0]);
  });

  it.each([
    ['DROP TRIGGER CountSale', 'notBackup', 'schema'],
    ['CREATE TABLE Extra (id)', 'notBackup', 'schema'],
    ['PRAGMA user_version = 99', 'altered', 'user_version'],
    ['DELETE FROM School', 'incomplete', 'School'],
    ['DELETE FROM Student', 'altered', 'foreign_key_check'],
    ['PRAGMA ignore_check_constraints = ON; UPDATE Student SET balance = -1', 'altered', 'integr'],
    ["UPDATE School SET logoPath = '../device.db'", 'incomplete', 'device.db'],
  ])('reports a database with a matching hash after %s', async (sql, cause, finding) => {
    await expectRefusal(await editArchivedDatabase(archivePath, sql), cause, finding);
  });
});

describe('lack of space', () => {
  it('is reported before extraction', async () => {
    const {files, zip} = install.platform;
    files.getFreeByteCount = async () => 1_000;
    const extractArchive = jest.spyOn(zip, 'extractArchive');

    await expect(stageBackup(install.platform, archivePath)).rejects.toThrow(
      InsufficientSpaceError,
    );
    expect(extractArchive).not.toHaveBeenCalled();
  });

  it('is not reported as damage when the disk fills during extraction', async () => {
    const {files, zip} = install.platform;
    zip.extractArchive = async () => {
      files.getFreeByteCount = async () => 0;
      throw new Error('ERR_UNZIP');
    };

    await expect(stageBackup(install.platform, archivePath)).rejects.toThrow(
      InsufficientSpaceError,
    );
  });
});
