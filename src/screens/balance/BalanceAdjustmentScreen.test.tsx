import {screen} from '@testing-library/react-native';
import {createTestStudent} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {fillField, pressButton, selectOption} from '../../../test/helpers/screens/controls';
import {getStudent} from '../../services/studentService';

async function renderAdjustment({active = true} = {}) {
  const app = await renderAdminArea('Students', context =>
    createTestStudent(context, {balance: 10_000, active}),
  );
  await pressButton('Ahmad Fauzi');
  await pressButton('More actions');
  await pressButton('Adjust balance');
  await fillField('Reason', 'Charged twice');

  async function readBalance() {
    return (await app.readData(({db}) => getStudent(db, app.seeded.id))).balance;
  }
  return {...app, readBalance};
}

test.each([
  ['Add', 'Balance after Rp14,000', 14_000],
  ['Subtract', 'Balance after Rp6,000', 6_000],
])('%s 4,000 records what "%s" announced', async (direction, previewLabel, expectedBalance) => {
  const app = await renderAdjustment();
  await selectOption(direction);
  await fillField('Amount', '4000');
  await screen.findByLabelText(previewLabel);

  await pressButton('Confirm adjustment');

  await screen.findByText('Adjustment recorded');
  expect(await app.readBalance()).toBe(expectedBalance);
});

test('the ledger shows the reason', async () => {
  await renderAdjustment();
  await fillField('Amount', '4000');
  await pressButton('Confirm adjustment');

  await pressButton('Done');

  expect(await screen.findByText('09:41 · Charged twice')).toBeOnTheScreen();
});

test('a reason is required', async () => {
  await renderAdjustment();
  await fillField('Amount', '4000');
  await fillField('Reason', ' ');

  await pressButton('Confirm adjustment');

  expect(await screen.findByText('Enter the reason for this adjustment')).toBeOnTheScreen();
});

test('subtracting more than the balance is refused', async () => {
  const app = await renderAdjustment();
  await selectOption('Subtract');
  await fillField('Amount', '10001');

  await pressButton('Confirm adjustment');

  await screen.findByRole('button', {name: 'Confirm adjustment', busy: false});
  expect(screen.getByText(/Subtract at most Rp10,000/)).toBeOnTheScreen();
  expect(await app.readBalance()).toBe(10_000);
});

test('"Whole balance" pays out an inactive student', async () => {
  const app = await renderAdjustment({active: false});
  await selectOption('Subtract');
  await selectOption('Whole balance');

  await pressButton('Confirm adjustment');

  await screen.findByText('Adjustment recorded');
  expect(await app.readBalance()).toBe(0);
});
