import {act, screen, waitFor} from '@testing-library/react-native';
import {renderCardPrinting} from '../../../test/helpers/documents/cardActions';
import {createTestStudent} from '../../../test/helpers/factories';
import {listCachedPdfs} from '../../../test/pdf/createPdfTestContext';

type RenderedApp = Awaited<ReturnType<typeof renderCardPrinting>>;

async function printAllCards({pressControl}: RenderedApp) {
  await pressControl('checkbox', /Select all/);
  await pressControl('button', 'Print cards');
}

/** Resolves, once the renderer has been called, to a function that lets it finish. */
async function printWithPausedRenderer(app: RenderedApp) {
  const {renderPdf} = app.platform.pdf;
  const render = renderPdf.getMockImplementation()!;
  let resumeRender = () => {};
  const pause = new Promise<void>(resolve => (resumeRender = resolve));
  renderPdf.mockImplementation(request => pause.then(() => render(request)));
  await printAllCards(app);
  await waitFor(() => expect(renderPdf).toHaveBeenCalled());
  return () => act(async () => resumeRender());
}

it('says to print at 100% before the cards are shared', async () => {
  const app = await renderCardPrinting();

  await printAllCards(app);

  expect(await screen.findByText('Print on A4 at 100%')).toBeOnTheScreen();
  expect(app.platform.sharing.shareFiles).not.toHaveBeenCalled();
});

it('shares the files of 101 cards together', async () => {
  const app = await renderCardPrinting({
    async seed(context) {
      for (let index = 0; index < 101; index++) {
        await createTestStudent(context);
      }
    },
  });
  await printAllCards(app);

  await app.pressControl('button', 'Print / Share');

  expect(app.platform.sharing.shareFiles.mock.calls).toEqual([
    [[expect.stringMatching(/-1\.pdf$/), expect.stringMatching(/-2\.pdf$/)], 'application/pdf'],
  ]);
});

it('shows its progress', async () => {
  const resumeRender = await printWithPausedRenderer(await renderCardPrinting());

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();

  await resumeRender();
  await screen.findByText('Cards are ready');
});

it('leaves no file when cancelled', async () => {
  const app = await renderCardPrinting();
  const deletePath = jest.spyOn(app.platform.files, 'deletePath');
  const resumeRender = await printWithPausedRenderer(app);

  await app.pressControl('button', 'Cancel');
  await resumeRender();

  await waitFor(() => expect(deletePath).toHaveBeenCalled());
  await waitFor(() => expect(listCachedPdfs(app.platform.files)).toEqual([]));
});

it('names a full disk as the cause of a failure', async () => {
  const app = await renderCardPrinting();
  app.platform.pdf.renderPdf.mockRejectedValueOnce(new Error('No space left on device'));

  await printAllCards(app);

  expect(await screen.findByText(/Device storage is full/)).toBeOnTheScreen();
});

it('succeeds on a retry after a failure', async () => {
  const app = await renderCardPrinting();
  app.platform.pdf.renderPdf.mockRejectedValueOnce(new Error('Render failed'));
  await printAllCards(app);

  await app.pressControl('button', 'Try again');

  expect(await screen.findByText('Cards are ready')).toBeOnTheScreen();
});

it('says when the share sheet cannot be opened', async () => {
  const app = await renderCardPrinting();
  app.platform.sharing.shareFiles.mockRejectedValue(new Error('No activity found'));
  await printAllCards(app);

  await app.pressControl('button', 'Print / Share');

  expect(await screen.findByText(/The share menu could not be opened/)).toBeOnTheScreen();
});
