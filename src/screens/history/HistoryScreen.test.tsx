import {screen, waitFor} from '@testing-library/react-native';
import {seedThreeDays} from '../../../test/helpers/salesSeeds';
import {
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '../../../test/helpers/screens/controls';
import {renderApp} from '../../../test/helpers/screens/renderApp';

const RECEIPT_NO_PATTERN = /\d{8}-\d{4}$/;
const TODAY_RECEIPTS = ['20270110-0003', '20270110-0002', '20270110-0001'];

async function renderHistory() {
  const app = await renderApp({seed: seedThreeDays});
  await openTab('History');
  await screen.findByText('3 transactions');
  return app;
}

async function expectReceipts(expectedReceiptNos) {
  await waitFor(() => {
    const subtitles = screen.getAllByText(RECEIPT_NO_PATTERN).map(text => text.props.children);
    expect(subtitles.map(subtitle => subtitle.split(' · ')[1])).toEqual(expectedReceiptNos);
  });
}

async function searchReceipt(text) {
  await fillField('Search receipt number', text);
}

it("lists today's sales with their count and total", async () => {
  await renderHistory();

  await expectReceipts(TODAY_RECEIPTS);
  expect(screen.getByRole('status')).toHaveTextContent('3 transactionsRp26,000');
});

it('ends a day after 23:59:59 and before 00:00:00', async () => {
  await renderHistory();

  await pressButton('Dates: Today');
  await selectOption('Yesterday');

  await expectReceipts(['20270109-0001']);
});

it('filters by a picked date range', async () => {
  const {pickDate} = await renderHistory();

  await pressButton('Dates: Today');
  await pressButton('From');
  await pickDate('2026-12-31');
  await pressButton('To');
  await pickDate('2027-01-09');
  await pressButton('Done');

  await expectReceipts(['20270109-0001', '20261231-0001']);
});

it('groups the sales by day', async () => {
  await renderHistory();

  await pressButton('Dates: Today');
  await selectOption('All dates');

  expect(await screen.findByText('Saturday, 9 January 2027')).toBeOnTheScreen();
  expect(screen.getByText('Thursday, 31 December 2026')).toBeOnTheScreen();
});

it('filters by payment method', async () => {
  await renderHistory();

  await pressButton('Payment method: All methods');
  await selectOption('Balance');

  await expectReceipts(['20270110-0003', '20270110-0002']);
  expect(await screen.findByRole('status')).toHaveTextContent('2 transactionsRp18,000');
});

it('offers every sale when the filters match none', async () => {
  await renderHistory();
  await pressButton('Dates: Today');
  await selectOption('Last month');
  await pressButton('Payment method: All methods');
  await selectOption('Balance');

  await pressButton('Show all');

  expect(await screen.findByText('5 transactions')).toBeOnTheScreen();
});

it('finds a receipt from another day and payment method', async () => {
  await renderHistory();
  await pressButton('Payment method: All methods');
  await selectOption('Balance');

  await searchReceipt('20261231-0001');

  await expectReceipts(['20261231-0001']);
});

it('explains the form of a receipt number when a search finds nothing', async () => {
  await renderHistory();

  await searchReceipt('0003');

  expect(await screen.findByText(/It begins with the date: 20270110-0001/)).toBeOnTheScreen();
});

it('moves on to the new day at midnight', async () => {
  const {platform} = await renderHistory();

  platform.clock.setTime('2027-01-11T00:00:00+07:00');

  expect(await screen.findByText('No sales yet today')).toBeOnTheScreen();
});
