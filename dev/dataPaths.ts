import {join} from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '..');

/** Ignored by Git, and safe to delete while the preview is stopped. */
export const DATA_DIRECTORY = join(PROJECT_DIRECTORY, '.data');

export const PROFILES_DIRECTORY = join(DATA_DIRECTORY, 'profiles');

export function getProfileDirectory(profileName: string): string {
  if (!/^[\w-]{1,64}$/.test(profileName)) {
    throw new Error(
      `Expected a profile name of 1 to 64 letters, digits, "-" or "_" but received "${profileName}"`,
    );
  }
  return join(PROFILES_DIRECTORY, profileName);
}
