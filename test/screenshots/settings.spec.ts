import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../dev/demoPassword';
import {AdminUnlockDriver} from '../e2e/drivers/adminUnlock';
import {DashboardDriver} from '../e2e/drivers/dashboard';
import {SettingsDriver} from '../e2e/drivers/settings';
import {test} from './support/fixtures';

test('admin tab and settings', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  await openApp({scenario: 'demo'});
  await page.getByRole('tab', {name: t('common.tabs.admin')}).click();
  await capture('admin-locked');
  await page.getByRole('button', {name: t('admin.areas.settings.description')}).click();
  await capture('unlock');
  await new AdminUnlockDriver(page, t).submitPassword();
  await page.getByText(t('settings.about'), {exact: true}).waitFor();
  await capture('settings');
  await page.getByText(t('settings.balanceMessage')).scrollIntoViewIfNeeded();
  await capture('settings-end');
  await page.getByRole('button', {name: t('common.back'), exact: true}).click();
  await capture('admin-unlocked');
});

test('unlock refusals', async ({openApp, page, t, capture}) => {
  await openApp();
  const unlock = new AdminUnlockDriver(page, t);
  await new DashboardDriver(page, t).openArea('settings');
  await unlock.submitPassword(OTHER_PASSWORD);
  await capture('unlock-invalid');
  for (let attemptIndex = 1; attemptIndex < 5; attemptIndex++) {
    await unlock.submitPassword(OTHER_PASSWORD);
  }
  await capture('unlock-locked-out');
});

test('settings forms', async ({openApp, page, t, capture}) => {
  await openApp({scenario: 'demo'});
  const settings = new SettingsDriver(page, t);
  const pressButton = name => page.getByRole('button', {name, exact: true}).click();
  await new DashboardDriver(page, t).openArea('settings');
  await new AdminUnlockDriver(page, t).submitPassword();

  await settings.pressRow(t('settings.profile'));
  await capture('settings-profile');
  await page.getByLabel(t('setup.schoolName')).fill('Pondok Darul Ulum');
  await pressButton(t('common.back'));
  await capture('discard-changes');
  await pressButton(t('common.discard'));

  await settings.pressRow(t('setup.threshold'));
  await capture('settings-threshold');
  await pressButton(t('common.save'));
  await capture('settings-saved');

  await settings.pressRow(t('settings.changePassword'));
  await pressButton(t('common.save'));
  await capture('settings-password-invalid');
  await pressButton(t('common.back'));

  await settings.pressRow(t('settings.cardKey.title'));
  await capture('settings-card-key');
  await settings.confirmKeyRegeneration(DEMO_PASSWORD);
  await capture('settings-card-key-done');
});
