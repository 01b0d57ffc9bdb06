import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {DEMO_PASSWORD} from '../../../dev/demoPassword';

export class AdminUnlockDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async submitPassword(password = DEMO_PASSWORD): Promise<void> {
    await this.page.getByLabel(this.t('auth.adminPassword')).fill(password);
    await this.page.getByRole('button', {name: this.t('auth.unlock'), exact: true}).click();
  }
}
