import {launchInstall, type TestInstall} from '../../helpers/backup/testInstall';
import {withDeviceCopy} from '../../helpers/device';
import {findInvariantViolations} from '../../helpers/findInvariantViolations';

/**
 * Launches the app on a copy of the device, asserts that its database is sound, and runs
 * `callback`. The original keeps its WAL, so that the next child process has to recover it too.
 */
export function withRelaunchedCopy<Result>(
  rootDirectory: string,
  callback: (install: TestInstall) => Promise<Result>,
): Promise<Result> {
  return withDeviceCopy(rootDirectory, async device => {
    const install = await launchInstall(device);
    const {db} = install.context;
    expect(await db.all('PRAGMA integrity_check')).toEqual([{integrity_check: 'ok'}]);
    expect(await findInvariantViolations(db)).toEqual([]);
    return callback(install);
  });
}
