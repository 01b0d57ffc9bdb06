import {screen} from '@testing-library/react-native';
import {createTestCard, createTestStudent} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {
  fillField,
  pressButton,
  pressButtonTwice,
  selectOption,
} from '../../../test/helpers/screens/controls';
import {listLedgerEntries} from '../../services/balanceService';

async function renderTopUp(overrides: Parameters<typeof createTestStudent>[1] = {}) {
  const app = await renderAdminArea('Top-up', context => createTestStudent(context, overrides));
  await pressButton('Ahmad Fauzi');

  async function readLedger() {
    return (await app.readData(({db}) => listLedgerEntries(db, app.seeded.id, null))).items;
  }
  return {...app, readLedger};
}

test('a quick amount replaces the amount and shows the resulting balance', async () => {
  await renderTopUp({balance: 5_000});
  await selectOption('50k');

  await selectOption('20k');

  expect(screen.getByLabelText('Balance after Rp25,000')).toBeOnTheScreen();
});

test('a typed amount is recorded with its note', async () => {
  const app = await renderTopUp();
  await fillField('Amount', 'Rp75.000');
  await fillField('Note (optional)', 'January allowance');

  await pressButton('Confirm top-up');

  expect(await screen.findByText('+Rp75,000')).toBeOnTheScreen();
  expect(await app.readLedger()).toMatchObject([{amount: 75_000, note: 'January allowance'}]);
});

test('a double press records one top-up', async () => {
  const app = await renderTopUp();
  await selectOption('20k');

  await pressButtonTwice('Confirm top-up');

  await screen.findByText('Top-up recorded');
  expect(await app.readLedger()).toMatchObject([{balanceAfter: 20_000}]);
});

test.each([
  ['', 'Enter an amount'],
  ['999', 'A top-up must be from Rp1,000 to Rp10,000,000'],
  ['12,5', 'Enter whole rupiah without decimals, such as 12,500'],
])('the amount "%s" is kept and refused beside its field', async (text, message) => {
  await renderTopUp();
  await fillField('Amount', text);

  await pressButton('Confirm top-up');

  expect(await screen.findByHintText(message)).toHaveDisplayValue(text);
});

test('a retry after a failed save records the kept amount once', async () => {
  const app = await renderTopUp();
  await selectOption('20k');
  const clearFault = app.failStatements('INSERT INTO BalanceEntry');
  await pressButton('Confirm top-up');
  await screen.findByText(/Device storage is full/);
  clearFault();

  await pressButton('Confirm top-up');

  await screen.findByText('Top-up recorded');
  expect(await app.readLedger()).toMatchObject([{balanceAfter: 20_000}]);
});

test('an inactive student is explained and cannot be confirmed', async () => {
  await renderTopUp({active: false});

  expect(await screen.findByText('This student is inactive')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Confirm top-up'})).toBeDisabled();
});

test('leaving before confirming asks first', async () => {
  await renderTopUp();
  await selectOption('20k');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('"Done" returns to the picker, which shows the new balance', async () => {
  await renderTopUp();
  await selectOption('20k');
  await pressButton('Confirm top-up');

  await pressButton('Done');

  expect(await screen.findByRole('button', {name: 'Rp20,000'})).toHaveTextContent(/Ahmad Fauzi/);
});

test('in a queue, the next card is scanned without reopening the scanner', async () => {
  const app = await renderAdminArea('Top-up', async context => ({
    firstCard: await createTestCard(context, await createTestStudent(context)),
    secondCard: await createTestCard(
      context,
      await createTestStudent(context, {name: 'Siti Aminah'}),
    ),
  }));
  await pressButton('Scan card');
  await app.scanCode(app.seeded.firstCard);
  await selectOption('20k');
  await pressButton('Confirm top-up');
  await pressButton('Done');

  await app.scanCode(app.seeded.secondCard);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('');
  expect(screen.getByText('Siti Aminah')).toBeOnTheScreen();
});
