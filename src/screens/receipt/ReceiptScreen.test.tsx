import {screen, waitFor} from '@testing-library/react-native';
import {createTestProduct, createTestSale} from '../../../test/helpers/factories';
import {listCachedFiles} from '../../../test/helpers/listCachedFiles';
import {
  addProduct,
  CASHIER_SEARCH_LABEL,
  renderCashier,
  renderCashPayment,
  seedCanteen,
} from '../../../test/helpers/screens/cashier';
import {openTab, pressButton, selectOption} from '../../../test/helpers/screens/controls';
import {createTestPlatform} from '../../../test/helpers/screens/createTestPlatform';
import {pausePdfRenderer} from '../../../test/helpers/screens/pausePdfRenderer';
import {renderApp} from '../../../test/helpers/screens/renderApp';

async function renderReceipt(platform = createTestPlatform()) {
  const app = await renderCashPayment(1, platform);
  await selectOption('20k');
  await pressButton('Confirm payment');
  await screen.findByText('Payment received');
  return app;
}

async function startNewSale() {
  await pressButton('New sale');
  await screen.findByRole('searchbox', {name: CASHIER_SEARCH_LABEL});
}

it('shows the change without waiting for the PDF', async () => {
  const platform = createTestPlatform();
  const resumeRenderer = pausePdfRenderer(platform);

  await renderReceipt(platform);
  await waitFor(() => expect(platform.pdf.renderPdf).toHaveBeenCalled());

  expect(screen.getByTestId('payment-outcome')).toHaveTextContent('ChangeRp16,000');
  await resumeRenderer();
  await screen.findByTestId('pdf-view');
});

it('shows the remaining balance after a card payment', async () => {
  const app = await renderCashier(seedCanteen);
  await addProduct('Teh Botol');
  await pressButton('Student Balance');
  await app.scanCode(app.seeded.card);

  await pressButton('Charge Rp4,000');

  expect(await screen.findByTestId('payment-outcome')).toHaveTextContent(
    'Remaining balance · Ahmad FauziRp16,000',
  );
});

it('shares the previewed file as a PDF', async () => {
  const app = await renderReceipt();
  const {path} = (await screen.findByTestId('pdf-view')).props;

  await pressButton('Print / Share');

  expect(app.platform.sharing.shareFiles).toHaveBeenCalledWith([path], 'application/pdf');
});

it('says when the share sheet cannot be opened', async () => {
  const app = await renderReceipt();
  app.platform.sharing.shareFiles.mockRejectedValue(new Error('No activity found'));

  await pressButton('Print / Share');

  expect(await screen.findByText(/The share menu could not be opened/)).toBeOnTheScreen();
});

it('deletes a receipt that was only previewed', async () => {
  const app = await renderReceipt();
  await screen.findByTestId('pdf-view');

  await startNewSale();

  await waitFor(() => expect(listCachedFiles(app.platform.files, '.pdf')).toEqual([]));
});

it('keeps a shared receipt for the app that received it', async () => {
  const app = await renderReceipt();
  const deletePath = jest.spyOn(app.platform.files, 'deletePath');
  await screen.findByTestId('pdf-view');
  await pressButton('Print / Share');

  await startNewSale();

  expect(deletePath).not.toHaveBeenCalled();
});

describe('when the PDF cannot be written', () => {
  function createFullPlatform() {
    const platform = createTestPlatform();
    platform.pdf.renderPdf.mockRejectedValueOnce(new Error('No space left on device'));
    return platform;
  }

  it('names the cause and says that the sale is saved', async () => {
    await renderReceipt(createFullPlatform());

    expect(await screen.findByText(/The sale is saved/)).toBeOnTheScreen();
    expect(screen.getByText(/Device storage is full/)).toBeOnTheScreen();
  });

  it('shows the preview after a retry', async () => {
    await renderReceipt(createFullPlatform());

    await pressButton('Try again');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });
});

it('keeps the viewer mounted through a rotation', async () => {
  const app = await renderReceipt();
  const viewer = await screen.findByTestId('pdf-view');

  await app.resizeWindow({width: 800, height: 360});

  expect(viewer).toBeOnTheScreen();
});

it('reprints from the history without announcing a payment', async () => {
  await renderApp({
    seed: async context =>
      createTestSale(context, {items: [{product: await createTestProduct(context, {stock: 1})}]}),
  });
  await openTab('History');
  await pressButton(/20270110-0001/);

  await pressButton('Reprint receipt');

  expect((await screen.findByTestId('pdf-view')).props.path).toMatch(/receipt-20270110-0001\.pdf$/);
  expect(screen.queryByText('Payment received')).toBeNull();
  expect(screen.queryByRole('button', {name: 'New sale'})).toBeNull();
});
