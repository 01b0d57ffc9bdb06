import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../dev/demoPassword';
import {createTestCard, createTestProduct, createTestStudent} from '../helpers/factories';
import {AdminUnlockDriver} from './drivers/adminUnlock';
import {CashierDriver} from './drivers/cashier';
import {DashboardDriver} from './drivers/dashboard';
import {SettingsDriver} from './drivers/settings';
import {expect, test} from './support/fixtures';

test('acceptance 11: five wrong passwords lock entry for 60 seconds', async ({
  openApp,
  page,
  t,
}) => {
  await page.clock.install();
  await openApp();
  const unlock = new AdminUnlockDriver(page, t);
  const unlockButton = page.getByRole('button', {name: 'Unlock', exact: true});
  await new DashboardDriver(page, t).openArea('settings');

  for (const remainingCount of [4, 3, 2, 1]) {
    await unlock.submitPassword(OTHER_PASSWORD);
    await expect(page.getByText(new RegExp(`${remainingCount} tr(y|ies) left`))).toBeVisible();
  }
  await unlock.submitPassword(OTHER_PASSWORD);
  await expect(page.getByText('Too many wrong tries')).toBeVisible();

  await page.clock.fastForward(45_000);
  await expect(page.getByText(/Try again in 1?\d seconds/)).toBeVisible();
  await expect(unlockButton).toBeDisabled();

  await page.clock.fastForward(15_000);
  await unlock.submitPassword();
  await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();
});

test('a touch of an admin screen extends the session', async ({openApp, page, t}) => {
  await page.clock.install();
  await openApp();
  await new DashboardDriver(page, t).unlockArea('settings');
  await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();

  await page.clock.fastForward('09:00');
  await page.getByRole('radio', {name: 'Light'}).click();
  await page.clock.fastForward('09:00');
  await new SettingsDriver(page, t).pressRow('Change password');

  await expect(page.getByLabel('Current password')).toBeVisible();
});

test('a card from before the key was regenerated is refused', async ({openApp, page, t}) => {
  const app = await openApp({
    async seed(context) {
      await createTestProduct(context, {stock: 5});
      return createTestCard(context, await createTestStudent(context, {balance: 20_000}));
    },
  });
  const settings = new SettingsDriver(page, t);
  const cashier = new CashierDriver(page, t);
  await new DashboardDriver(page, t).unlockArea('settings');

  await settings.pressRow('Regenerate card key');
  await settings.confirmKeyRegeneration(DEMO_PASSWORD);
  await page.getByRole('button', {name: 'Later'}).click();
  await settings.pressRow('Lock now');
  await cashier.openScreen();
  await cashier.addProduct('Teh Botol');
  await cashier.startBalancePayment();
  await app.scanCode(app.seeded);

  await expect(page.getByText('Card not from this school')).toBeVisible();
});
