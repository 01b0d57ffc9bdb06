import sharp from 'sharp';
import type {DocumentContext} from '../../src/documents/pdfDocument';
import {createI18n} from '../../src/i18n/createI18n';
import type {SaleDetail, SaleItem} from '../../src/models/entities';
import type {Language} from '../../src/models/preferences';
import {createFormatter} from '../../src/utils/format';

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
