import type {ReportSummary} from '../../models/reports';
import type {DocumentContext} from '../pdfDocument';
import {PRINT_COLORS} from '../printColors';
import {renderElement, renderGroup, renderText} from '../svg';
import {fitFontSize, type TextLine} from '../textLayout';
import {COLUMN_WIDTH, renderRule} from './reportLayout';

const PANEL = {width: COLUMN_WIDTH, height: 41, rx: 3.5};
const PADDING = 5;
const INNER_WIDTH = COLUMN_WIDTH - 2 * PADDING;
const CAPTION = {fontSize: 2.8, color: PRINT_COLORS.secondaryText};
const BODY = {fontSize: 3.1, color: PRINT_COLORS.text};

type TextStyle = Pick<TextLine, 'fontSize' | 'color' | 'isBold'>;

function renderTextPair(
  texts: [string, string],
  y: number,
  style: TextStyle,
  rightStyle = style,
): string {
  return (
    renderText({...style, text: texts[0], x: 0, y}) +
    renderText({...rightStyle, text: texts[1], x: INNER_WIDTH, y, anchor: 'end'})
  );
}

function renderPaymentSplit({turnover, cashSales}: ReportSummary): string {
  const bar = {y: 23, height: 2, width: INNER_WIDTH};
  if (turnover === 0) {
    return renderElement('rect', {...bar, fill: PRINT_COLORS.rule});
  }
  const cashWidth = (INNER_WIDTH * cashSales.turnover) / turnover;
  return (
    renderElement('rect', {...bar, fill: PRINT_COLORS.primary}) +
    renderElement('rect', {...bar, width: cashWidth, fill: PRINT_COLORS.success})
  );
}

export function renderTurnoverPanel(
  report: ReportSummary,
  {t, formatter}: DocumentContext,
): string {
  const {formatRupiah} = formatter;
  const turnover = formatRupiah(report.turnover);
  const saleCount = t('documents.report.saleCount', {count: report.saleCount});
  const amountStyle = {fontSize: 3.5, isBold: true};
  return (
    renderElement('rect', {...PANEL, fill: PRINT_COLORS.primaryTint}) +
    renderGroup(PADDING, 0, [
      renderTextPair(
        [t('documents.report.turnoverLabel'), saleCount],
        8,
        {...CAPTION, isBold: true},
        CAPTION,
      ),
      renderText({
        text: turnover,
        x: 0,
        y: 18,
        fontSize: fitFontSize(turnover, 9, INNER_WIDTH),
        color: PRINT_COLORS.text,
        isBold: true,
      }),
      renderPaymentSplit(report),
      renderTextPair([t('documents.report.cash'), t('documents.report.balance')], 30.8, CAPTION),
      renderTextPair(
        [formatRupiah(report.cashSales.turnover), formatRupiah(report.balanceSales.turnover)],
        35.6,
        {...amountStyle, color: PRINT_COLORS.success},
        {...amountStyle, color: PRINT_COLORS.primary},
      ),
    ])
  );
}

/** The figures with which the admin counts the drawer. */
export function renderCashPanel(report: ReportSummary, {t, formatter}: DocumentContext): string {
  const {formatRupiah, formatSignedRupiah} = formatter;
  const {cashSales, topUps, cashReceived, adjustments} = report;
  const topUpLabel = t('documents.report.topUps', {count: topUps.entryCount});
  const adjustmentLabel = t('documents.report.adjustments', {count: adjustments.entryCount});
  return (
    renderElement('rect', {
      ...PANEL,
      fill: 'none',
      stroke: PRINT_COLORS.rule,
      'stroke-width': 0.25,
    }) +
    renderGroup(PADDING, 0, [
      renderTextPair([t('documents.report.cashSales'), formatRupiah(cashSales.turnover)], 8, BODY),
      renderTextPair([topUpLabel, formatRupiah(topUps.amount)], 13.6, BODY),
      renderRule(16.8, INNER_WIDTH),
      renderTextPair([t('documents.report.cashReceived'), formatRupiah(cashReceived)], 22.4, {
        fontSize: 3.7,
        color: PRINT_COLORS.success,
        isBold: true,
      }),
      renderTextPair([adjustmentLabel, formatSignedRupiah(adjustments.amount)], 30.8, BODY),
      renderText({...CAPTION, text: t('documents.report.turnoverNote'), x: 0, y: 35.6}),
    ])
  );
}
