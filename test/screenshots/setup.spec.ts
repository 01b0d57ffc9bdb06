import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../dev/demoPassword';
import {SetupWizardDriver} from '../e2e/drivers/setupWizard';
import {test} from './support/fixtures';

test('wizard', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  await openApp({scenario: 'empty'});
  const wizard = new SetupWizardDriver(page, t);
  await wizard.enterSchoolName('Pondok Pesantren Al-Hikmah');
  await capture('setup-school');
  await wizard.pressContinue();
  await wizard.enterPasswords(DEMO_PASSWORD);
  await capture('setup-password');
  await wizard.pressContinue();
  await capture('setup-threshold');
});

test('wizard failures', async ({openApp, page, t, capture}) => {
  const app = await openApp({scenario: 'empty'});
  const wizard = new SetupWizardDriver(page, t);
  await wizard.pressContinue();
  await capture('setup-school-invalid');
  await wizard.enterSchoolName('Pondok Pesantren Al-Hikmah');
  await wizard.pressContinue();
  await wizard.enterPasswords(DEMO_PASSWORD, OTHER_PASSWORD);
  await wizard.pressContinue();
  await capture('setup-password-invalid');
  await wizard.enterPasswords(DEMO_PASSWORD);
  await wizard.pressContinue();
  await app.injectFault({
    method: 'sqlite.execute',
    effect: 'reject',
    message: 'database or disk is full',
  });
  await wizard.finishSetup();
  await capture('setup-error');
});

test('launch failure', async ({openApp, capture}) => {
  await openApp({
    faults: [{method: 'sqlite.execute', effect: 'reject', message: 'disk I/O error'}],
  });
  await capture('launch-error');
});
