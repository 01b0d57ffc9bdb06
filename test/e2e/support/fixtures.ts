import {test as base, expect} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {Fault} from '../../../dev/previewControls';
import {createI18n, getDeviceLanguage} from '../../../src/i18n/createI18n';
import {createFormatter} from '../../../src/utils/format';
import type {Seed} from '../../helpers/seed';
import {TEST_TIMESTAMP} from '../../platform/testClock';
import {AppDriver, waitForLaunch} from './appDriver';
import {watchForProblems} from './pageProblems';
import {createTestProfile, withProfileData, type TestScenario} from './testProfile';

export interface OpenAppOptions<Seeded> {
  /** Defaults to `school`. */
  scenario?: TestScenario;
  /** Runs before the app starts. The `empty` scenario has no database to seed. */
  seed?: Seed<Seeded>;
  /** Runs on the closed data directory, after `seed`. */
  alterFiles?: (dataDirectory: string) => unknown;
  /** The app's time at launch, from which its clock runs on. Defaults to `TEST_TIMESTAMP`. */
  time?: string;
  camera?: 'denied';
  /** `unknown` is what Android reports. */
  share?: 'unknown';
  /** Apply from the launch, and again after a restart. */
  faults?: Fault[];
}

type OpenApp = <Seeded = undefined>(options?: OpenAppOptions<Seeded>) => Promise<AppDriver<Seeded>>;

interface Fixtures {
  /** Opens a new install: in `page` on the first call, and in a new page on later calls. */
  openApp: OpenApp;
  /** The app's messages, in the language of the project's locale. */
  t: TFunction;
  format: ReturnType<typeof createFormatter>;
  /** Keeps a console message or page error that the test provokes from failing it. */
  allowProblem: (pattern: RegExp) => void;
  /** Whether the app has the safe-area insets of a status bar and a gesture bar. */
  hasInsets: boolean;
  /** The system font size that the preview imitates. */
  fontScale: number;
}

function createAppUrl(
  profileName: string,
  options: OpenAppOptions<unknown>,
  {hasInsets, fontScale}: Pick<Fixtures, 'hasInsets' | 'fontScale'>,
): string {
  const parameters = new URLSearchParams({
    profile: profileName,
    controls: 'hidden',
    insets: String(hasInsets),
    fontScale: String(fontScale),
    clockOffset: String(Date.parse(options.time ?? TEST_TIMESTAMP) - Date.now()),
    camera: options.camera ?? 'granted',
    share: options.share ?? 'completed',
    faults: JSON.stringify(options.faults ?? []),
  });
  return `/app.html?${parameters}`;
}

export const test = base.extend<Fixtures>({
  hasInsets: [false, {option: true}],
  fontScale: [1, {option: true}],

  t: ({locale}, use) => use(createI18n(getDeviceLanguage(locale ?? '')).t),

  format: ({locale}, use) => use(createFormatter(getDeviceLanguage(locale ?? ''))),

  allowProblem: [
    async ({context}, use) => {
      const problems = watchForProblems(context);
      const allowedPatterns: RegExp[] = [];
      await use(pattern => allowedPatterns.push(pattern));
      expect(
        problems.filter(problem => !allowedPatterns.some(pattern => pattern.test(problem))),
      ).toEqual([]);
    },
    {auto: true},
  ],

  async openApp({context, page: firstPage, hasInsets, fontScale}, use) {
    const unusedPages = [firstPage];
    await use(async <Seeded>(options: OpenAppOptions<Seeded> = {}) => {
      const {scenario = 'school', seed, alterFiles} = options;
      const profileName = await createTestProfile(scenario);
      const seeded = (seed && (await withProfileData(profileName, seed))) as Seeded;
      await alterFiles?.(await withProfileData(profileName, async data => data.dataDirectory));

      const page = unusedPages.pop() ?? (await context.newPage());
      await page.goto(createAppUrl(profileName, options, {hasInsets, fontScale}));
      await waitForLaunch(page);
      return new AppDriver(page, profileName, seeded);
    });
  },
});

export {expect};
