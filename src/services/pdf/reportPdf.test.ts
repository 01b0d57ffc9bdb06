import {basename} from 'node:path';
import {createTestProduct, createTestSale} from '../../../test/helpers/factories';
import {createPdfTestContext} from '../../../test/pdf/createPdfTestContext';
import {readPdfPages} from '../../../test/pdf/readPdf';
import {getDailyReport, getMonthlyReport} from '../reportService';
import {exportReportPdf} from './reportPdf';

it('names a daily report after its day', async () => {
  const context = await createPdfTestContext();

  const path = await exportReportPdf(context, await getDailyReport(context.db, '2027-01-09'));

  expect(basename(path)).toBe('daily-report-2027-01-09.pdf');
});

it('names a monthly report after its month', async () => {
  const context = await createPdfTestContext('id');

  const path = await exportReportPdf(context, await getMonthlyReport(context.db, '2026-12'));

  expect(basename(path)).toBe('laporan-bulanan-2026-12.pdf');
});

it('prints the recorded sales of the month', async () => {
  const context = await createPdfTestContext();
  const product = await createTestProduct(context, {price: 4000, stock: 3});
  await createTestSale(context, {items: [{product, qty: 3}]});

  const path = await exportReportPdf(context, await getMonthlyReport(context.db, '2027-01'));

  const [page] = await readPdfPages(path);
  expect(page.text).toContain('Sun, 10 Jan 2027\n1\nRp12,000');
});
