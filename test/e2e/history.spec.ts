import {createTestProduct, createTestSale} from '../helpers/factories';
import {seedThreeDays} from '../helpers/salesSeeds';
import {readPdfText} from '../pdf/readPdf';
import {HistoryDriver} from './drivers/history';
import {ReceiptDriver} from './drivers/receipt';
import {TransactionDetailDriver} from './drivers/transactionDetail';
import {expect, test} from './support/fixtures';

test('filters by dates and payment method', async ({openApp, page, t}) => {
  const app = await openApp({seed: seedThreeDays});
  const history = new HistoryDriver(page, t);
  await history.openScreen();

  await history.openPeriodSheet();
  await history.openDatePicker('firstDay');
  await app.pickDate('2027-01-09');
  await history.closePeriodSheet();
  await history.selectMethod('cash');

  await expect(history.getSaleRows()).toHaveText([/20270110-0001/, /20270109-0001/]);
  await expect(history.getTotals()).toHaveText('2 transactionsRp12,000');
});

test('loads older sales while scrolling', async ({openApp, page, t}) => {
  await openApp({
    async seed(context) {
      const product = await createTestProduct(context, {stock: 60});
      for (let index = 0; index < 60; index++) {
        await createTestSale(context, {items: [{product}]});
      }
    },
  });
  const history = new HistoryDriver(page, t);
  await history.openScreen();
  await history.getSaleRow('20270110-0060').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4_000);
    await expect(history.getSaleRow('20270110-0001')).toBeInViewport({timeout: 1_000});
  }).toPass();
});

test('reprints a receipt with the balance after that sale', async ({openApp, page, t}) => {
  const app = await openApp({seed: seedThreeDays, time: '2027-02-01T08:00:00+07:00'});
  const history = new HistoryDriver(page, t);
  await history.openScreen();
  await history.searchReceipt('20270110-0002');
  await history.openSale('20270110-0002');

  await new TransactionDetailDriver(page, t).reprintReceipt();
  const pdf = await app.captureDownload(() => new ReceiptDriver(page, t).shareReceipt());

  const text = await readPdfText(pdf.path);
  expect(text).toContain('20270110-0002');
  expect(text).toMatch(/Remaining balance\s+Rp38,000/);
});
