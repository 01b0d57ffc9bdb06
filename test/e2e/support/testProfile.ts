import {randomUUID} from 'node:crypto';
import {cpSync, mkdirSync} from 'node:fs';
import {getProfileDirectory} from '../../../dev/dataPaths';
import {getDemoTemplate} from '../../../dev/demo/demoTemplate';
import {createInstallData, withInstallData} from '../../../dev/installData';
import {createTestSchool} from '../../helpers/factories';
import type {Seed} from '../../helpers/seed';
import {createNodeServices} from '../../platform/nodeServices';
import {createTestClock, TEST_TIMESTAMP} from '../../platform/testClock';
import {TEST_PROFILE_PREFIX} from './testAddress';

/** `school` has completed the setup wizard and holds nothing else. */
export type TestScenario = 'empty' | 'school' | 'demo';

function createProfileName(): string {
  return TEST_PROFILE_PREFIX + randomUUID();
}

function createProfilePlatform(profileName: string) {
  return {...createNodeServices(getProfileDirectory(profileName)), clock: createTestClock()};
}

/** Returns the name of a new profile. */
export async function createTestProfile(scenario: TestScenario): Promise<string> {
  const profileName = createProfileName();
  const rootDirectory = getProfileDirectory(profileName);
  mkdirSync(rootDirectory, {recursive: true});
  if (scenario === 'demo') {
    cpSync(await getDemoTemplate('test', TEST_TIMESTAMP), rootDirectory, {recursive: true});
  } else if (scenario === 'school') {
    await createInstallData(createProfilePlatform(profileName), createTestSchool);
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
  const platform = createProfilePlatform(profileName);
  return withInstallData(platform, context => callback({...context, clock: platform.clock}));
}
