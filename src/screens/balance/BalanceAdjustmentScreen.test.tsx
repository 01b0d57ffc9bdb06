import {screen} from '@testing-library/react-native';
import {createTestStudent} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/renderAdminArea';
import {getStudent} from '../../services/studentService';

async function renderAdjustment({active = true} = {}) {
  const app = await renderAdminArea('Students', context =>
    createTestStudent(context, {balance: 10_000, active}),
  );
  await app.pressButton('Ahmad Fauzi');
  await app.pressButton('More actions');
  await app.pressButton('Adjust balance');
  await app.fillField('Reason', 'Charged twice');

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
  await app.selectOption(direction);
  await app.fillField('Amount', '4000');
  await screen.findByLabelText(previewLabel);

  await app.pressButton('Confirm adjustment');

  await screen.findByText('Adjustment recorded');
  expect(await app.readBalance()).toBe(expectedBalance);
});

test('the ledger shows the reason', async () => {
  const app = await renderAdjustment();
  await app.fillField('Amount', '4000');
  await app.pressButton('Confirm adjustment');

  await app.pressButton('Done');

  expect(await screen.findByText('09:41 · Charged twice')).toBeOnTheScreen();
});

test('a reason is required', async () => {
  const app = await renderAdjustment();
  await app.fillField('Amount', '4000');
  await app.fillField('Reason', ' ');

  await app.pressButton('Confirm adjustment');

  expect(await screen.findByText('Enter the reason for this adjustment')).toBeOnTheScreen();
});

test('subtracting more than the balance is refused', async () => {
  const app = await renderAdjustment();
  await app.selectOption('Subtract');
  await app.fillField('Amount', '10001');

  await app.pressButton('Confirm adjustment');

  await screen.findByRole('button', {name: 'Confirm adjustment', busy: false});
  expect(screen.getByText(/Subtract at most Rp10,000/)).toBeOnTheScreen();
  expect(await app.readBalance()).toBe(10_000);
});

test('"Whole balance" pays out an inactive student', async () => {
  const app = await renderAdjustment({active: false});
  await app.selectOption('Subtract');
  await app.selectOption('Whole balance');

  await app.pressButton('Confirm adjustment');

  await screen.findByText('Adjustment recorded');
  expect(await app.readBalance()).toBe(0);
});
