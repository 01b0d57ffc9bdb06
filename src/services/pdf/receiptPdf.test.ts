import {basename, join} from 'node:path';
import sharp from 'sharp';
import {
  createTestProduct,
  createTestSale,
  createTestStudent,
} from '../../../test/helpers/factories';
import {listCachedFiles} from '../../../test/helpers/listCachedFiles';
import {createHtmlFileRenderer} from '../../../test/pdf/createHtmlFileRenderer';
import {createPdfTestContext} from '../../../test/pdf/createPdfTestContext';
import {buildSaleDetail} from '../../../test/pdf/documentFixtures';
import {readPdfPages} from '../../../test/pdf/readPdf';
import {topUpBalance} from '../balanceService';
import {getSaleDetail} from '../historyService';
import {updateSchoolProfile} from '../schoolService';
import {exportReceiptPdf} from './receiptPdf';

it.each([
  ['en', 'receipt-20270110-0142.pdf'],
  ['id', 'struk-20270110-0142.pdf'],
] as const)('names the file after the receipt number in %s', async (language, expectedName) => {
  const context = await createPdfTestContext(language);

  const {path} = await exportReceiptPdf(context, buildSaleDetail());

  expect(basename(path)).toBe(expectedName);
});

it("embeds the school's logo", async () => {
  const context = await createPdfTestContext();
  const temporaryPath = join(context.files.cacheDirectory, 'logo.png');
  await sharp({create: {width: 8, height: 8, channels: 3, background: 'red'}}).toFile(
    temporaryPath,
  );
  await updateSchoolProfile(context, {name: 'Al-Falah', logo: {kind: 'picked', temporaryPath}});
  context.pdf = createHtmlFileRenderer(context.files);

  const {path} = await exportReceiptPdf(context, buildSaleDetail());

  expect(await context.files.readFile(path, 'utf8')).toContain('href="data:image/png;base64,');
});

it('reprints the balance as it was after that sale', async () => {
  const context = await createPdfTestContext();
  const student = await createTestStudent(context, {balance: 20_000});
  const product = await createTestProduct(context, {price: 4000, stock: 1});
  const sale = await createTestSale(context, {items: [{product}], student});
  await topUpBalance(context, {studentId: student.id, amount: 50_000, note: null});

  const {path} = await exportReceiptPdf(context, await getSaleDetail(context.db, sale.id));

  const [page] = await readPdfPages(path);
  expect(page.text).toContain('Remaining balance\nRp16,000');
});

it('renders simultaneous requests one after another', async () => {
  const context = await createPdfTestContext();

  await Promise.all([1, 2, 3].map(() => exportReceiptPdf(context, buildSaleDetail())));

  expect(listCachedFiles(context.files, '.pdf')).toHaveLength(3);
});

it('renders again after a failure', async () => {
  const context = await createPdfTestContext();
  jest.spyOn(context.pdf, 'renderPdf').mockRejectedValueOnce(new Error('Render failed'));
  await expect(exportReceiptPdf(context, buildSaleDetail())).rejects.toThrow('Render failed');

  await exportReceiptPdf(context, buildSaleDetail());

  expect(listCachedFiles(context.files, '.pdf')).toHaveLength(1);
});

it('rejects and deletes a PDF with an unexpected page count', async () => {
  const context = await createPdfTestContext();
  const {renderPdf} = context.pdf;
  context.pdf = {
    renderPdf: request => renderPdf({...request, pageHeight: request.pageHeight - 20}),
  };

  await expect(exportReceiptPdf(context, buildSaleDetail())).rejects.toThrow(
    'Expected 1 PDF pages but rendered 2',
  );

  expect(listCachedFiles(context.files, '.pdf')).toEqual([]);
});
