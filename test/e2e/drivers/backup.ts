import type {TFunction} from 'i18next';
import type {AppDriver, DownloadedFile} from '../support/appDriver';
import {DashboardDriver} from './dashboard';
import {ScreenDriver} from './screenDriver';

/** The Backup and Restore screens. */
export class BackupDriver extends ScreenDriver {
  constructor(
    private readonly app: AppDriver<unknown>,
    t: TFunction,
  ) {
    super(app.page, t);
  }

  /** From the Dashboard, with a locked session. */
  async unlockAndOpen(): Promise<void> {
    await new DashboardDriver(this.page, this.t).unlockArea('backup');
  }

  async startBackup(): Promise<void> {
    await this.pressButton(this.t('backup.start'));
  }

  exportFile(method: 'share' | 'save'): Promise<DownloadedFile> {
    return this.app.captureDownload(() => this.pressButton(this.t(`backup.${method}`)));
  }

  /** Makes and saves a backup, then returns to the previous screen. */
  async downloadBackup(): Promise<DownloadedFile> {
    await this.startBackup();
    const file = await this.exportFile('save');
    await this.pressButton(this.t('common.done'));
    return file;
  }

  /** From the Backup screen, the wizard or the database error screen. */
  async openRestore(): Promise<void> {
    await this.pressButton(this.t('restore.options.file'));
  }

  async openUndo(): Promise<void> {
    await this.pressButton(this.t('restore.undoTitle'));
  }

  async chooseFile(path: string): Promise<void> {
    await this.app.pickFile(path, () => this.pressButton(this.t('restore.chooseFile')));
  }

  async fillCurrentPassword(password: string): Promise<void> {
    await this.fillAdminPassword(password);
  }

  async fillBackupPassword(password: string): Promise<void> {
    const name = this.t('restore.sourcePassword.backup');
    await this.getTextbox(name).fill(password);
  }

  async confirmRestore(kind: 'backup' | 'previous' | 'withoutData'): Promise<void> {
    await this.pressButton(this.t(`restore.confirm.${kind}`));
  }
}
