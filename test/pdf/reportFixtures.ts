import type {
  DailyReport,
  MonthlyReport,
  ReportSummary,
  SalesTotals,
} from '../../src/models/reports';

const NO_SALES = {turnover: 0, saleCount: 0};

/** A quarter of the turnover is cash. Every sale is of one product. */
function buildSummary(intervals: SalesTotals[]): ReportSummary {
  const turnover = intervals.reduce((sum, interval) => sum + interval.turnover, 0);
  const saleCount = intervals.reduce((sum, interval) => sum + interval.saleCount, 0);
  const product = {
    productId: 1,
    name: 'Teh Botol',
    photoPath: null,
    unitCount: saleCount,
    turnover,
  };
  return {
    turnover,
    saleCount,
    cashSales: {turnover: turnover / 4, saleCount: 0},
    balanceSales: {turnover: (turnover * 3) / 4, saleCount},
    topUps: {entryCount: 2, amount: 50_000},
    adjustments: {entryCount: 1, amount: -3000},
    cashReceived: turnover / 4 + 50_000,
    topProducts: saleCount === 0 ? [] : [product],
  };
}

export function buildDailyReport(salesByHour: Record<number, SalesTotals>): DailyReport {
  const hours = Array.from({length: 24}, (_, hour) => ({hour, ...(salesByHour[hour] ?? NO_SALES)}));
  return {...buildSummary(hours), day: '2027-01-09', hours};
}

/** All 31 days have `dailySales`. */
export function buildMonthlyReport(dailySales: SalesTotals): MonthlyReport {
  const days = Array.from({length: 31}, (_, index) => ({
    day: `2026-12-${String(index + 1).padStart(2, '0')}`,
    ...dailySales,
  }));
  return {...buildSummary(days), month: '2026-12', days};
}
