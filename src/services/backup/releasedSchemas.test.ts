import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {restoreArchive} from '../../../test/helpers/backup/installActions';
import {launchInstall} from '../../../test/helpers/backup/testInstall';
import {getSchemaVersion} from '../../database/migrate';
import {SCHEMA_VERSION} from '../../database/migrations';
import {getDataSummary} from './dataSummary';

// A further migration makes every released schema an older one, as the next release will.
jest.mock('../../database/migrations', () => {
  const {CANTEEN_MIGRATIONS} = jest.requireActual('../../database/migrations');
  const migrations = [...CANTEEN_MIGRATIONS, ['ALTER TABLE Product ADD COLUMN category TEXT']];
  return {CANTEEN_MIGRATIONS: migrations, SCHEMA_VERSION: migrations.length};
});

const FIXTURE_PATHS = Array.from(
  {length: SCHEMA_VERSION - 1},
  (_, index) => `test/fixtures/backups/schema-${index + 1}.zip`,
);

function runVerifyScript(path) {
  return spawnSync('npm', ['run', '--silent', 'backup:verify', '--', path], {encoding: 'utf8'});
}

describe.each(FIXTURE_PATHS)('%s', path => {
  it('restores with its rows and images, migrated to the current schema', async () => {
    const install = await launchInstall();

    await restoreArchive(install, path);

    const {db, dataDirectory} = install.context;
    expect(await getSchemaVersion(db)).toBe(SCHEMA_VERSION);
    expect(await getDataSummary(db)).toMatchObject({saleCount: 2, totalBalance: 16_000});
    expect(readdirSync(`${dataDirectory}/images`)).toHaveLength(2);
  });

  it('passes npm run backup:verify', () => {
    expect(runVerifyScript(path)).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/Balances: +Rp16,000/),
    });
  });
});

it('fails npm run backup:verify with the cause for another file', () => {
  expect(runVerifyScript('package.json')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Cause: not a zip file'),
  });
});
