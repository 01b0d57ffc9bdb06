import {createLowStockSeed} from '../helpers/salesSeeds';
import {AddStockDriver} from './drivers/addStock';
import {AdminUnlockDriver} from './drivers/adminUnlock';
import {DashboardDriver} from './drivers/dashboard';
import {expect, test} from './support/fixtures';

test('renders only the visible rows of hundreds of low products', async ({openApp, page, t}) => {
  await openApp({seed: createLowStockSeed(200)});

  await new DashboardDriver(page, t).getShowAllButton(200).click();

  const rows = page.getByRole('dialog').getByRole('button', {name: 'Sold out'});
  await expect(rows.nth(8)).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
});

test('returns to the updated low-stock list after adding stock', async ({openApp, page, t}) => {
  await openApp({seed: createLowStockSeed(8)});
  const dashboard = new DashboardDriver(page, t);
  await dashboard.getShowAllButton(8).click();
  await dashboard.getLowStockRow('Product 007').click();
  await new AdminUnlockDriver(page, t).submitPassword();

  await new AddStockDriver(page, t).recordMovement('in', 20);

  await expect(dashboard.getLowStockRow('Product 008')).toBeVisible();
  await expect(dashboard.getLowStockRow('Product 007')).toBeHidden();
});
