import {screen} from '@testing-library/react-native';
import {createTestCard, createTestStudent} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/renderAdminArea';
import {listLedgerEntries} from '../../services/balanceService';

async function renderTopUp(overrides: Parameters<typeof createTestStudent>[1] = {}) {
  const app = await renderAdminArea('Top-up', context => createTestStudent(context, overrides));
  await app.pressButton('Ahmad Fauzi');

  async function readLedger() {
    return (await app.readData(({db}) => listLedgerEntries(db, app.seeded.id, null))).items;
  }
  return {...app, readLedger};
}

test('a quick amount replaces the amount and shows the resulting balance', async () => {
  const app = await renderTopUp({balance: 5_000});
  await app.selectOption('50k');

  await app.selectOption('20k');

  expect(screen.getByLabelText('Balance after Rp25,000')).toBeOnTheScreen();
});

test('a typed amount is recorded with its note', async () => {
  const app = await renderTopUp();
  await app.fillField('Amount', 'Rp75.000');
  await app.fillField('Note (optional)', 'January allowance');

  await app.pressButton('Confirm top-up');

  expect(await screen.findByText('+Rp75,000')).toBeOnTheScreen();
  expect(await app.readLedger()).toMatchObject([{amount: 75_000, note: 'January allowance'}]);
});

test('a double press records one top-up', async () => {
  const app = await renderTopUp();
  await app.selectOption('20k');

  await app.pressButtonTwice('Confirm top-up');

  await screen.findByText('Top-up recorded');
  expect(await app.readLedger()).toMatchObject([{balanceAfter: 20_000}]);
});

test.each([
  ['', 'Enter an amount'],
  ['999', 'A top-up must be from Rp1,000 to Rp10,000,000'],
  ['12,5', 'Enter whole rupiah without decimals, such as 12,500'],
])('the amount "%s" is kept and refused beside its field', async (text, message) => {
  const app = await renderTopUp();
  await app.fillField('Amount', text);

  await app.pressButton('Confirm top-up');

  expect(await screen.findByHintText(message)).toHaveDisplayValue(text);
});

test('a retry after a failed save records the kept amount once', async () => {
  const app = await renderTopUp();
  await app.selectOption('20k');
  app.failStatements('INSERT INTO BalanceEntry');
  await app.pressButton('Confirm top-up');
  await screen.findByText(/Device storage is full/);
  app.failStatements(null);

  await app.pressButton('Confirm top-up');

  await screen.findByText('Top-up recorded');
  expect(await app.readLedger()).toMatchObject([{balanceAfter: 20_000}]);
});

test('an inactive student is explained and cannot be confirmed', async () => {
  await renderTopUp({active: false});

  expect(await screen.findByText('This student is inactive')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Confirm top-up'})).toBeDisabled();
});

test('leaving before confirming asks first', async () => {
  const app = await renderTopUp();
  await app.selectOption('20k');

  await app.pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('"Done" returns to the picker, which shows the new balance', async () => {
  const app = await renderTopUp();
  await app.selectOption('20k');
  await app.pressButton('Confirm top-up');

  await app.pressButton('Done');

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
  await app.pressButton('Scan card');
  await app.scanCode(app.seeded.firstCard);
  await app.selectOption('20k');
  await app.pressButton('Confirm top-up');
  await app.pressButton('Done');

  await app.scanCode(app.seeded.secondCard);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('');
  expect(screen.getByText('Siti Aminah')).toBeOnTheScreen();
});
