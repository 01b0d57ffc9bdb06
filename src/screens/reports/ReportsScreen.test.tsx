import {screen, waitFor} from '@testing-library/react-native';
import {seedThreeDays} from '../../../test/helpers/salesSeeds';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {pressButton, selectOption} from '../../../test/helpers/screens/controls';
import {pausePdfRenderer} from '../../../test/helpers/screens/pausePdfRenderer';

async function renderReports() {
  const app = await renderAdminArea('Reports', seedThreeDays);
  await screen.findByText('3 transactions');
  return app;
}

/** Returns the element that a screen reader speaks as one: a label with its figures. */
function getFigures(label) {
  let element = screen.getByText(label).parent;
  while (element.type !== 'View' || !element.props.accessible) {
    element = element.parent;
  }
  return element;
}

describe('the daily report', () => {
  it('splits turnover into cash and balance', async () => {
    await renderReports();

    expect(getFigures('Turnover')).toHaveTextContent(/Rp26,000Cash Rp8,000Balance Rp18,000$/);
  });

  it('adds top-ups but not adjustments to the cash received', async () => {
    await renderReports();

    expect(getFigures('Top-ups (1)')).toHaveTextContent(/Rp50,000$/);
    expect(getFigures('Balance adjustments (1)')).toHaveTextContent(/−Rp1,500$/);
    expect(getFigures('Cash received')).toHaveTextContent(/Rp58,000$/);
  });

  it('lists the top products', async () => {
    await renderReports();

    expect(getFigures('Teh Botol')).toHaveTextContent(/5 soldRp20,000$/);
  });

  it('steps to the previous day', async () => {
    await renderReports();

    await pressButton('Previous day');

    expect(await screen.findByText('23:00 · Rp4,000')).toBeOnTheScreen();
  });

  it('says so when a picked day has no sales', async () => {
    const {pickDate} = await renderReports();

    await pressButton(/^Choose a date/);
    await pickDate('2027-01-05');

    expect(await screen.findByText('No sales on this day')).toBeOnTheScreen();
  });

  it('offers no day in the future', async () => {
    await renderReports();

    await pressButton(/^Choose a date/);

    expect(screen.getByTestId('date-picker')).toHaveProp('maximumDay', '2027-01-10');
    expect(screen.getByRole('button', {name: 'Next day'})).toBeDisabled();
  });
});

describe('the monthly report', () => {
  async function renderMonthlyReport() {
    const app = await renderReports();
    await selectOption('Monthly');
    await screen.findByText('4 transactions');
    return app;
  }

  it('offers no month in the future', async () => {
    await renderMonthlyReport();

    expect(screen.getByRole('button', {name: 'Next month'})).toBeDisabled();
  });

  it('steps back across the year end', async () => {
    await renderMonthlyReport();

    await pressButton('Previous month');

    expect(await screen.findByText('Thu, 31 Dec · Rp20,000')).toBeOnTheScreen();
  });

  it('opens the daily report of a day', async () => {
    await renderMonthlyReport();

    await pressButton('Sat, 9 Jan');

    expect(await screen.findByText('23:00 · Rp4,000')).toBeOnTheScreen();
  });

  it('is where Back leads from that day', async () => {
    await renderMonthlyReport();
    await pressButton('Sat, 9 Jan');

    await pressButton('Back');

    expect(await screen.findByRole('radio', {name: 'Monthly'})).toBeChecked();
  });
});

describe('sharing', () => {
  it('shows progress and blocks a second share while the PDF renders', async () => {
    const {platform} = await renderReports();
    const resumeRenderer = pausePdfRenderer(platform);

    await pressButton('Share PDF');

    expect(await screen.findByText('Preparing the PDF')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Share PDF'})).toBeDisabled();
    await resumeRenderer();
    await waitFor(() => expect(screen.queryByText('Preparing the PDF')).toBeNull());
  });

  it('shares the PDF on a retry after a failure', async () => {
    const {platform} = await renderReports();
    platform.pdf.renderPdf.mockRejectedValueOnce(new Error('Render failed'));
    await pressButton('Share PDF');
    await screen.findByText('The PDF could not be shared');

    await pressButton('Try again');

    await waitFor(() =>
      expect(platform.sharing.shareFiles).toHaveBeenCalledWith(
        [expect.stringMatching(/daily-report-2027-01-10\.pdf$/)],
        'application/pdf',
      ),
    );
  });
});
