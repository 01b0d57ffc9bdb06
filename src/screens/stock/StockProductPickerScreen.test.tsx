import {screen} from '@testing-library/react-native';
import {createTestProduct} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {fillField, pressButton} from '../../../test/helpers/screens/controls';

const BARCODE = '8990000000013';
const SEARCH_LABEL = 'Search name or barcode';

function renderPicker() {
  return renderAdminArea('Add Stock', context => createTestProduct(context, {barcode: BARCODE}));
}

test('finishing returns to the picker with the new stock and an empty search', async () => {
  await renderPicker();
  await fillField(SEARCH_LABEL, 'teh');
  await pressButton('Teh Botol');
  await fillField('Quantity', '24');

  await pressButton('Add stock');

  expect(await screen.findByRole('button', {name: '24 in stock'})).toBeOnTheScreen();
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
});

test('finishing a scanned product returns to the scanner', async () => {
  const app = await renderPicker();
  await pressButton('Scan barcode');
  await app.scanCode(BARCODE);
  await fillField('Quantity', '24');
  expect(screen.queryByTestId('scanner-view', {includeHiddenElements: true})).toBeNull();

  await pressButton('Add stock');

  expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen();
});
