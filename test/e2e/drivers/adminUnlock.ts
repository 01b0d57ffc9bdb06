import {DEMO_PASSWORD} from '../../../dev/demoPassword';
import {ScreenDriver} from './screenDriver';

export class AdminUnlockDriver extends ScreenDriver {
  async submitPassword(password = DEMO_PASSWORD): Promise<void> {
    await this.fillAdminPassword(password);
    await this.pressButton(this.t('auth.unlock'), {exact: true});
  }
}
