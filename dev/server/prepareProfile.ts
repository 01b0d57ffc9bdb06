import {cpSync, existsSync} from 'node:fs';
import {systemClock} from '../../src/platform/systemClock';
import {getTimestamp} from '../../src/utils/calendar';
import {getProfileDirectory} from '../dataPaths';
import {getDemoTemplate, getDemoVersion} from '../demo/demoTemplate';
import type {Scenario} from '../protocol';

const startTimestamp = getTimestamp(systemClock);

/** Shared, so that pages that open during the build wait for the same one. */
let templatePromise: Promise<string> | undefined;

/** Returns the root directory of a profile. An existing profile keeps its data. */
export async function prepareProfile(
  profileName: string | null,
  scenario: Scenario,
): Promise<string> {
  // The default profile is new each day, so that the demo school's sales stay recent.
  const defaultName = `${scenario}-${getDemoVersion(startTimestamp)}`;
  const rootDirectory = getProfileDirectory(profileName ?? defaultName);
  if (scenario === 'demo' && !existsSync(rootDirectory)) {
    templatePromise ??= getDemoTemplate('preview', startTimestamp);
    cpSync(await templatePromise, rootDirectory, {recursive: true, force: false});
  }
  return rootDirectory;
}
