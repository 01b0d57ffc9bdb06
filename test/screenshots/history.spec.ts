import {HistoryDriver} from '../e2e/drivers/history';
import {seedLargeTotals, seedSingleSale, seedThreeDays} from '../helpers/salesSeeds';
import {test} from './support/fixtures';

const STATES = {
  history: {scenario: 'demo'},
  'history-no-sales': {},
  'history-single-sale': {seed: seedSingleSale},
} as const;

for (const [name, options] of Object.entries(STATES)) {
  test(name, {tag: '@main'}, async ({openApp, page, t, capture}) => {
    await openApp(options);
    await new HistoryDriver(page, t).openScreen();
    await capture(name);
  });
}

test('history with large totals', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  await openApp({seed: seedLargeTotals});
  const history = new HistoryDriver(page, t);
  await history.openScreen();
  await capture('history-large-totals');
  await history.openSale('20270110-0002');
  await capture('transaction-large-totals');
});

test('history filters', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  const app = await openApp({seed: seedThreeDays});
  const history = new HistoryDriver(page, t);
  await history.openScreen();
  await history.openPeriodSheet();
  await history.openDatePicker('firstDay');
  await app.pickDate('2026-12-28');
  await capture('history-period-sheet');
  await history.closePeriodSheet();
  await capture('history-date-range');
  await history.openMethodSheet();
  await capture('history-method-sheet');
});

test('history search and no results', async ({openApp, page, t, capture}) => {
  await openApp({seed: seedThreeDays});
  const history = new HistoryDriver(page, t);
  await history.openScreen();
  await history.selectPreset('yesterday');
  await history.selectMethod('balance');
  await capture('history-no-match');
  await history.searchReceipt('20261231');
  await capture('history-search');
  await history.searchReceipt('0042');
  await capture('history-search-no-results');
});

for (const [method, receiptNo] of [
  ['cash', '20270110-0001'],
  ['balance', '20270110-0002'],
]) {
  test(`transaction paid by ${method}`, {tag: '@main'}, async ({openApp, page, t, capture}) => {
    await openApp({seed: seedThreeDays});
    const history = new HistoryDriver(page, t);
    await history.openScreen();
    await history.openSale(receiptNo);
    await capture(`transaction-${method}`);
  });
}

for (const [state, effect] of [
  ['loading', {effect: 'hang'}],
  ['error', {effect: 'reject', message: 'disk I/O error'}],
] as const) {
  test(`history ${state}`, async ({openApp, page, t, capture}) => {
    await openApp({
      faults: [{method: 'sqlite.execute', argumentText: 'AS studentName', ...effect}],
    });
    await new HistoryDriver(page, t).openScreen();
    await capture(`history-${state}`);
  });

  test(`transaction ${state}`, async ({openApp, page, t, capture}) => {
    await openApp({
      seed: seedSingleSale,
      faults: [{method: 'sqlite.execute', argumentText: 'FROM Sale WHERE id', ...effect}],
    });
    const history = new HistoryDriver(page, t);
    await history.openScreen();
    await history.openSale('20270110-0001');
    await capture(`transaction-${state}`);
  });
}
