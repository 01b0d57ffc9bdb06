import {openDb} from '../../../src/database/db';
import {createI18n} from '../../../src/i18n/createI18n';
import {en} from '../../../src/i18n/en';
import {getErrorMessage} from '../../../src/i18n/getErrorMessage';
import {id} from '../../../src/i18n/id';
import {topUpBalance} from '../../../src/services/balanceService';
import {getPreferences} from '../../../src/services/preferenceService';
import {openDeviceDb} from '../../../src/services/storage/deviceDb';
import {getDatabasePath, listDataDirectories} from '../../../src/services/storage/storageLayout';
import {dumpData} from '../../helpers/backup/inspectInstall';
import {withDeviceCopy} from '../../helpers/device';
import {findInvariantViolations} from '../../helpers/findInvariantViolations';
import {interceptOperations} from '../../helpers/interceptOperations';
import {printLongRunCounts} from '../../helpers/runSize';
import {setUpDeviceTemplate} from '../deviceTemplate';
import {FAULTS} from './faults';
import {seedWriteCases, WRITE_CASES} from './writeCases';

const translators = [createI18n('en').t, createI18n('id').t];
const templateDirectory = setUpDeviceTemplate(({store}) => store.initialize(seedWriteCases));
const failureCounts = {};

afterAll(() => printLongRunCounts('Failed writes', failureCounts));

async function openTarget(device) {
  const onStatement = jest.fn();
  const {sqlite} = interceptOperations(device, onStatement);
  const [dataDirectory] = await listDataDirectories(device.files);
  const db = await openDb(sqlite, getDatabasePath(dataDirectory));
  const deviceDb = await openDeviceDb({...device, sqlite});
  return {...device, db, deviceDb, dataDirectory, onStatement};
}

async function readData(target) {
  return {...(await dumpData(target)), preferences: await getPreferences(target.deviceDb)};
}

function readDataAfterRestart({rootDirectory}) {
  return withDeviceCopy(rootDirectory, async device => readData(await openTarget(device)));
}

/** Resolves to the write's error, or to null when `index` is past the write's last step. */
async function attemptWrite(target, write, fault, index) {
  const clearFault = await fault.inject(target, index);
  try {
    await write(target);
    return null;
  } catch (error) {
    return error;
  } finally {
    await clearFault();
  }
}

/** Fails `write` at one step after another until it succeeds. Returns the number of failures. */
async function expectCleanFailures(target, write, fault) {
  const expectedMessages = [en, id].map(({errors}) => errors.storage[fault.failure]);
  for (let index = 0; ; index += 1) {
    const dataBefore = await readData(target);

    const error = await attemptWrite(target, write, fault, index);

    const data = await readData(target);
    if (error === null || fault.interruptsCommit) {
      expect(await readDataAfterRestart(target)).toEqual(data);
    }
    if (error === null) {
      expect(data).not.toEqual(dataBefore);
      return index;
    }
    // An unreferenced image file may remain until the next save.
    expect(data).toMatchObject(dataBefore);
    expect(translators.map(t => getErrorMessage(t, error))).toEqual(expectedMessages);
    await topUpBalance(target, {studentId: 1, amount: 1_000, note: null});
  }
}

describe.each(FAULTS)('when $name', fault => {
  it.each(WRITE_CASES)('$name is recorded completely or not at all', ({prepare, write}) =>
    withDeviceCopy(templateDirectory, async device => {
      const target = await openTarget(device);
      await prepare?.(target);
      await fault.prepare?.(target);

      const failureCount = await expectCleanFailures(target, write, fault);

      expect(failureCount).toBeGreaterThan(0);
      expect(await findInvariantViolations(target.db)).toEqual([]);
      failureCounts[fault.name] = (failureCounts[fault.name] ?? 0) + failureCount;
    }),
  );
});
