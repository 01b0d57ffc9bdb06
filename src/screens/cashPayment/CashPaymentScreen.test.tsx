import {fireEvent, screen} from '@testing-library/react-native';
import {
  addProduct,
  pressButton,
  renderCashier,
  seedCanteen,
} from '../../../test/helpers/cashierActions';

/** The total is Rp16,000. */
async function openCashPayment(): Promise<void> {
  await renderCashier(seedCanteen);
  await addProduct('Teh Botol', 4);
  await pressButton('Cash');
  await screen.findByText('Cash Payment');
}

const getConfirmButton = () => screen.getByRole('button', {name: 'Confirm payment'});
const chooseQuickAmount = (name: string) => fireEvent.press(screen.getByRole('radio', {name}));
const typeAmount = (text: string) => fireEvent.changeText(screen.getByLabelText('Received'), text);

test('the exact amount is preselected', async () => {
  await openCashPayment();

  expect(screen.getByRole('radio', {name: 'Exact amount'})).toBeChecked();
  expect(getConfirmButton()).toBeEnabled();
});

test('a quick button sets the amount and does not add to it', async () => {
  await openCashPayment();

  chooseQuickAmount('20k');
  chooseQuickAmount('20k');

  expect(screen.getByLabelText('Received')).toHaveDisplayValue('Rp20,000');
  expect(screen.getByText('Rp4,000')).toBeOnTheScreen();
});

test('a shortfall is shown and blocks Confirm', async () => {
  await openCashPayment();

  chooseQuickAmount('10k');

  expect(screen.getByText('Short by')).toBeOnTheScreen();
  expect(screen.getByText('Rp6,000')).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

test('the keypad enters an amount', async () => {
  await openCashPayment();

  for (const key of ['1', '8', 'Delete last digit', '7', '000']) {
    await pressButton(key);
  }

  expect(screen.getByLabelText('Received')).toHaveDisplayValue('Rp17,000');
});

test('typed money is read in each of its forms', async () => {
  await openCashPayment();

  for (const text of ['100.000', '100,000', 'Rp100.000']) {
    typeAmount(text);
    expect(screen.getByText('Rp84,000')).toBeOnTheScreen();
  }
});

test.each([
  ['12,5', 'Enter whole rupiah without decimals, such as 12,500'],
  ['8991234567891', 'Change can be at most Rp1,000,000. Check the amount received.'],
])('the text %s is refused and kept', async (text, message) => {
  await openCashPayment();

  typeAmount(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Received')).toHaveDisplayValue(text);
  expect(getConfirmButton()).toBeDisabled();
});
