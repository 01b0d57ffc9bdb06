import {isDeepStrictEqual} from 'node:util';
import {dumpData, listStorageDirectories} from '../../../test/helpers/backup/inspectInstall';
import {
  exportBackup,
  recordSale,
  restoreArchive,
  undoRestore,
} from '../../../test/helpers/backup/installActions';
import {
  createSchoolInstall,
  launchInstall,
  restartInstall,
} from '../../../test/helpers/backup/testInstall';
import {copyDevice} from '../../../test/helpers/createTestContext';
import {interceptOperations} from '../../../test/helpers/interceptOperations';
import {listCachedFiles} from '../../../test/helpers/listCachedFiles';
import {TIMEOUT_MILLISECONDS} from '../../../test/helpers/runSize';
import {createBackup} from './createBackup';

jest.setTimeout(TIMEOUT_MILLISECONDS);

let originalInstall;
let archivePath;

// The active data, the previous data and the backup all differ, and a restore deletes a directory.
beforeEach(async () => {
  originalInstall = await createSchoolInstall();
  archivePath = (await exportBackup(originalInstall)).path;
  await recordSale(originalInstall);
  await restoreArchive(originalInstall, archivePath);
  await recordSale(originalInstall);
  await recordSale(originalInstall);
});

/** Runs `action` on a copy of the device, and calls `onOperation` before each of its operations. */
async function runOnCopy(action, onOperation = () => undefined) {
  const device = copyDevice(originalInstall.platform);
  let index = -1;
  let isRunning = false;
  const install = await launchInstall(
    interceptOperations(device, operation => {
      if (isRunning) {
        onOperation({index: ++index, operation, device});
      }
    }),
  );
  isRunning = true;
  const [{status}] = await Promise.allSettled([action(install)]);
  isRunning = false;
  return {install, isRejected: status === 'rejected', operationCount: index + 1};
}

function createFailureAtIndex(failedIndex) {
  return ({index, operation}) => {
    if (index === failedIndex) {
      throw new Error(`Injected failure at ${operation}`);
    }
  };
}

describe.each([
  ['backup', exportBackup],
  ['restore', install => restoreArchive(install, archivePath)],
  ['undo', undoRestore],
])('%s', (_name, action) => {
  let oldData;
  let newData;
  let operationCount;

  beforeEach(async () => {
    oldData = await dumpData(originalInstall.context);
    const run = await runOnCopy(action);
    newData = await dumpData(run.install.context);
    operationCount = run.operationCount;
    expect(newData).not.toEqual(oldData);
  });

  it('keeps the old data open when it rejects, and otherwise stores the new, for each failure', async () => {
    for (let index = 0; index < operationCount; index += 1) {
      const {install, isRejected} = await runOnCopy(action, createFailureAtIndex(index));
      const restartedInstall = await restartInstall(install);

      expect(await dumpData(restartedInstall.context)).toEqual(isRejected ? oldData : newData);
      if (isRejected) {
        expect(await dumpData(install.context)).toEqual(oldData);
      }
      [install, restartedInstall].forEach(({platform}) => platform.sqlite.closeConnections());
    }
  });

  it('restarts with exactly the old data or the new, for a kill before each operation', async () => {
    const killedDevices = [];
    await runOnCopy(action, ({device}) => killedDevices.push(copyDevice(device)));

    const outcomes = [];
    for (const device of killedDevices) {
      const install = await launchInstall(device);
      const data = await dumpData(install.context);
      outcomes.push([oldData, newData].findIndex(other => isDeepStrictEqual(data, other)));
      expect(listStorageDirectories(install).join()).not.toContain('staging');
      device.sqlite.closeConnections();
    }

    expect(outcomes.join('')).toMatch(/^0+1*$/);
  });
});

it('leaves no file of a backup that failed, for each failure', async () => {
  const action = ({platform, context}) => createBackup(platform, context);
  const {operationCount} = await runOnCopy(action);
  const earlierExportCount = listCachedFiles(originalInstall.platform.files, '.zip').length;

  for (let index = 0; index < operationCount; index += 1) {
    const {install, isRejected} = await runOnCopy(action, createFailureAtIndex(index));

    expect(listCachedFiles(install.platform.files, '.zip')).toHaveLength(
      earlierExportCount + (isRejected ? 0 : 1),
    );
    if (isRejected) {
      expect(listStorageDirectories(install)).toEqual(['data-1', 'data-2']);
    }
    install.platform.sqlite.closeConnections();
  }
});
