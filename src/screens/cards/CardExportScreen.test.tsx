import {screen, waitFor} from '@testing-library/react-native';
import {createTestStudent} from '../../../test/helpers/factories';
import {listCachedFiles} from '../../../test/helpers/listCachedFiles';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {pressButton, pressControl} from '../../../test/helpers/screens/controls';
import {pausePdfRenderer} from '../../../test/helpers/screens/pausePdfRenderer';
import {seedTwoClasses} from '../../../test/helpers/studentSeeds';

async function printAllCards() {
  await pressControl('checkbox', /Select all/);
  await pressButton('Print cards');
}

/** Resolves, once the renderer has been called, to a function that lets it finish. */
async function printWithPausedRenderer({platform}) {
  const resumeRender = pausePdfRenderer(platform);
  await printAllCards();
  await waitFor(() => expect(platform.pdf.renderPdf).toHaveBeenCalled());
  return resumeRender;
}

it('says to print at 100% before the cards are shared', async () => {
  const app = await renderAdminArea('Cards', seedTwoClasses);

  await printAllCards();

  expect(await screen.findByText('Print on A4 at 100%')).toBeOnTheScreen();
  expect(app.platform.sharing.shareFiles).not.toHaveBeenCalled();
});

it('shares the files of 101 cards together', async () => {
  const app = await renderAdminArea('Cards', async context => {
    for (let index = 0; index < 101; index++) {
      await createTestStudent(context);
    }
  });
  await printAllCards();

  await pressButton('Print / Share');

  expect(app.platform.sharing.shareFiles.mock.calls).toEqual([
    [[expect.stringMatching(/-1\.pdf$/), expect.stringMatching(/-2\.pdf$/)], 'application/pdf'],
  ]);
});

it('shows its progress', async () => {
  const resumeRender = await printWithPausedRenderer(
    await renderAdminArea('Cards', seedTwoClasses),
  );

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();

  await resumeRender();
  await screen.findByText('Cards are ready');
});

it('leaves no file when cancelled', async () => {
  const app = await renderAdminArea('Cards', seedTwoClasses);
  const deletePath = jest.spyOn(app.platform.files, 'deletePath');
  const resumeRender = await printWithPausedRenderer(app);

  await pressButton('Cancel');
  await resumeRender();

  await waitFor(() => expect(deletePath).toHaveBeenCalled());
  await waitFor(() => expect(listCachedFiles(app.platform.files, '.pdf')).toEqual([]));
});

it('names a full disk as the cause of a failure', async () => {
  const app = await renderAdminArea('Cards', seedTwoClasses);
  app.platform.pdf.renderPdf.mockRejectedValueOnce(new Error('No space left on device'));

  await printAllCards();

  expect(await screen.findByText(/Device storage is full/)).toBeOnTheScreen();
});

it('succeeds on a retry after a failure', async () => {
  const app = await renderAdminArea('Cards', seedTwoClasses);
  app.platform.pdf.renderPdf.mockRejectedValueOnce(new Error('Render failed'));
  await printAllCards();

  await pressButton('Try again');

  expect(await screen.findByText('Cards are ready')).toBeOnTheScreen();
});

it('says when the share sheet cannot be opened', async () => {
  const app = await renderAdminArea('Cards', seedTwoClasses);
  app.platform.sharing.shareFiles.mockRejectedValue(new Error('No activity found'));
  await printAllCards();

  await pressButton('Print / Share');

  expect(await screen.findByText(/The share menu could not be opened/)).toBeOnTheScreen();
});
