import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import type {LaunchOptions} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name => directories.map(directory => join(directory, name))).find(
      path => existsSync(path),
    );
  if (executablePath === undefined) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Playwright's default arguments already disable Chromium's background networking. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {executablePath: findChromium()};
}
