import type {DailyReport, MonthlyReport, SalesTotals} from '../../models/reports';
import {A4, buildPdfDocument, type DocumentContext, type PdfDocument} from '../pdfDocument';
import {PRINT_COLORS} from '../printColors';
import {renderGroup, renderLogo, renderText} from '../svg';
import {fitText, positionBlock} from '../textLayout';
import {renderBarChart} from './barChart';
import {
  CONTENT_WIDTH,
  MARGIN,
  renderRule,
  renderSectionTitle,
  SECOND_COLUMN_X,
  type ReportInterval,
} from './reportLayout';
import {renderCashPanel, renderTurnoverPanel} from './summaryPanels';
import {renderTable, type TableRow} from './table';

const SECTION_TOPS = {header: 12, panels: 33, chart: 86, tables: 138, footer: 280};
const LOGO_SIZE = 14;
const TITLE_WIDTH = 62;

export type SalesReport = DailyReport | MonthlyReport;

interface ReportPeriod {
  kind: 'daily' | 'monthly';
  label: string;
  intervals: ReportInterval[];
}

function describePeriod(report: SalesReport, {formatter}: DocumentContext): ReportPeriod {
  if ('day' in report) {
    return {
      kind: 'daily',
      label: formatter.formatDay(report.day, 'long'),
      intervals: report.hours.map(({hour, ...totals}) => ({
        ...totals,
        label: formatter.formatHour(hour),
        axisLabel: String(hour).padStart(2, '0'),
      })),
    };
  }
  return {
    kind: 'monthly',
    label: formatter.formatMonth(report.month),
    intervals: report.days.map(({day, ...totals}, index) => ({
      ...totals,
      label: formatter.formatDay(day, 'medium'),
      axisLabel: String(index + 1),
    })),
  };
}

function renderHeader({kind, label}: ReportPeriod, context: DocumentContext): string {
  const hasLogo = context.logoDataUri !== null;
  const x = hasLogo ? LOGO_SIZE + 4 : 0;
  const name = fitText(context.schoolName, 5.2, {
    width: CONTENT_WIDTH - TITLE_WIDTH - x,
    height: LOGO_SIZE,
  });
  const top = (LOGO_SIZE - name.height) / 2;
  const rightEdge = {x: CONTENT_WIDTH, anchor: 'end'} as const;
  const title = context.t(`documents.report.${kind}.title`);
  return [
    hasLogo ? renderLogo({x: 0, y: 0, size: LOGO_SIZE}) : '',
    ...positionBlock(name, {x, top, color: PRINT_COLORS.text, isBold: true}).map(renderText),
    renderText({
      ...rightEdge,
      text: title,
      y: 6.4,
      fontSize: 5.2,
      color: PRINT_COLORS.primary,
      isBold: true,
    }),
    renderText({...rightEdge, text: label, y: 11.8, fontSize: 3.4, color: PRINT_COLORS.text}),
  ].join('');
}

function renderTotalsTable(
  report: SalesReport,
  {kind, intervals}: ReportPeriod,
  {t, formatter}: DocumentContext,
): string {
  const formatRow = (label: string, {saleCount, turnover}: SalesTotals): TableRow => [
    label,
    formatter.formatNumber(saleCount),
    formatter.formatRupiah(turnover),
  ];
  return renderTable({
    header: [
      t(`documents.report.${kind}.interval`),
      t('documents.report.transactions'),
      t('documents.report.turnover'),
    ],
    rows: intervals
      .filter(interval => interval.saleCount > 0)
      .map(interval => formatRow(interval.label, interval)),
    total: formatRow(t('documents.report.total'), report),
    maxRowHeight: 6.5,
  });
}

function renderProductTable({topProducts}: SalesReport, {t, formatter}: DocumentContext): string {
  return renderTable({
    header: [
      t('documents.report.product'),
      t('documents.report.unitsSold'),
      t('documents.report.turnover'),
    ],
    rows: topProducts.map(({name, unitCount, turnover}) => [
      name,
      formatter.formatNumber(unitCount),
      formatter.formatRupiah(turnover),
    ]),
    maxRowHeight: 9.75,
  });
}

function renderSales(report: SalesReport, period: ReportPeriod, context: DocumentContext): string {
  const {t} = context;
  if (report.saleCount === 0) {
    return renderText({
      text: t('documents.report.noSales'),
      x: A4.viewWidth / 2,
      y: SECTION_TOPS.chart + 16,
      fontSize: 3.9,
      color: PRINT_COLORS.secondaryText,
      anchor: 'middle',
    });
  }
  return [
    renderGroup(MARGIN, SECTION_TOPS.chart, [
      renderSectionTitle(t(`documents.report.${period.kind}.chart`)),
      renderBarChart(period.intervals, context),
    ]),
    renderGroup(MARGIN, SECTION_TOPS.tables, [
      renderSectionTitle(t(`documents.report.${period.kind}.totals`)),
      renderTotalsTable(report, period, context),
    ]),
    renderGroup(SECOND_COLUMN_X, SECTION_TOPS.tables, [
      renderSectionTitle(t('documents.report.topProducts')),
      renderProductTable(report, context),
    ]),
  ].join('');
}

function renderFooter(createdAt: string, {t, formatter}: DocumentContext): string {
  const text = t('documents.report.createdAt', {time: formatter.formatDateTime(createdAt)});
  return (
    renderRule(0, CONTENT_WIDTH) +
    renderText({text, x: 0, y: 4.5, fontSize: 2.6, color: PRINT_COLORS.secondaryText})
  );
}

/** Returns one A4 page. `createdAt` is printed because the period may not have ended yet. */
export function buildReport(
  report: SalesReport,
  createdAt: string,
  context: DocumentContext,
): PdfDocument {
  const period = describePeriod(report, context);
  const page = [
    renderGroup(MARGIN, SECTION_TOPS.header, [renderHeader(period, context)]),
    renderGroup(MARGIN, SECTION_TOPS.panels, [renderTurnoverPanel(report, context)]),
    renderGroup(SECOND_COLUMN_X, SECTION_TOPS.panels, [renderCashPanel(report, context)]),
    renderSales(report, period, context),
    renderGroup(MARGIN, SECTION_TOPS.footer, [renderFooter(createdAt, context)]),
  ].join('');
  const title = `${context.t(`documents.report.${period.kind}.title`)} · ${period.label}`;
  return buildPdfDocument({title, format: A4, pages: [page]}, context);
}
