import {buildDocumentContext} from '../../../test/pdf/documentFixtures';
import {findMisplacedText} from '../../../test/pdf/findMisplacedText';
import {printAndReadPages} from '../../../test/pdf/printDocument';
import type {PdfPage} from '../../../test/pdf/readPdf';
import {buildDailyReport, buildMonthlyReport} from '../../../test/pdf/reportFixtures';
import {buildReport, type SalesReport} from './report';

function printReport(report: SalesReport, context = buildDocumentContext()) {
  return printAndReadPages(buildReport(report, '2027-01-10T09:41:07+07:00', context));
}

describe('a daily report', () => {
  let page: PdfPage;

  beforeAll(async () => {
    [page] = await printReport(
      buildDailyReport({
        9: {turnover: 80_000, saleCount: 12},
        15: {turnover: 20_000, saleCount: 3},
      }),
    );
  });

  it('names the school and the day', () => {
    expect(page.text).toContain(
      'Pondok Pesantren Al-Hikmah\nDaily report\nSaturday, 9 January 2027',
    );
  });

  it('splits the turnover into cash and balance', () => {
    expect(page.text).toContain(
      '15 transactions\nRp100,000\nCash\nStudent balance\nRp25,000\nRp75,000',
    );
  });

  it('lists top-ups, the cash received and adjustments', () => {
    expect(page.text).toContain(
      'Top-ups (2)\nRp50,000\nCash received\nRp75,000\nBalance adjustments (1)\n−Rp3,000',
    );
  });

  it('lists only the hours with sales, and their total', () => {
    expect(page.text).toContain(
      'Turnover\n09:00\n12\nRp80,000\n15:00\n3\nRp20,000\nTotal\n15\nRp100,000',
    );
  });

  it('lists the top products', () => {
    expect(page.text).toContain('Product\nSold\nTurnover\nTeh Botol\n15\nRp100,000');
  });
});

it('says that a day has no sales', async () => {
  const [page] = await printReport(buildDailyReport({}));

  expect(page.text).toContain('No sales in this period');
});

it('prints special characters in a product name literally', async () => {
  const report = buildDailyReport({9: {turnover: 4000, saleCount: 1}});
  report.topProducts[0].name = 'Jus 100% <Jeruk> & Es';

  const [page] = await printReport(report);

  expect(page.text).toContain('Jus 100% <Jeruk> & Es');
});

it.each(['en', 'id'] as const)(
  'fits a month of nine-digit totals on one page in %s',
  async language => {
    const report = buildMonthlyReport({turnover: 888_888_888, saleCount: 88_888});
    report.topProducts = Array(10).fill({...report.topProducts[0], name: 'W'.repeat(80)});

    const pages = await printReport(
      report,
      buildDocumentContext({language, schoolName: 'W'.repeat(80)}),
    );

    expect(pages).toHaveLength(1);
    expect(findMisplacedText(pages[0])).toEqual([]);
  },
);
