import {screen} from '@testing-library/react-native';
import {
  buildProductInput,
  createTestProduct,
  createTestSale,
} from '../../../test/helpers/factories';
import {seedThreeDays} from '../../../test/helpers/salesSeeds';
import {openTab, pressButton} from '../../../test/helpers/screens/controls';
import {renderApp} from '../../../test/helpers/screens/renderApp';
import {updateProduct} from '../../services/productService';

const CASH_RECEIPT_NO = '20270110-0001';
const BALANCE_RECEIPT_NO = '20270110-0002';

async function renderSale(receiptNo, seed = seedThreeDays) {
  const app = await renderApp({seed});
  await openTab('History');
  await pressButton(new RegExp(receiptNo));
  await screen.findByRole('button', {name: 'Reprint receipt'});
  return app;
}

it('shows an item at its sold name and price after the product changed', async () => {
  await renderSale(CASH_RECEIPT_NO, async context => {
    const product = await createTestProduct(context, {name: 'Teh Botol', price: 4_000, stock: 9});
    await createTestSale(context, {items: [{product, qty: 2}]});
    await updateProduct(context, product.id, buildProductInput({name: 'Teh Kotak', price: 5_000}));
  });

  expect(screen.getByText('Teh Botol')).toBeOnTheScreen();
  expect(screen.getByText('2 × Rp4,000')).toBeOnTheScreen();
});

it('shows the cash received and the change', async () => {
  await renderSale(CASH_RECEIPT_NO);

  expect(screen.getByText('Rp10,000')).toBeOnTheScreen();
  expect(screen.getByText('Rp2,000')).toBeOnTheScreen();
});

it('shows the student and the balance after that sale', async () => {
  await renderSale(BALANCE_RECEIPT_NO);

  expect(screen.getByText('Ahmad Fauzi')).toBeOnTheScreen();
  expect(screen.getByText('Rp38,000')).toBeOnTheScreen();
});

it('has no control but Back and Reprint, so it leads to no admin screen', async () => {
  await renderSale(BALANCE_RECEIPT_NO);

  const labels = screen.getAllByRole('button').map(button => button.props.accessibilityLabel);
  expect(labels).toEqual(['Back', 'Reprint receipt']);
});

it('reprints the balance as it was after that sale', async () => {
  const {platform} = await renderSale(BALANCE_RECEIPT_NO);

  await pressButton('Reprint receipt');

  await screen.findByTestId('pdf-view');
  expect(platform.pdf.renderPdf.mock.calls[0][0].html).toContain('Rp38,000');
});
