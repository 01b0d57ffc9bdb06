import {screen, waitFor} from '@testing-library/react-native';
import {createTestPlatform} from '../../../test/helpers/createTestPlatform';
import {renderCashPayment, renderFilledCart} from '../../../test/helpers/documents/receiptActions';
import {createTestProduct, createTestSale} from '../../../test/helpers/factories';
import {renderApp} from '../../../test/helpers/renderApp';
import {listCachedPdfs} from '../../../test/pdf/createPdfTestContext';

async function renderReceipt(platform = createTestPlatform()) {
  const app = await renderCashPayment({platform});
  await app.pressButton('Confirm payment');
  await screen.findByText('Payment received');
  return app;
}

async function startNewSale(app: Awaited<ReturnType<typeof renderReceipt>>) {
  await app.pressButton('New sale');
  await screen.findByRole('searchbox', {name: 'Search product or barcode'});
}

it('shows the change without waiting for the PDF', async () => {
  const platform = createTestPlatform();
  let failRender = () => {};
  platform.pdf.renderPdf.mockReturnValue(new Promise((_, reject) => (failRender = reject)));

  await renderReceipt(platform);
  await waitFor(() => expect(platform.pdf.renderPdf).toHaveBeenCalled());

  expect(screen.getByTestId('payment-outcome')).toHaveTextContent('ChangeRp16,000');
  // The render queue is shared with the following tests.
  await screen.unmountAsync();
  failRender();
});

it('shows the remaining balance after a card payment', async () => {
  const app = await renderFilledCart();
  await app.pressButton('Student Balance');
  await app.scanCode(app.seeded);

  await app.pressButton('Charge Rp4,000');

  expect(await screen.findByTestId('payment-outcome')).toHaveTextContent(
    'Remaining balance · Ahmad FauziRp6,000',
  );
});

it('shares the previewed file as a PDF', async () => {
  const app = await renderReceipt();
  const {path} = (await screen.findByTestId('pdf-view')).props;

  await app.pressButton('Print / Share');

  expect(app.platform.sharing.shareFiles).toHaveBeenCalledWith([path], 'application/pdf');
});

it('says when the share sheet cannot be opened', async () => {
  const app = await renderReceipt();
  app.platform.sharing.shareFiles.mockRejectedValue(new Error('No activity found'));

  await app.pressButton('Print / Share');

  expect(await screen.findByText(/The share menu could not be opened/)).toBeOnTheScreen();
});

it('deletes a receipt that was only previewed', async () => {
  const app = await renderReceipt();
  await screen.findByTestId('pdf-view');

  await startNewSale(app);

  await waitFor(() => expect(listCachedPdfs(app.platform.files)).toEqual([]));
});

it('keeps a shared receipt for the app that received it', async () => {
  const app = await renderReceipt();
  const deletePath = jest.spyOn(app.platform.files, 'deletePath');
  await screen.findByTestId('pdf-view');
  await app.pressButton('Print / Share');

  await startNewSale(app);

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
    const app = await renderReceipt(createFullPlatform());

    await app.pressButton('Try again');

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
  const {user} = await renderApp({
    seed: async context =>
      createTestSale(context, {items: [{product: await createTestProduct(context, {stock: 1})}]}),
  });
  await user.press(await screen.findByRole('tab', {name: 'History'}));
  await user.press(await screen.findByRole('button', {name: /20270110-0001/}));

  await user.press(await screen.findByRole('button', {name: 'Reprint receipt'}));

  expect((await screen.findByTestId('pdf-view')).props.path).toMatch(/receipt-20270110-0001\.pdf$/);
  expect(screen.queryByText('Payment received')).toBeNull();
  expect(screen.queryByRole('button', {name: 'New sale'})).toBeNull();
});
