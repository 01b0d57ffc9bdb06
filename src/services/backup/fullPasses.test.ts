import {exportBackup, restoreArchive} from '../../../test/helpers/backup/installActions';
import {createSchoolInstall, launchInstall} from '../../../test/helpers/backup/testInstall';
import {copyDevice} from '../../../test/helpers/createTestContext';
import {interceptOperations} from '../../../test/helpers/interceptOperations';

/** Operations whose cost grows with the history. */
const FULL_PASS_PATTERN =
  /VACUUM|(create|extract)Archive|integrity_check|foreign_key_check|(sha256|copyFile|readFile)(?=\(\S*\.(db|zip))/g;
const VALIDATION_PASSES = ['extractArchive', 'sha256', 'integrity_check', 'foreign_key_check'];

let install;
let operations;

beforeEach(async () => {
  const device = copyDevice((await createSchoolInstall()).platform);
  operations = [];
  install = await launchInstall(interceptOperations(device, text => operations.push(text)));
});

/** Returns the full passes since the previous call. */
function takeFullPasses() {
  return operations.splice(0).join('\n').match(FULL_PASS_PATTERN);
}

it('reads the whole database in a backup only to copy, hash, compress and validate it', async () => {
  await exportBackup(install);

  expect(takeFullPasses()).toEqual(['VACUUM', 'sha256', 'createArchive', ...VALIDATION_PASSES]);
});

it('reads the whole database in a restore only to validate it', async () => {
  const {path} = await exportBackup(install);
  takeFullPasses();

  await restoreArchive(install, path);

  expect(takeFullPasses()).toEqual(VALIDATION_PASSES);
});
