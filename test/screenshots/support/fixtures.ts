import type {Page} from '@playwright/test';
import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {PROJECT_DIRECTORY} from '../../../dev/dataPaths';
import {waitForStandIns} from '../../e2e/support/appDriver';
import {expect, test as base} from '../../e2e/support/fixtures';
import {findScreenProblems} from './findScreenProblems';

const SETTLE_INTERVAL_MILLISECONDS = 200;
/** A loading state can animate without end. */
const MAX_ATTEMPT_COUNT = 6;

/** Repeats until two screenshots are equal, which lets queries, images and animations finish. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let previousImage: Buffer = Buffer.alloc(0);
  for (let attempt = 1; ; attempt++) {
    await waitForStandIns(page);
    await page.waitForTimeout(SETTLE_INTERVAL_MILLISECONDS);
    const image = await page.screenshot();
    if (image.equals(previousImage) || attempt === MAX_ATTEMPT_COUNT) {
      return image;
    }
    previousImage = image;
  }
}

interface Fixtures {
  /** Audits the screen and writes `screenshots/<variant>/<name>.png`. */
  capture: (name: string, targetPage?: Page) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  async capture({page}, use, testInfo) {
    const outputDirectory = join(PROJECT_DIRECTORY, 'screenshots', testInfo.project.name);
    await mkdir(outputDirectory, {recursive: true});
    await use(async (name, targetPage = page) => {
      await writeFile(
        join(outputDirectory, `${name}.png`),
        await takeSettledScreenshot(targetPage),
      );
      expect.soft(await targetPage.evaluate(findScreenProblems), name).toEqual([]);
    });
  },
});

export {expect};
