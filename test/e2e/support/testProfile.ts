import {randomUUID} from 'node:crypto';
import {cpSync, mkdirSync} from 'node:fs';
import {getProfileDirectory} from '../../../dev/dataPaths';
import {getDemoTemplate} from '../../../dev/demo/demoTemplate';
import {createInstallData} from '../../../dev/installData';
import {createDevice, withDeviceData} from '../../helpers/device';
import {createTestSchool} from '../../helpers/factories';
import type {Seed} from '../../helpers/seed';
import {TEST_TIMESTAMP} from '../../platform/testClock';
import {TEST_PROFILE_PREFIX} from './testAddress';

/** `school` has completed the setup wizard and holds nothing else. */
export type TestScenario = 'empty' | 'school' | 'demo';

function createProfileName(): string {
  return TEST_PROFILE_PREFIX + randomUUID();
}

/** Returns the name of a new profile. */
export async function createTestProfile(scenario: TestScenario): Promise<string> {
  const profileName = createProfileName();
  const rootDirectory = getProfileDirectory(profileName);
  mkdirSync(rootDirectory, {recursive: true});
  if (scenario === 'demo') {
    cpSync(await getDemoTemplate('test', TEST_TIMESTAMP), rootDirectory, {recursive: true});
  } else if (scenario === 'school') {
    await createInstallData(createDevice(rootDirectory), createTestSchool);
  }
  return profileName;
}

/** Returns the name of the copy. */
export function copyTestProfile(sourceName: string): string {
  const copyName = createProfileName();
  cpSync(getProfileDirectory(sourceName), getProfileDirectory(copyName), {recursive: true});
  return copyName;
}

/** No page may have the profile open. */
export function withProfileData<Result>(
  profileName: string,
  callback: Seed<Result>,
): Promise<Result> {
  return withDeviceData(createDevice(getProfileDirectory(profileName)), callback);
}
