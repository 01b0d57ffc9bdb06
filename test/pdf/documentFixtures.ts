import sharp from 'sharp';
import type {DocumentContext, PdfDocument} from '../../src/documents/pdfDocument';
import {createI18n} from '../../src/i18n/createI18n';
import type {SaleDetail, SaleItem} from '../../src/models/entities';
import type {Language} from '../../src/models/preferences';
import {createFormatter} from '../../src/utils/format';
import {createTestServices} from '../helpers/createTestContext';
import {readPdfPages, type PdfPage} from './readPdf';

export function buildDocumentContext({
  language = 'en',
  ...overrides
}: Partial<DocumentContext> & {language?: Language} = {}): DocumentContext {
  return {
    schoolName: 'Pondok Pesantren Al-Hikmah',
    logoDataUri: null,
    t: createI18n(language).t,
    formatter: createFormatter(language),
    ...overrides,
  };
}

export async function createLogoDataUri(background = '#FF0000'): Promise<string> {
  const image = sharp({create: {width: 64, height: 64, channels: 3, background}});
  return `data:image/png;base64,${(await image.png().toBuffer()).toString('base64')}`;
}

export function buildSaleItem(overrides: Partial<SaleItem> = {}): SaleItem {
  const item = {productId: 1, productName: 'Teh Botol', unitPrice: 4000, qty: 4, ...overrides};
  return {...item, lineTotal: item.unitPrice * item.qty};
}

export function buildSaleDetail(overrides: Partial<SaleDetail> = {}): SaleDetail {
  return {
    id: 142,
    receiptNo: '20270110-0142',
    method: 'cash',
    total: 16_000,
    createdAt: '2027-01-10T09:41:07+07:00',
    items: [buildSaleItem()],
    payment: {method: 'cash', tendered: 20_000, change: 4000},
    ...overrides,
  };
}

export function buildBalanceSaleDetail(): SaleDetail {
  const student = {id: 1, studentNo: '240117', name: 'Ahmad Fauzi', className: '8A'};
  return buildSaleDetail({
    method: 'balance',
    payment: {method: 'balance', student, balanceAfter: 69_000},
  });
}

/** Returns the path of a real PDF, which is deleted after the test. */
export async function printDocument(document: PdfDocument): Promise<string> {
  return (await createTestServices().pdf.renderPdf(document)).path;
}

export async function printAndReadPages(document: PdfDocument): Promise<PdfPage[]> {
  return readPdfPages(await printDocument(document));
}

/** Returns the text runs that leave the paper or collide with another run on their line. */
export function findMisplacedText({width, height, textRuns}: PdfPage): string[] {
  return textRuns
    .filter(
      run =>
        run.left < 0 ||
        run.right > width ||
        run.baseline > height ||
        textRuns.some(
          other =>
            Math.abs(other.baseline - run.baseline) < 1 &&
            other.left > run.left &&
            other.left < run.right - 0.1,
        ),
    )
    .map(run => run.text);
}
