import {
  CARD,
  CARD_HEADER_HEIGHT,
  CARD_LOGO,
  CARD_LOGO_TILE,
  CARD_QR_CODE,
  layOutCardHeader,
  layOutLabeledCardBody,
  translateFieldLabels,
  type CardHolder,
} from './cardLayout';
import {A4, buildPdfDocument, type DocumentContext, type PdfDocument} from './pdfDocument';
import {PRINT_COLORS} from './printColors';
import {renderQrCode} from './qrCode';
import {renderElement, renderGroup, renderLogo, renderText} from './svg';

const COLUMN_COUNT = 2;
export const CARDS_PER_PAGE = 10;
/** Centers the grid on the paper. Cards touch, so that one cut separates two of them. */
const GRID_ORIGIN = {x: 19.35, y: 13.5};
const CUT_MARK_GAP = 1.5;
const CUT_MARK_LENGTH = 4;

export interface PrintableCard {
  student: CardHolder;
  payload: string;
}

function renderHeader({schoolName, logoDataUri, t}: DocumentContext): string {
  const hasLogo = logoDataUri !== null;
  const logoTile = renderElement('rect', {...CARD_LOGO_TILE, fill: PRINT_COLORS.paper});
  return [
    renderElement('rect', {
      width: CARD.width,
      height: CARD_HEADER_HEIGHT,
      fill: PRINT_COLORS.primary,
    }),
    hasLogo ? logoTile + renderLogo(CARD_LOGO) : '',
    ...layOutCardHeader({schoolName, hasLogo}, t).map(renderText),
  ].join('');
}

function renderCutMarks(cardCount: number): string {
  const columnCount = Math.min(cardCount, COLUMN_COUNT);
  const rowCount = Math.ceil(cardCount / COLUMN_COUNT);
  const right = columnCount * CARD.width + CUT_MARK_GAP;
  const bottom = rowCount * CARD.height + CUT_MARK_GAP;
  let pathData = '';
  for (let column = 0; column <= columnCount; column++) {
    const x = column * CARD.width;
    pathData += `M${x} ${-CUT_MARK_GAP}v${-CUT_MARK_LENGTH}M${x} ${bottom}v${CUT_MARK_LENGTH}`;
  }
  for (let row = 0; row <= rowCount; row++) {
    const y = row * CARD.height;
    pathData += `M${-CUT_MARK_GAP} ${y}h${-CUT_MARK_LENGTH}M${right} ${y}h${CUT_MARK_LENGTH}`;
  }
  return renderElement('path', {d: pathData, stroke: PRINT_COLORS.black, 'stroke-width': 0.2});
}

/** Returns the markup of one sheet with up to `CARDS_PER_PAGE` cards. */
export function renderCardPage(cards: readonly PrintableCard[], context: DocumentContext): string {
  const header = renderHeader(context);
  const labels = translateFieldLabels(context.t);
  // A guide for scissors, which cannot follow the marks in the margin.
  const outline = renderElement('rect', {
    ...CARD,
    fill: 'none',
    stroke: PRINT_COLORS.rule,
    'stroke-width': 0.1,
  });
  const cardElements = cards.map(({student, payload}, index) =>
    renderGroup(
      (index % COLUMN_COUNT) * CARD.width,
      Math.floor(index / COLUMN_COUNT) * CARD.height,
      [
        header,
        ...layOutLabeledCardBody(student, labels).map(renderText),
        renderQrCode(payload, CARD_QR_CODE),
        outline,
      ],
    ),
  );
  const printNote = renderText({
    text: context.t('documents.card.printNote'),
    x: CUT_MARK_LENGTH,
    y: -2.6,
    fontSize: 2.4,
    color: PRINT_COLORS.secondaryText,
  });
  return renderGroup(GRID_ORIGIN.x, GRID_ORIGIN.y, [
    printNote,
    ...cardElements,
    renderCutMarks(cards.length),
  ]);
}

/** Takes the results of `renderCardPage`, so that the caller can yield between pages. */
export function buildCardSheets(pages: readonly string[], context: DocumentContext): PdfDocument {
  return buildPdfDocument({title: context.t('documents.card.title'), format: A4, pages}, context);
}
