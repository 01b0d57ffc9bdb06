import {screen} from '@testing-library/react-native';
import {createTestProduct} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {fillField, pressButton, pressButtonTwice} from '../../../test/helpers/screens/controls';
import type {Seed} from '../../../test/helpers/seed';
import {listProducts} from '../../services/productService';

const BARCODE = '8990000000013';
const BARCODE_LABEL = 'Barcode (optional)';

async function renderFilledForm(seed?: Seed<unknown>) {
  const app = await renderAdminArea('Products', seed);
  await pressButton('Add product');
  await fillField('Product name', 'Es Teh');
  await fillField('Price', '2.500');
  return {...app, readProducts: () => app.readData(({db}) => listProducts(db))};
}

test('a new product is listed with its first stock', async () => {
  await renderFilledForm();
  await pressButton('Save');
  await fillField('Quantity', '24');

  await pressButton('Add stock');

  expect(await screen.findByRole('button', {name: 'Es Teh'})).toHaveTextContent(
    /Rp2,500.*24 in stock/,
  );
});

test('skipping the first stock keeps the product', async () => {
  await renderFilledForm();
  await pressButton('Save');

  await pressButton('Later');

  expect(await screen.findByRole('button', {name: 'Es Teh'})).toHaveTextContent(/Sold out/);
});

test('"Save and add another" continues with an empty form', async () => {
  await renderFilledForm();
  await pressButton('Save and add another');
  await fillField('Quantity', '24');

  await pressButton('Add stock');

  await screen.findByText('Es Teh now has 24 in stock');
  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
});

test('a double press saves one product', async () => {
  const app = await renderFilledForm();

  await pressButtonTwice('Save');

  await screen.findByText('Es Teh saved');
  expect(await app.readProducts()).toHaveLength(1);
});

test('a scanned barcode is saved', async () => {
  const app = await renderFilledForm();
  await pressButton('Scan barcode');
  await app.scanCode(BARCODE);

  await pressButton('Save');

  await screen.findByText('Es Teh saved');
  expect(await app.readProducts()).toMatchObject([{barcode: BARCODE}]);
});

test('a picked photo is requested at 512 pixels and saved', async () => {
  const app = await renderFilledForm();
  const {files, pickers} = app.platform;
  const photoPath = `${files.cacheDirectory}/photo.jpg`;
  await files.writeTextFile(photoPath, 'photo');
  pickers.pickImage.mockResolvedValue(photoPath);
  await pressButton('Add photo');

  await pressButton('Save');

  await screen.findByText('Es Teh saved');
  expect(pickers.pickImage).toHaveBeenCalledWith({maxPixels: 512, format: 'jpg'});
  expect(await app.readProducts()).toMatchObject([{photoPath: expect.stringMatching(/\.jpg$/)}]);
});

test.each([
  ['Product name', ' ', 'Enter a name'],
  ['Price', '12,5', 'Enter whole rupiah without decimals, such as 12,500'],
  ['Price', '0', 'The price must be from Rp1 to Rp10,000,000'],
  ['Low-stock threshold (optional)', '100001', 'The threshold must be from 0 to 100,000'],
])('%s "%s" is kept and refused beside its field', async (label, text, message) => {
  await renderFilledForm();
  await fillField(label, text);

  await pressButton('Save');

  await screen.findByText(message);
  expect(screen.getByHintText(message).props).toMatchObject({'aria-label': label, value: text});
});

describe('a duplicate barcode', () => {
  const MESSAGE = 'This barcode already belongs to Teh Botol';

  async function saveDuplicate() {
    const app = await renderFilledForm(context => createTestProduct(context, {barcode: BARCODE}));
    await fillField(BARCODE_LABEL, BARCODE);
    await pressButton('Save');
    await screen.findByText(MESSAGE);
    return app;
  }

  test('names the product that has it', async () => {
    await saveDuplicate();

    expect(screen.getByLabelText(BARCODE_LABEL)).toHaveProp('accessibilityHint', MESSAGE);
  });

  test('is no longer reported once it is edited', async () => {
    await saveDuplicate();

    await fillField(BARCODE_LABEL, '123');

    expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
  });
});

test('a failed save shows the cause and keeps the text', async () => {
  const app = await renderFilledForm();
  app.failStatements('INSERT INTO Product');

  await pressButton('Save');

  expect(await screen.findByText(/Device storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Es Teh');
});

test('"Keep editing" stays on the form with its text', async () => {
  await renderFilledForm();
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Es Teh');
});

test('"Discard" leaves without saving', async () => {
  await renderFilledForm();
  await pressButton('Back');

  await pressButton('Discard');

  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
});
