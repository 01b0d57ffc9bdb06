import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

export class SettingsDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async pressRow(title: string): Promise<void> {
    await this.page.getByRole('button', {name: title}).click();
  }

  async confirmKeyRegeneration(password: string): Promise<void> {
    const {page, t} = this;
    await page.getByLabel(t('auth.adminPassword')).fill(password);
    await page.getByRole('button', {name: t('settings.cardKey.confirm'), exact: true}).click();
    await page.getByText(t('settings.cardKey.doneTitle')).waitFor();
  }
}
