import type {SaleDetail} from '../models/entities';
import {buildPdfDocument, type DocumentContext, type PdfDocument} from './pdfDocument';
import {PRINT_COLORS} from './printColors';
import {renderElement, renderGroup, renderLogo, renderText} from './svg';
import {measureText, positionBlock, wrapText} from './textLayout';

/** In points, like every length here: a 58 mm thermal printer prints 48 mm. */
const PAGE_WIDTH = 136;
const MARGIN = 6;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const LOGO_SIZE = 26;
const COLUMN_GAP = 4;
/** Engines round the page width, which scales the height; without slack a second page appears. */
const PAGE_HEIGHT_FACTOR = 1.01;

interface Font {
  fontSize: number;
  isBold?: boolean;
}

const FONTS = {
  title: {fontSize: 8, isBold: true},
  caption: {fontSize: 6.5},
  body: {fontSize: 7},
  name: {fontSize: 7, isBold: true},
  total: {fontSize: 9, isBold: true},
} satisfies Record<string, Font>;

/** A full-width part of the receipt, drawn from y = 0. */
interface Row {
  markup: string;
  height: number;
}

const TEXT_POSITIONS = {
  left: {x: MARGIN},
  center: {x: PAGE_WIDTH / 2, anchor: 'middle'},
  right: {x: PAGE_WIDTH - MARGIN, anchor: 'end'},
} as const;

const DIVIDER: Row = {
  markup: renderElement('path', {
    d: `M${MARGIN} 4.5h${CONTENT_WIDTH}`,
    stroke: PRINT_COLORS.black,
    'stroke-width': 0.5,
    'stroke-dasharray': '2 1.5',
  }),
  height: 9,
};

const LOGO: Row = {
  markup: renderLogo({x: (PAGE_WIDTH - LOGO_SIZE) / 2, y: 0, size: LOGO_SIZE}),
  height: LOGO_SIZE + 3,
};

function createSpacer(height: number): Row {
  return {markup: '', height};
}

function stackRows(rows: readonly Row[]): Row {
  let markup = '';
  let height = 0;
  for (const row of rows) {
    markup += renderGroup(0, height, [row.markup]);
    height += row.height;
  }
  return {markup, height};
}

function createTextRow(text: string, font: Font, alignment: keyof typeof TEXT_POSITIONS): Row {
  const block = wrapText(text, font.fontSize, CONTENT_WIDTH);
  const lines = positionBlock(block, {
    ...TEXT_POSITIONS[alignment],
    top: 0,
    color: PRINT_COLORS.black,
    isBold: font.isBold,
  });
  return {markup: lines.map(renderText).join(''), height: block.height};
}

/** Moves `amount` to its own line when it does not fit beside `label`. */
function createAmountRow(label: string, amount: string, font: Font = FONTS.body): Row {
  const labelRow = createTextRow(label, font, 'left');
  const amountRow = createTextRow(amount, font, 'right');
  return measureText(label + amount, font.fontSize) + COLUMN_GAP <= CONTENT_WIDTH
    ? {markup: labelRow.markup + amountRow.markup, height: labelRow.height}
    : stackRows([labelRow, amountRow]);
}

function createItemRows({items}: SaleDetail, {formatter}: DocumentContext): Row[] {
  const {formatNumber, formatRupiah} = formatter;
  return items.flatMap((item, index) => [
    createSpacer(index === 0 ? 0 : 2.5),
    createTextRow(item.productName, FONTS.name, 'left'),
    createAmountRow(
      `${formatNumber(item.qty)} × ${formatRupiah(item.unitPrice)}`,
      formatRupiah(item.lineTotal),
    ),
  ]);
}

function createPaymentRows({payment, total}: SaleDetail, {t, formatter}: DocumentContext): Row[] {
  const {formatRupiah} = formatter;
  if (payment.method === 'cash') {
    return [
      createAmountRow(t('documents.receipt.cash'), formatRupiah(payment.tendered)),
      createAmountRow(t('documents.receipt.change'), formatRupiah(payment.change)),
    ];
  }
  const {name, studentNo, className} = payment.student;
  const identifiers = [t('documents.receipt.studentNo', {studentNo})];
  if (className !== null) {
    identifiers.push(t('documents.receipt.className', {className}));
  }
  return [
    createAmountRow(t('documents.receipt.balance'), formatRupiah(total)),
    DIVIDER,
    createTextRow(name, FONTS.name, 'left'),
    createTextRow(identifiers.join(' · '), FONTS.body, 'left'),
    createSpacer(2),
    createAmountRow(
      t('documents.receipt.balanceAfter'),
      formatRupiah(payment.balanceAfter),
      FONTS.name,
    ),
  ];
}

/** Returns one page whose height follows the content, as on a paper roll. */
export function buildReceipt(sale: SaleDetail, context: DocumentContext): PdfDocument {
  const {schoolName, logoDataUri, t, formatter} = context;
  const reference = `${sale.receiptNo} · ${formatter.formatDateTime(sale.createdAt)}`;
  const {markup, height} = stackRows([
    createSpacer(9),
    ...(logoDataUri === null ? [] : [LOGO]),
    createTextRow(schoolName, FONTS.title, 'center'),
    createSpacer(1),
    createTextRow(reference, FONTS.caption, 'center'),
    DIVIDER,
    ...createItemRows(sale, context),
    DIVIDER,
    createAmountRow(t('documents.receipt.total'), formatter.formatRupiah(sale.total), FONTS.total),
    createSpacer(1),
    ...createPaymentRows(sale, context),
    DIVIDER,
    createTextRow(t('documents.receipt.thanks'), FONTS.body, 'center'),
    createSpacer(5),
  ]);
  const format = {
    pageWidth: PAGE_WIDTH,
    pageHeight: Math.ceil(height * PAGE_HEIGHT_FACTOR) + 2,
    viewWidth: PAGE_WIDTH,
    viewHeight: height,
  };
  const title = t('documents.receipt.title', {receiptNo: sale.receiptNo});
  return buildPdfDocument({title, format, pages: [markup]}, context);
}
