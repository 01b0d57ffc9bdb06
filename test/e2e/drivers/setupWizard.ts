import {ScreenDriver} from './screenDriver';

export class SetupWizardDriver extends ScreenDriver {
  async pressContinue(): Promise<void> {
    await this.pressButton(this.t('setup.continue'));
  }

  async enterSchoolName(name: string): Promise<void> {
    await this.getTextbox(this.t('setup.schoolName')).fill(name);
  }

  async enterPasswords(password: string, confirmation = password): Promise<void> {
    await this.page.getByLabel(this.t('setup.password'), {exact: true}).fill(password);
    await this.page.getByLabel(this.t('setup.confirmation')).fill(confirmation);
  }

  async finishSetup(): Promise<void> {
    await this.pressButton(this.t('setup.finish'));
  }

  async completeWizard(schoolName: string, password: string): Promise<void> {
    await this.enterSchoolName(schoolName);
    await this.pressContinue();
    await this.enterPasswords(password);
    await this.pressContinue();
    await this.finishSetup();
  }
}
