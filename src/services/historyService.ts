import {getRequiredRow, type Queryable} from '../database/db';
import {createPage, MAX_KEY, PAGE_SIZE} from '../database/rows';
import type {Page, Sale, SaleDetail, SaleItem, SalePayment, Student} from '../models/entities';
import {NotFoundError} from '../models/errors';
import type {SaleCursor, SaleFilter, SaleListItem} from '../models/history';
import type {SalesTotals} from '../models/reports';
import type {SqlValue} from '../platform/types';
import {getMonth, type DayRange} from '../utils/calendar';

/** A receipt number is `YYYYMMDD-NNNN`. */
const DAY_DIGIT_COUNT = 8;

interface SaleQuery extends DayRange {
  /** SQL that follows the condition on `day`, and its parameters. */
  conditions: string;
  parameters: SqlValue[];
  hasSequencePrefix: boolean;
}

function padDay(dayDigits: string, padding: string): string {
  return dayDigits.padEnd(DAY_DIGIT_COUNT, padding).replace(/^(.{4})(.{2})/, '$1-$2-');
}

/**
 * Converts the date part of the receipt prefix to bounds on `day`, so that a search uses the day
 * index and the summary tables. Returns null when no receipt number can match.
 */
function createSaleQuery({range, method, receiptPrefix}: SaleFilter): SaleQuery | null {
  const digits = receiptPrefix.replace(/[\s#–-]/g, '');
  if (!/^\d*$/.test(digits)) {
    return null;
  }
  const dayDigits = digits.slice(0, DAY_DIGIT_COUNT);
  const sequenceDigits = digits.slice(DAY_DIGIT_COUNT);
  const firstDay = padDay(dayDigits, '0');
  const lastDay = padDay(dayDigits, '9');
  const query: SaleQuery = {
    firstDay: range && range.firstDay > firstDay ? range.firstDay : firstDay,
    lastDay: range && range.lastDay < lastDay ? range.lastDay : lastDay,
    conditions: '',
    parameters: [],
    hasSequencePrefix: sequenceDigits !== '',
  };
  if (method !== null) {
    query.conditions += ' AND method = ?';
    query.parameters.push(method);
  }
  if (query.hasSequencePrefix) {
    query.conditions += ' AND instr(receiptNo, ?) = 1';
    query.parameters.push(`${dayDigits}-${sequenceDigits}`);
  }
  return query;
}

/** Newest first. `cursor` is null for the first page. */
export async function listSales(
  db: Queryable,
  filter: SaleFilter,
  cursor: SaleCursor | null,
): Promise<Page<SaleListItem, SaleCursor>> {
  const query = createSaleQuery(filter);
  if (!query) {
    return {items: [], nextCursor: null};
  }
  const upperBound = cursor ?? {day: query.lastDay, sequence: MAX_KEY};
  const rows = await db.all<SaleListItem>(
    `SELECT id, receiptNo, method, total, createdAt, day, sequence,
       (SELECT sum(qty) FROM SaleItem WHERE saleId = Sale.id) AS unitCount,
       (SELECT name FROM Student WHERE Student.id = Sale.studentId) AS studentName
     FROM Sale WHERE day >= ? AND (day, sequence) < (?, ?) ${query.conditions}
     ORDER BY day DESC, sequence DESC LIMIT ?`,
    [query.firstDay, upperBound.day, upperBound.sequence, ...query.parameters, PAGE_SIZE + 1],
  );
  return createPage(rows, ({day, sequence}) => ({day, sequence}));
}

/** Selects rows of `saleCount` and `turnover` that together cover the sales of `query`. */
function selectSubtotals(query: SaleQuery): {sql: string; parameters: SqlValue[]} {
  const {firstDay, lastDay, conditions} = query;
  // The summary tables have no receipt numbers, but a sequence prefix implies a single day.
  if (query.hasSequencePrefix) {
    return {
      sql: `SELECT 1 AS saleCount, total AS turnover FROM Sale
            WHERE day BETWEEN ? AND ? ${conditions}`,
      parameters: [firstDay, lastDay, ...query.parameters],
    };
  }
  // Only the first and the last month can be partial, so only they are read by the hour.
  const firstMonthEnd = `${getMonth(firstDay)}-99`;
  const lastMonthStart = `${getMonth(lastDay)}-00`;
  return {
    sql: `SELECT saleCount, turnover FROM HourlySales WHERE day BETWEEN ? AND min(?, ?) ${conditions}
          UNION ALL
          SELECT saleCount, turnover FROM MonthlySales WHERE month > ? AND month < ? ${conditions}
          UNION ALL
          SELECT saleCount, turnover FROM HourlySales WHERE day BETWEEN max(?, ?) AND ? ${conditions}`,
    parameters: [
      [firstDay, firstMonthEnd, lastDay],
      [getMonth(firstDay), getMonth(lastDay)],
      [firstMonthEnd, lastMonthStart, lastDay],
    ].flatMap(bounds => [...bounds, ...query.parameters]),
  };
}

export async function getFilterTotals(db: Queryable, filter: SaleFilter): Promise<SalesTotals> {
  const query = createSaleQuery(filter);
  if (!query) {
    return {saleCount: 0, turnover: 0};
  }
  const {sql, parameters} = selectSubtotals(query);
  return getRequiredRow(
    db,
    `SELECT coalesce(sum(saleCount), 0) AS saleCount, coalesce(sum(turnover), 0) AS turnover
     FROM (${sql})`,
    parameters,
  );
}

async function getBalancePayment(db: Queryable, saleId: number): Promise<SalePayment> {
  const {balanceAfter, ...student} = await getRequiredRow<
    Pick<Student, 'id' | 'studentNo' | 'name' | 'className'> & {balanceAfter: number}
  >(
    db,
    `SELECT Student.id, studentNo, name, className, balanceAfter
     FROM BalanceEntry JOIN Student ON Student.id = studentId WHERE saleId = ?`,
    [saleId],
  );
  return {method: 'balance', student, balanceAfter};
}

/** A sale never changes once committed, so these queries are consistent without a transaction. */
export async function getSaleDetail(db: Queryable, saleId: number): Promise<SaleDetail> {
  const row = await db.get<Sale & {tendered: number | null; change: number | null}>(
    'SELECT id, receiptNo, method, total, createdAt, tendered, change FROM Sale WHERE id = ?',
    [saleId],
  );
  if (!row) {
    throw new NotFoundError({entity: 'sale', id: saleId});
  }
  const {tendered, change, ...sale} = row;
  const items = await db.all<SaleItem>(
    `SELECT productId, productName, unitPrice, qty, lineTotal
     FROM SaleItem WHERE saleId = ? ORDER BY id`,
    [saleId],
  );
  const payment: SalePayment =
    tendered !== null && change !== null
      ? {method: 'cash', tendered, change}
      : await getBalancePayment(db, saleId);
  return {...sale, items, payment};
}
