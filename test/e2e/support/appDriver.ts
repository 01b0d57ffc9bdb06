import {test, type Download, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import type {Fault} from '../../../dev/previewControls';
import type {Seed} from '../../helpers/seed';
import {copyTestProfile, withProfileData} from './testProfile';

export interface DownloadedFile {
  /** The name that the recipient sees. */
  name: string;
  path: string;
}

/** Does what a user does outside the app's own screens: the camera, pickers and share sheet. */
export class AppDriver<Seeded = undefined> {
  constructor(
    readonly page: Page,
    readonly profileName: string,
    /** The result of the `seed` option. */
    readonly seeded: Seeded,
  ) {}

  /** Waits for a scanner view, then reports `code` to it once. */
  async scanCode(code: string): Promise<void> {
    await this.page.waitForFunction(() => window.previewControls.isScannerOpen());
    await this.page.evaluate(text => window.previewControls.scanCode(text), code);
  }

  /** Chooses `path` in the file or image picker that `openPicker` opens. */
  async pickFile(path: string, openPicker: () => Promise<unknown>): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(path);
  }

  /** Chooses `day` (`YYYY-MM-DD`) in the open date picker. */
  async pickDate(day: string): Promise<void> {
    const dialog = this.page.getByRole('dialog', {name: 'Date picker'});
    await dialog.getByLabel('Date').fill(day);
    await dialog.getByRole('button', {name: 'OK'}).click();
  }

  /** Returns the first file that `action` shares or saves. */
  async captureDownload(action: () => Promise<unknown>): Promise<DownloadedFile> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return saveDownload(download);
  }

  async injectFault(fault: Fault): Promise<void> {
    await this.page.evaluate(value => window.previewControls.injectFault(value), fault);
  }

  async clearFaults(): Promise<void> {
    await this.page.evaluate(() => window.previewControls.clearFaults());
  }

  /** Returns entries such as `haptics.warning` and `camera.openSettings`, oldest first. */
  getDeviceEvents(): Promise<string[]> {
    return this.page.evaluate(() => window.previewControls.getDeviceEvents());
  }

  /** Runs `callback` on a copy of the install's current data. */
  async readData<Result>(callback: Seed<Result>): Promise<Result> {
    await waitForStandIns(this.page);
    return withProfileData(copyTestProfile(this.profileName), callback);
  }

  /** Ends the app and starts it again on the same data. */
  async restart(): Promise<void> {
    await this.page.reload();
    await waitForLaunch(this.page);
  }
}

async function saveDownload(download: Download): Promise<DownloadedFile> {
  const name = download.suggestedFilename();
  const path = test.info().outputPath(randomUUID(), name);
  await download.saveAs(path);
  return {name, path};
}

export async function waitForStandIns(page: Page): Promise<void> {
  await page.waitForFunction(() => window.previewControls.getPendingCallCount() === 0);
}

export async function waitForLaunch(page: Page): Promise<void> {
  await page.locator('#root > .notice').waitFor({state: 'detached', timeout: 60_000});
}
