import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import type {LaunchOptions} from 'playwright-core';

/** In order of preference. The headless shell opens a page in about half the time. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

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
  // Hinting rounds glyph widths to whole pixels, which a phone does not do.
  return {executablePath: findChromium(), args: ['--font-render-hinting=none']};
}
