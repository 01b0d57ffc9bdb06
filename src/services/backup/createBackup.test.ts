import {createHash} from 'node:crypto';
import {rmSync, writeFileSync} from 'node:fs';
import {readArchive} from '../../../test/helpers/backup/editArchive';
import {dumpData, listStorageDirectories} from '../../../test/helpers/backup/inspectInstall';
import {recordSale, restoreArchive} from '../../../test/helpers/backup/installActions';
import {createSchoolInstall, launchInstall} from '../../../test/helpers/backup/testInstall';
import {listCachedFiles} from '../../../test/helpers/listCachedFiles';
import {listReferencedImagePaths} from '../imageService';
import {getProduct} from '../productService';
import {getSchool} from '../schoolService';
import {getUnsavedChanges} from './backupStatus';
import {createBackup} from './createBackup';
import {InsufficientSpaceError, InvalidBackupError, OperationCancelledError} from './errors';
import {recordBackupExport} from './exportBackup';

let install;
let platform;
let context;

beforeEach(async () => {
  install = await createSchoolInstall();
  ({platform, context} = install);
});

function expectNoLeftovers() {
  expect(listStorageDirectories(install)).toEqual(['data-1']);
  expect(listCachedFiles(install.platform.files, '.zip')).toEqual([]);
}

describe('archive', () => {
  it('is named after the local time', async () => {
    const {path} = await createBackup(platform, context);

    expect(path).toMatch(/\/canteen-backup-20270110-0941\.zip$/);
  });

  it('holds the database, the referenced images and the manifest', async () => {
    writeFileSync(`${context.dataDirectory}/images/unreferenced.jpg.partial`, 'x');

    const files = await readArchive((await createBackup(platform, context)).path);

    const imagePaths = await listReferencedImagePaths(context.db);
    expect(Object.keys(files)).toEqual(['canteen.db', ...imagePaths, 'manifest.json']);
  });

  it('has a manifest with exactly four fields', async () => {
    const files = await readArchive((await createBackup(platform, context)).path);

    expect(JSON.parse(String(files['manifest.json']))).toEqual({
      format: 1,
      schemaVersion: 1,
      createdAt: '2027-01-10T09:41:07+07:00',
      dbSha256: createHash('sha256').update(files['canteen.db']).digest('hex'),
    });
  });

  it('leaves the current data and lastBackupAt unchanged', async () => {
    const dataBefore = await dumpData(context);

    await createBackup(platform, context);

    expect(await dumpData(context)).toEqual(dataBefore);
  });

  it('reports each step in order', async () => {
    const steps = [];

    await createBackup(platform, context, {onProgress: ({step}) => steps.push(step)});

    expect(steps).toEqual(['database', 'images', 'images', 'compress', 'verify']);
  });

  it('does not count a sale made while it runs as backed up', async () => {
    const {copyFile} = platform.files;
    jest.spyOn(platform.files, 'copyFile').mockImplementationOnce(async (...paths) => {
      await recordSale(install);
      await copyFile(...paths);
    });

    const backup = await createBackup(platform, context);
    await recordBackupExport(context.db, backup);

    expect(backup.summary.saleCount).toBe(2);
    expect(await getUnsavedChanges(context.db)).toMatchObject({saleCount: 1, hasChanges: true});
  });
});

describe.each([
  ['missing', path => rmSync(path)],
  ['damaged', path => writeFileSync(path, 'damaged')],
])('%s photo', (_name, damageFile) => {
  let backup;

  beforeEach(async () => {
    damageFile(`${context.dataDirectory}/${(await getProduct(context.db, 1)).photoPath}`);
    backup = await createBackup(platform, context);
  });

  it('is left out and reported', () => {
    expect(backup).toMatchObject({imageCount: 1, omittedImageCount: 1});
  });

  it('has its path cleared in the backup only', async () => {
    const newInstall = await launchInstall();
    await restoreArchive(newInstall, backup.path);

    expect((await getProduct(newInstall.context.db, 1)).photoPath).toBeNull();
    expect((await getProduct(context.db, 1)).photoPath).not.toBeNull();
  });

  it('does not hide the next change from the backup status', async () => {
    await recordBackupExport(context.db, backup);
    await recordSale(install);

    expect((await getUnsavedChanges(context.db)).hasChanges).toBe(true);
  });
});

describe('failure', () => {
  it('rejects an empty export and leaves lastBackupAt unchanged', async () => {
    platform.zip.createArchive = async (_source, path) => writeFileSync(path, '');

    await expect(createBackup(platform, context)).rejects.toThrow(InvalidBackupError);
    expect((await getSchool(context.db)).lastBackupAt).toBeNull();
    expectNoLeftovers();
  });

  it('states the required space before writing anything', async () => {
    platform.files.getFreeByteCount = async () => 1_000;

    const error = await createBackup(platform, context).catch(reason => reason);

    expect(error).toBeInstanceOf(InsufficientSpaceError);
    expect(error.details.requiredByteCount).toBeGreaterThan(32_000_000);
    expectNoLeftovers();
  });

  it.each(['database', 'images', 'compress', 'verify'])(
    'leaves no file when cancelled at the step %s',
    async cancelledStep => {
      const controller = new AbortController();
      const onProgress = ({step}) => step === cancelledStep && controller.abort();

      const creation = createBackup(platform, context, {signal: controller.signal, onProgress});

      await expect(creation).rejects.toThrow(OperationCancelledError);
      expectNoLeftovers();
    },
  );

  it.each(['createArchive', 'extractArchive'])('interrupts a running %s', async method => {
    const controller = new AbortController();
    const cancelOperation = jest.spyOn(platform.zip, 'cancelOperation');
    const runOperation = platform.zip[method];
    platform.zip[method] = (...paths) => {
      const operation = runOperation(...paths);
      controller.abort();
      return operation;
    };

    const creation = createBackup(platform, context, {signal: controller.signal});

    await expect(creation).rejects.toThrow(OperationCancelledError);
    expect(cancelOperation).toHaveBeenCalledTimes(1);
    expectNoLeftovers();
  });
});
