import fc from 'fast-check';
import {readFileSync, writeFileSync} from 'node:fs';
import {dumpData} from '../../../test/helpers/backup/inspectInstall';
import {exportBackup} from '../../../test/helpers/backup/installActions';
import {createSchoolInstall} from '../../../test/helpers/backup/testInstall';
import {IS_LONG_RUN, SEED, TIMEOUT_MILLISECONDS} from '../../../test/helpers/runSize';
import {InvalidBackupError} from './errors';
import {readInactiveDirectory} from './inactiveData';
import {stageBackup} from './stageBackup';

const SAMPLE_SIZE = 120;

jest.setTimeout(TIMEOUT_MILLISECONDS);

let platform;
let archivePath;
let archive;
let expectedData;

beforeEach(async () => {
  const install = await createSchoolInstall();
  platform = install.platform;
  archivePath = (await exportBackup(install)).path;
  archive = readFileSync(archivePath);
  expectedData = await dumpData(install.context);
});

/** Every offset in the long run, and a seeded sample otherwise. */
function listOffsets() {
  const offsets = [...archive.keys()];
  const options = {seed: SEED, numRuns: SAMPLE_SIZE, unbiased: true};
  return IS_LONG_RUN ? offsets : fc.sample(fc.constantFrom(...offsets), options);
}

async function expectRefusalOrIdenticalData(bytes) {
  writeFileSync(archivePath, bytes);
  const result = await stageBackup(platform, archivePath).catch(error => error);
  if (result instanceof Error) {
    expect(result).toBeInstanceOf(InvalidBackupError);
    return;
  }
  const {dataDirectory, stagingDirectory} = result;
  const readData = db => dumpData({db, dataDirectory});
  expect(await readInactiveDirectory(platform, dataDirectory, readData)).toEqual(expectedData);
  await platform.files.deletePath(stagingDirectory);
}

it('refuses an archive with one altered byte, or yields identical data', async () => {
  for (const offset of listOffsets()) {
    const bytes = Buffer.from(archive);
    bytes[offset] ^= 1 + (offset % 255);

    await expectRefusalOrIdenticalData(bytes);
  }
});

it('refuses a truncated archive, or yields identical data', async () => {
  for (const byteCount of listOffsets()) {
    await expectRefusalOrIdenticalData(archive.subarray(0, byteCount));
  }
});
