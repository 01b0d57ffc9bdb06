import {PRINT_COLORS} from '../printColors';
import {renderElement, renderGroup, renderText} from '../svg';
import {fitFontSize, fitText, positionBlock} from '../textLayout';
import {COLUMN_WIDTH, renderRule} from './reportLayout';

/** The space between the chart and the footer. It holds 31 days, a header and a total. */
const MAX_HEIGHT = 134;
const HEADER_HEIGHT = 6;
const FONT_SIZE = 2.8;
const PADDING = 2;
const COUNT_WIDTH = 19.5;
const AMOUNT_WIDTH = 24;
const LABEL_WIDTH = COLUMN_WIDTH - 2 * PADDING - COUNT_WIDTH - AMOUNT_WIDTH;

export type TableRow = readonly [label: string, count: string, amount: string];

interface Table {
  header: TableRow;
  rows: readonly TableRow[];
  total?: TableRow;
  maxRowHeight: number;
}

function renderCells(
  [label, count, amount]: TableRow,
  height: number,
  style: {color: string; isBold?: boolean},
): string {
  const labelBlock = fitText(label, FONT_SIZE, {width: LABEL_WIDTH, height: height - 0.4});
  const renderFigure = (text: string, x: number, width: number): string => {
    const fontSize = fitFontSize(text, FONT_SIZE, width - 1);
    return renderText({
      ...style,
      text,
      x,
      y: height / 2 + 0.345 * fontSize,
      fontSize,
      anchor: 'end',
    });
  };
  return [
    ...positionBlock(labelBlock, {...style, x: PADDING, top: (height - labelBlock.height) / 2}).map(
      renderText,
    ),
    renderFigure(count, PADDING + LABEL_WIDTH + COUNT_WIDTH, COUNT_WIDTH),
    renderFigure(amount, COLUMN_WIDTH - PADDING, AMOUNT_WIDTH),
  ].join('');
}

export function renderTable({header, rows, total, maxRowHeight}: Table): string {
  const rowHeight = Math.min(maxRowHeight, (MAX_HEIGHT - 2 * HEADER_HEIGHT) / rows.length);
  const stripe = renderElement('rect', {
    width: COLUMN_WIDTH,
    height: rowHeight,
    fill: PRINT_COLORS.stripe,
  });
  return [
    renderCells(header, HEADER_HEIGHT, {color: PRINT_COLORS.secondaryText, isBold: true}),
    renderRule(HEADER_HEIGHT, COLUMN_WIDTH),
    ...rows.map((row, index) =>
      renderGroup(0, HEADER_HEIGHT + index * rowHeight, [
        index % 2 === 1 ? stripe : '',
        renderCells(row, rowHeight, {color: PRINT_COLORS.text}),
      ]),
    ),
    renderGroup(0, HEADER_HEIGHT + rows.length * rowHeight, [
      renderRule(0, COLUMN_WIDTH),
      total ? renderCells(total, HEADER_HEIGHT, {color: PRINT_COLORS.text, isBold: true}) : '',
    ]),
  ].join('');
}
