/** Reads the summary tables only. A report takes a `Db`, to read all figures in one transaction. */
import {getRequiredRow, type Db, type Queryable} from '../database/db';
import type {PaymentMethod} from '../models/entities';
import type {
  BalanceTotals,
  DailyReport,
  DailyTotals,
  HourlyTotals,
  MonthlyReport,
  ReportSummary,
  SalesTotals,
} from '../models/reports';
import {countDaysBetween, getMonthRange, shiftDay, type DayRange} from '../utils/calendar';
import {listBestSellers} from './rankingService';

const HOURS_PER_DAY = 24;
const TOP_PRODUCT_COUNT = 10;

/** Selects the totals of HourlySales in `range`, grouped by `column`. */
function listSalesTotals<Row extends SalesTotals>(
  db: Queryable,
  range: DayRange,
  column: keyof Row & ('day' | 'hour' | 'method'),
): Promise<Row[]> {
  return db.all(
    `SELECT ${column}, sum(saleCount) AS saleCount, sum(turnover) AS turnover
     FROM HourlySales WHERE day BETWEEN ? AND ? GROUP BY ${column}`,
    [range.firstDay, range.lastDay],
  );
}

export function sumSalesTotals(rows: readonly SalesTotals[]): SalesTotals {
  return {
    saleCount: rows.reduce((sum, row) => sum + row.saleCount, 0),
    turnover: rows.reduce((sum, row) => sum + row.turnover, 0),
  };
}

export async function listHourlyTotals(db: Queryable, day: string): Promise<HourlyTotals[]> {
  const rows = await listSalesTotals<HourlyTotals>(db, {firstDay: day, lastDay: day}, 'hour');
  return Array.from({length: HOURS_PER_DAY}, (_, hour) => ({
    hour,
    ...sumSalesTotals(rows.filter(row => row.hour === hour)),
  }));
}

async function listDailyTotals(db: Queryable, range: DayRange): Promise<DailyTotals[]> {
  const rows = await listSalesTotals<DailyTotals>(db, range, 'day');
  return Array.from({length: countDaysBetween(range.firstDay, range.lastDay) + 1}, (_, index) => {
    const day = shiftDay(range.firstDay, index);
    return {day, ...sumSalesTotals(rows.filter(row => row.day === day))};
  });
}

function getBalanceTotals(
  db: Queryable,
  range: DayRange,
  type: 'topup' | 'adjust',
): Promise<BalanceTotals> {
  return getRequiredRow(
    db,
    `SELECT coalesce(sum(entryCount), 0) AS entryCount, coalesce(sum(amount), 0) AS amount
     FROM DailyBalanceTotals WHERE day BETWEEN ? AND ? AND type = ?`,
    [range.firstDay, range.lastDay, type],
  );
}

async function getReportSummary(db: Queryable, range: DayRange): Promise<ReportSummary> {
  const rows = await listSalesTotals<SalesTotals & {method: PaymentMethod}>(db, range, 'method');
  const cashSales = sumSalesTotals(rows.filter(row => row.method === 'cash'));
  const topUps = await getBalanceTotals(db, range, 'topup');
  return {
    ...sumSalesTotals(rows),
    cashSales,
    balanceSales: sumSalesTotals(rows.filter(row => row.method === 'balance')),
    topUps,
    adjustments: await getBalanceTotals(db, range, 'adjust'),
    cashReceived: cashSales.turnover + topUps.amount,
    topProducts: (await listBestSellers(db, range)).slice(0, TOP_PRODUCT_COUNT),
  };
}

export function getDailyReport(db: Db, day: string): Promise<DailyReport> {
  return db.transaction(async tx => ({
    day,
    ...(await getReportSummary(tx, {firstDay: day, lastDay: day})),
    hours: await listHourlyTotals(tx, day),
  }));
}

export function getMonthlyReport(db: Db, month: string): Promise<MonthlyReport> {
  const range = getMonthRange(month);
  return db.transaction(async tx => ({
    month,
    ...(await getReportSummary(tx, range)),
    days: await listDailyTotals(tx, range),
  }));
}
