import {ReportsDriver} from '../e2e/drivers/reports';
import {seedLargeTotals, seedSingleSale} from '../helpers/salesSeeds';
import {test} from './support/fixtures';

const STATES = {
  'no-sales': {},
  'single-sale': {seed: seedSingleSale},
  'large-totals': {seed: seedLargeTotals},
};

test('reports', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  await openApp({scenario: 'demo'});
  const reports = new ReportsDriver(page, t);
  await reports.openScreen();
  await reports.showPreviousPeriod('daily');
  await capture('report-daily');
  await reports.scrollToTopProducts();
  await capture('report-daily-top-products');
  await reports.selectTab('monthly');
  await reports.showPreviousPeriod('monthly');
  await capture('report-monthly');
  await reports.getDayRow(4).scrollIntoViewIfNeeded();
  await capture('report-monthly-days');
});

for (const [state, options] of Object.entries(STATES)) {
  test(`reports, ${state}`, {tag: '@main'}, async ({openApp, page, t, capture}) => {
    await openApp(options);
    const reports = new ReportsDriver(page, t);
    await reports.openScreen();
    await capture(`report-daily-${state}`);
    await reports.selectTab('monthly');
    await capture(`report-monthly-${state}`);
    await page.getByText(t('reports.adjustmentsNote')).scrollIntoViewIfNeeded();
    await capture(`report-cash-${state}`);
  });
}

for (const [state, effect] of [
  ['loading', {effect: 'hang'}],
  ['error', {effect: 'reject', message: 'disk I/O error'}],
] as const) {
  test(`report ${state}`, async ({openApp, page, t, capture}) => {
    await openApp({
      faults: [{method: 'sqlite.execute', argumentText: 'AS entryCount', ...effect}],
    });
    await new ReportsDriver(page, t).openScreen();
    await capture(`report-${state}`);
  });

  test(`report PDF ${state}`, async ({openApp, page, t, capture}) => {
    await openApp({seed: seedSingleSale, faults: [{method: 'pdf.renderPdf', ...effect}]});
    const reports = new ReportsDriver(page, t);
    await reports.openScreen();
    await reports.sharePdf();
    await capture(`report-share-${state}`);
  });
}
