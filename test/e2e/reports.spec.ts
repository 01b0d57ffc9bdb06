import {seedThreeDays} from '../helpers/salesSeeds';
import {readPdfText} from '../pdf/readPdf';
import {ReportsDriver} from './drivers/reports';
import {expect, test} from './support/fixtures';

test('shares the daily report as a PDF', async ({openApp, page, t}) => {
  const app = await openApp({seed: seedThreeDays});
  const reports = new ReportsDriver(page, t);
  await reports.openScreen();

  const pdf = await app.captureDownload(() => reports.sharePdf());

  const text = await readPdfText(pdf.path);
  expect(pdf.name).toBe('daily-report-2027-01-10.pdf');
  expect(text).toContain('Pondok Pesantren Al-Hikmah');
  expect(text).toMatch(/Total\s+3\s+Rp26,000/);
  expect(text).toMatch(/Cash received\s+Rp58,000/);
});

test('shares the selected month as a PDF', async ({openApp, page, t}) => {
  const app = await openApp({seed: seedThreeDays});
  const reports = new ReportsDriver(page, t);
  await reports.openScreen();
  await reports.selectTab('monthly');
  await reports.showPreviousPeriod('monthly');

  const pdf = await app.captureDownload(() => reports.sharePdf());

  expect(pdf.name).toBe('monthly-report-2026-12.pdf');
  expect(await readPdfText(pdf.path)).toMatch(/Thu, 31 Dec 2026\s+1\s+Rp20,000/);
});

test('shows the value of a tapped bar', async ({openApp, page, t}) => {
  await openApp({seed: seedThreeDays});
  const reports = new ReportsDriver(page, t);
  await reports.openScreen();

  await reports.getChart('daily').click({position: {x: 4, y: 4}});

  await expect(reports.getChart('daily')).toHaveAttribute('aria-valuetext', '00:00 · Rp8,000');
});

test('returns from a day to the same rows of its month', async ({openApp, page, t}) => {
  await openApp({scenario: 'demo'});
  const reports = new ReportsDriver(page, t);
  await reports.openScreen();
  await reports.selectTab('monthly');
  await reports.getDayRow(7).click();
  await expect(reports.getPeriodButton('daily')).toContainText('Thu, 7 Jan 2027');

  await reports.goBack();

  await expect(reports.getDayRow(7)).toBeInViewport();
});
