import {ScreenDriver} from './screenDriver';

export class SettingsDriver extends ScreenDriver {
  async pressRow(title: string): Promise<void> {
    await this.pressButton(title);
  }

  async confirmKeyRegeneration(password: string): Promise<void> {
    await this.fillAdminPassword(password);
    await this.pressButton(this.t('settings.cardKey.confirm'), {exact: true});
    await this.page.getByText(this.t('settings.cardKey.doneTitle')).waitFor();
  }
}
