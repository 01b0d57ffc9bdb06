import {getRequiredRow, type Queryable} from '../database/db';
import {createPage, MAX_KEY, PAGE_SIZE} from '../database/rows';
import type {BalanceEntry, Page} from '../models/entities';
import type {LedgerEntry} from '../models/history';
import {
  adjustmentSchema,
  topUpSchema,
  type AdjustmentInput,
  type TopUpInput,
} from '../models/schemas/balance';
import {parseInput} from '../models/schemas/fields';
import {getDay, getTimestamp} from '../utils/calendar';
import {throwIfError} from '../utils/throwIfError';
import {findDebitError, findInactiveStudentError} from './paymentRules';
import type {ServiceContext} from './serviceContext';
import {getStudent} from './studentService';

/** The only writer of Student.balance, which keeps each balance equal to its ledger's sum. */
export async function appendBalanceEntry(
  tx: Queryable,
  entry: Omit<BalanceEntry, 'id' | 'balanceAfter'>,
): Promise<BalanceEntry> {
  const {studentId, type, amount, saleId, note, createdAt} = entry;
  const {balance} = await getRequiredRow<{balance: number}>(
    tx,
    'UPDATE Student SET balance = balance + ? WHERE id = ? RETURNING balance',
    [amount, studentId],
  );
  // Purchases are totaled with their sales, in HourlySales.
  if (type !== 'purchase') {
    await tx.run(
      `INSERT INTO DailyBalanceTotals (day, type, entryCount, amount) VALUES (?, ?, 1, ?)
       ON CONFLICT DO UPDATE SET entryCount = entryCount + 1, amount = amount + excluded.amount`,
      [getDay(createdAt), type, amount],
    );
  }
  return getRequiredRow<BalanceEntry>(
    tx,
    `INSERT INTO BalanceEntry (studentId, type, amount, balanceAfter, saleId, note, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?) RETURNING *`,
    [studentId, type, amount, balance, saleId, note, createdAt],
  );
}

/** Rejects an inactive student, who could not spend the amount. */
export async function topUpBalance(
  context: ServiceContext,
  input: TopUpInput,
): Promise<BalanceEntry> {
  const topUp = parseInput(topUpSchema, input);
  return context.db.transaction(async tx => {
    throwIfError(findInactiveStudentError(await getStudent(tx, topUp.studentId)));
    const createdAt = getTimestamp(context.clock);
    return appendBalanceEntry(tx, {...topUp, type: 'topup', saleId: null, createdAt});
  });
}

/** Accepts an inactive student, so that a remaining balance can be paid out. */
export async function adjustBalance(
  context: ServiceContext,
  input: AdjustmentInput,
): Promise<BalanceEntry> {
  const adjustment = parseInput(adjustmentSchema, input);
  return context.db.transaction(async tx => {
    const student = await getStudent(tx, adjustment.studentId);
    throwIfError(findDebitError(student.balance, -adjustment.amount));
    const createdAt = getTimestamp(context.clock);
    return appendBalanceEntry(tx, {...adjustment, type: 'adjust', saleId: null, createdAt});
  });
}

/** Newest first. `cursor` is null for the first page. */
export async function listLedgerEntries(
  db: Queryable,
  studentId: number,
  cursor: number | null,
): Promise<Page<LedgerEntry, number>> {
  const rows = await db.all<LedgerEntry>(
    `SELECT BalanceEntry.*, Sale.receiptNo
     FROM BalanceEntry LEFT JOIN Sale ON Sale.id = saleId
     WHERE BalanceEntry.studentId = ? AND BalanceEntry.id < ?
     ORDER BY BalanceEntry.id DESC LIMIT ?`,
    [studentId, cursor ?? MAX_KEY, PAGE_SIZE + 1],
  );
  return createPage(rows, entry => entry.id);
}
