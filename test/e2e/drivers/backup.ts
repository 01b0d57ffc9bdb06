import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {AppDriver, DownloadedFile} from '../support/appDriver';
import {AdminUnlockDriver} from './adminUnlock';
import {DashboardDriver} from './dashboard';

/** The Backup and Restore screens. */
export class BackupDriver {
  private readonly page: Page;

  constructor(
    private readonly app: AppDriver<unknown>,
    private readonly t: TFunction,
  ) {
    this.page = app.page;
  }

  /** From the Dashboard, with a locked session. */
  async unlockAndOpen(): Promise<void> {
    await new DashboardDriver(this.page, this.t).openArea('backup');
    await new AdminUnlockDriver(this.page, this.t).submitPassword();
  }

  async startBackup(): Promise<void> {
    await this.clickButton(this.t('backup.start'));
  }

  exportFile(method: 'share' | 'save'): Promise<DownloadedFile> {
    return this.app.captureDownload(() => this.clickButton(this.t(`backup.${method}`)));
  }

  /** Makes and saves a backup, then returns to the previous screen. */
  async downloadBackup(): Promise<DownloadedFile> {
    await this.startBackup();
    const file = await this.exportFile('save');
    await this.clickButton(this.t('common.done'));
    return file;
  }

  /** From the Backup screen, the wizard or the database error screen. */
  async openRestore(): Promise<void> {
    await this.clickButton(this.t('restore.options.file'));
  }

  async openUndo(): Promise<void> {
    await this.clickButton(this.t('restore.undoTitle'));
  }

  async chooseFile(path: string): Promise<void> {
    await this.app.pickFile(path, () => this.clickButton(this.t('restore.chooseFile')));
  }

  async fillCurrentPassword(password: string): Promise<void> {
    await this.page.getByRole('textbox', {name: this.t('auth.adminPassword')}).fill(password);
  }

  async fillBackupPassword(password: string): Promise<void> {
    const name = this.t('restore.sourcePassword.backup');
    await this.page.getByRole('textbox', {name}).fill(password);
  }

  async confirmRestore(kind: 'backup' | 'previous' | 'withoutData'): Promise<void> {
    await this.clickButton(this.t(`restore.confirm.${kind}`));
  }

  private async clickButton(name: string): Promise<void> {
    await this.page.getByRole('button', {name}).click();
  }
}
