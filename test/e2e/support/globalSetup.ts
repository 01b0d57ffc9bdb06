import {mkdirSync, readdirSync, rmSync} from 'node:fs';
import {getProfileDirectory, PROFILES_DIRECTORY} from '../../../dev/dataPaths';
import {getDemoTemplate} from '../../../dev/demo/demoTemplate';
import {TEST_TIMESTAMP} from '../../platform/testClock';
import {TEST_PROFILE_PREFIX} from './testAddress';

/** Deletes the previous run's profiles, and builds the demo school before any worker needs it. */
export default async function prepareRun(): Promise<void> {
  mkdirSync(PROFILES_DIRECTORY, {recursive: true});
  readdirSync(PROFILES_DIRECTORY)
    .filter(name => name.startsWith(TEST_PROFILE_PREFIX))
    .forEach(name => rmSync(getProfileDirectory(name), {recursive: true}));
  await getDemoTemplate('test', TEST_TIMESTAMP);
}
