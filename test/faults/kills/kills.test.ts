import {createRandom} from '../../../dev/demo/random';
import {findPreviousData, readInactiveDirectory} from '../../../src/services/backup/inactiveData';
import {getSaleDetail} from '../../../src/services/historyService';
import {dumpData, listStorageDirectories} from '../../helpers/backup/inspectInstall';
import {exportBackup, recordSale, restoreArchive} from '../../helpers/backup/installActions';
import {seedSmallSchool} from '../../helpers/backup/seedSmallSchool';
import {withDeviceCopy} from '../../helpers/device';
import {createTestProduct, createTestSchool, createTestStudent} from '../../helpers/factories';
import {IS_LONG_RUN, printLongRunCounts, SEED, TIMEOUT_MILLISECONDS} from '../../helpers/runSize';
import {setUpDeviceTemplate} from '../deviceTemplate';
import {setUpChildProcess} from './runChild';
import {withRelaunchedCopy} from './withRelaunchedCopy';

jest.setTimeout(TIMEOUT_MILLISECONDS);

const runChild = setUpChildProcess();

describe('after SIGKILL while selling', () => {
  const DEVICE_COUNT = IS_LONG_RUN ? 50 : 1;
  const KILL_COUNT_PER_DEVICE = IS_LONG_RUN ? 20 : 12;
  /** About six sales and two checkpoints. */
  const MAX_KILL_INDEX = 250;

  const templateDirectory = setUpDeviceTemplate(({store}) =>
    store.initialize(async context => {
      await createTestSchool(context);
      for (const price of [500, 1_500, 4_000]) {
        await createTestProduct(context, {price, stock: 100_000});
        await createTestStudent(context, {balance: 10_000_000});
      }
    }),
  );

  function readSales(rootDirectory) {
    return withRelaunchedCopy(rootDirectory, async ({context: {db}}) => {
      const rows = await db.all('SELECT id FROM Sale ORDER BY id');
      return Promise.all(rows.map(row => getSaleDetail(db, row.id)));
    });
  }

  async function killRepeatedly(rootDirectory, random, counts) {
    let earlierSales = [];
    for (let runIndex = 0; runIndex < KILL_COUNT_PER_DEVICE; runIndex += 1) {
      const task = {type: 'sell', seed: random.getInteger(1, 1_000_000)};
      const killIndex = random.getInteger(0, MAX_KILL_INDEX);

      const {acknowledgedSales} = runChild({rootDirectory, task, killIndex});

      const sales = await readSales(rootDirectory);
      const expectedSales = [...earlierSales, ...acknowledgedSales];
      expect(sales.slice(0, expectedSales.length)).toEqual(expectedSales);
      // The sale in progress may have been committed just before the kill.
      const unacknowledgedSaleCount = sales.length - expectedSales.length;
      expect(unacknowledgedSaleCount).toBeLessThanOrEqual(1);

      earlierSales = sales;
      counts.killCount += 1;
      counts.acknowledgedSaleCount += acknowledgedSales.length;
      counts.unacknowledgedSaleCount += unacknowledgedSaleCount;
    }
  }

  it('keeps every acknowledged sale', async () => {
    const random = createRandom(SEED);
    const counts = {killCount: 0, acknowledgedSaleCount: 0, unacknowledgedSaleCount: 0};

    for (let index = 0; index < DEVICE_COUNT; index += 1) {
      await withDeviceCopy(templateDirectory, ({rootDirectory}) =>
        killRepeatedly(rootDirectory, random, counts),
      );
    }

    expect(counts.acknowledgedSaleCount).toBeGreaterThan(0);
    printLongRunCounts('Kills while selling', counts);
  });
});

describe('after SIGKILL while restoring', () => {
  const RANDOM_KILL_COUNT = 4;
  const ACTIVATION_PATTERN = /^movePath .*\/data-\d+$/;

  let archivePath;

  // The backup, the previous data and the current data all differ.
  const templateDirectory = setUpDeviceTemplate(async install => {
    await install.store.initialize(seedSmallSchool);
    archivePath = (await exportBackup(install)).path;
    await recordSale(install);
    await restoreArchive(install, archivePath);
    await recordSale(install);
    await recordSale(install);
  });

  async function dumpPreviousData(platform) {
    const {directory} = await findPreviousData(platform);
    return readInactiveDirectory(platform, directory, db =>
      dumpData({db, dataDirectory: directory}),
    );
  }

  /** Also asserts that the launch deleted the staging directories and that selling works. */
  function readDataAfterLaunch(rootDirectory) {
    return withRelaunchedCopy(rootDirectory, async install => {
      const current = await dumpData(install.context);
      const previous = await dumpPreviousData(install.platform);
      expect(listStorageDirectories(install).join()).not.toContain('staging');
      await recordSale(install);
      return {current, previous};
    });
  }

  function runTask(type, killIndex) {
    return withDeviceCopy(templateDirectory, async ({rootDirectory}) => {
      const {calls} = runChild({rootDirectory, task: {type, archivePath}, killIndex});
      return {calls, data: await readDataAfterLaunch(rootDirectory)};
    });
  }

  /** Every call in the long run. Otherwise both sides of the commit, and a seeded sample. */
  function listKillIndexes(calls, commitIndex) {
    const indexes = [...calls.keys()];
    if (IS_LONG_RUN) {
      return indexes;
    }
    const random = createRandom(SEED);
    return [
      commitIndex,
      commitIndex + 1,
      ...Array.from({length: RANDOM_KILL_COUNT}, () => random.pickItem(indexes)),
    ];
  }

  it.each(['restore', 'undo'])('has exactly the old or the new data (%s)', async type => {
    const oldData = await readDataAfterLaunch(templateDirectory);
    const {calls, data: newData} = await runTask(type, null);
    expect(newData.current).not.toEqual(oldData.current);
    expect(newData.previous).toEqual(oldData.current);
    const commitIndex = calls.findIndex(call => ACTIVATION_PATTERN.test(call));
    const killIndexes = listKillIndexes(calls, commitIndex);

    for (const killIndex of killIndexes) {
      const {data} = await runTask(type, killIndex);

      const expectedData = killIndex <= commitIndex ? oldData : newData;
      expect({killIndex, ...data}).toEqual({killIndex, ...expectedData});
    }

    printLongRunCounts(`Kills during ${type}`, {killCount: killIndexes.length, commitIndex});
  });
});
