import {screen} from '@testing-library/react-native';
import {renderCashPayment} from '../../../test/helpers/screens/cashier';
import {fillField, pressButton, selectOption} from '../../../test/helpers/screens/controls';

// Each test pays for four Teh Botol, which cost Rp16,000.

const getConfirmButton = () => screen.getByRole('button', {name: 'Confirm payment'});

test('the exact amount is preselected', async () => {
  await renderCashPayment(4);

  expect(screen.getByRole('radio', {name: 'Exact amount'})).toBeChecked();
  expect(getConfirmButton()).toBeEnabled();
});

test('a quick button sets the amount and does not add to it', async () => {
  await renderCashPayment(4);

  await selectOption('20k');
  await selectOption('20k');

  expect(screen.getByLabelText('Received')).toHaveDisplayValue('Rp20,000');
  expect(screen.getByText('Rp4,000')).toBeOnTheScreen();
});

test('a shortfall is shown and blocks Confirm', async () => {
  await renderCashPayment(4);

  await selectOption('10k');

  expect(screen.getByText('Short by')).toBeOnTheScreen();
  expect(screen.getByText('Rp6,000')).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

test('the keypad enters an amount', async () => {
  await renderCashPayment(4);

  for (const key of ['1', '8', 'Delete last digit', '7', '000']) {
    await pressButton(key);
  }

  expect(screen.getByLabelText('Received')).toHaveDisplayValue('Rp17,000');
});

test.each(['100.000', '100,000', 'Rp100.000'])('the text %s gives Rp84,000 change', async text => {
  await renderCashPayment(4);

  await fillField('Received', text);

  expect(screen.getByText('Rp84,000')).toBeOnTheScreen();
});

test.each([
  ['12,5', 'Enter whole rupiah without decimals, such as 12,500'],
  ['8991234567891', 'Change can be at most Rp1,000,000. Check the amount received.'],
])('the text %s is refused and kept', async (text, message) => {
  await renderCashPayment(4);

  await fillField('Received', text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Received')).toHaveDisplayValue(text);
  expect(getConfirmButton()).toBeDisabled();
});
