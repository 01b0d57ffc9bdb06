import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

export class SetupWizardDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async pressContinue(): Promise<void> {
    await this.page.getByRole('button', {name: this.t('setup.continue')}).click();
  }

  async enterSchoolName(name: string): Promise<void> {
    await this.page.getByRole('textbox', {name: this.t('setup.schoolName')}).fill(name);
  }

  async enterPasswords(password: string, confirmation = password): Promise<void> {
    await this.page.getByLabel(this.t('setup.password'), {exact: true}).fill(password);
    await this.page.getByLabel(this.t('setup.confirmation')).fill(confirmation);
  }

  async finishSetup(): Promise<void> {
    await this.page.getByRole('button', {name: this.t('setup.finish')}).click();
  }

  async completeWizard(schoolName: string, password: string): Promise<void> {
    await this.enterSchoolName(schoolName);
    await this.pressContinue();
    await this.enterPasswords(password);
    await this.pressContinue();
    await this.finishSetup();
  }
}
