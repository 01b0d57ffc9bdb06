import {DashboardDriver} from '../e2e/drivers/dashboard';
import {ReportsDriver} from '../e2e/drivers/reports';
import {createLowStockSeed, seedLargeTotals, seedSingleSale} from '../helpers/salesSeeds';
import {test} from './support/fixtures';

const SUMMARY_QUERY = {method: 'sqlite.execute', argumentText: 'lastMovementId'} as const;

const STATES = {
  dashboard: {scenario: 'demo'},
  'dashboard-new-install': {},
  'dashboard-single-sale': {seed: seedSingleSale},
  'dashboard-large-totals': {seed: seedLargeTotals},
} as const;

for (const [name, options] of Object.entries(STATES)) {
  test(name, {tag: '@main'}, async ({openApp, page, t, capture}) => {
    await openApp(options);
    await new DashboardDriver(page, t).getTodaySales().waitFor();
    await capture(name);
  });
}

test('dashboard with hundreds of low products', async ({openApp, page, t, capture}) => {
  await openApp({seed: createLowStockSeed(240)});
  const dashboard = new DashboardDriver(page, t);
  await dashboard.getShowAllButton(240).scrollIntoViewIfNeeded();
  await capture('dashboard-low-stock');
  await dashboard.getShowAllButton(240).click();
  await capture('dashboard-low-stock-all');
});

test('dashboard with an open admin session', async ({openApp, page, t, capture}) => {
  await openApp({scenario: 'demo'});
  const reports = new ReportsDriver(page, t);
  await reports.openScreen();
  await reports.goBack();
  await capture('dashboard-unlocked');
  await new DashboardDriver(page, t).lockSession();
  await capture('dashboard-locked');
});

test('dashboard loading', async ({openApp, page, t, capture}) => {
  await openApp({faults: [{...SUMMARY_QUERY, effect: 'hang'}]});
  await page.getByText(t('dashboard.todaySales')).waitFor();
  await capture('dashboard-loading');
});

test('dashboard error', async ({openApp, page, t, capture}) => {
  await openApp({faults: [{...SUMMARY_QUERY, effect: 'reject', message: 'disk I/O error'}]});
  await page.getByText(t('common.loadFailed')).waitFor();
  await capture('dashboard-error');
});
