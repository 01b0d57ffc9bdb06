import {getRequiredRow, type Queryable} from '../../database/db';
import {getCardKey} from '../cardService';
import {getDataSummary, type DataSummary} from './dataSummary';

/** What replacing the current data would change. */
export interface DataComparison {
  current: DataSummary;
  isSameSchool: boolean;
  removedSaleCount: number;
  removedTopUpCount: number;
  /** Every current card stops working, and those printed with the earlier key work again. */
  isCardKeyReplaced: boolean;
  /** Students whose current card stops working. */
  invalidatedCardCount: number;
  /** Students whose replaced card works again. */
  revivedCardCount: number;
}

interface CardIdentity {
  id: number;
  studentNo: string;
  cardSerial: number;
}

type HistoryTable = 'Sale' | 'BalanceEntry';

async function getRowText(db: Queryable, table: HistoryTable, id: number): Promise<string> {
  return JSON.stringify((await db.get(`SELECT * FROM ${table} WHERE id = ?`, [id])) ?? null);
}

/**
 * History is append-only, so two copies share a prefix, which a binary search finds. Subtracting
 * row counts would understate the loss when both have grown since, as after an earlier restore.
 */
async function findLastCommonId(
  currentDb: Queryable,
  replacementDb: Queryable,
  table: HistoryTable,
): Promise<number> {
  let {high} = await getRequiredRow<{high: number}>(
    currentDb,
    `SELECT coalesce(max(id), 0) AS high FROM ${table}`,
  );
  let low = 0;
  while (low < high) {
    const id = Math.ceil((low + high) / 2);
    if ((await getRowText(currentDb, table, id)) === (await getRowText(replacementDb, table, id))) {
      low = id;
    } else {
      high = id - 1;
    }
  }
  return low;
}

async function countRemovedRows(
  currentDb: Queryable,
  replacementDb: Queryable,
): Promise<Pick<DataComparison, 'removedSaleCount' | 'removedTopUpCount'>> {
  return getRequiredRow(
    currentDb,
    `SELECT (SELECT count(*) FROM Sale WHERE id > ?) AS removedSaleCount,
       (SELECT count(*) FROM BalanceEntry WHERE id > ? AND type = 'topup') AS removedTopUpCount`,
    [
      await findLastCommonId(currentDb, replacementDb, 'Sale'),
      await findLastCommonId(currentDb, replacementDb, 'BalanceEntry'),
    ],
  );
}

function listCardIdentities(db: Queryable): Promise<CardIdentity[]> {
  return db.all<CardIdentity>('SELECT id, studentNo, cardSerial FROM Student');
}

async function compareCards(
  currentDb: Queryable,
  replacementDb: Queryable,
): Promise<Pick<DataComparison, 'invalidatedCardCount' | 'revivedCardCount'>> {
  const replacementCards = await listCardIdentities(replacementDb);
  const replacementsById = new Map(replacementCards.map(card => [card.id, card]));
  let invalidatedCardCount = 0;
  let revivedCardCount = 0;
  for (const card of await listCardIdentities(currentDb)) {
    const replacement = replacementsById.get(card.id);
    if (replacement?.studentNo !== card.studentNo || replacement.cardSerial !== card.cardSerial) {
      invalidatedCardCount += 1;
    }
    if (replacement && replacement.cardSerial < card.cardSerial) {
      revivedCardCount += 1;
    }
  }
  return {invalidatedCardCount, revivedCardCount};
}

/** Both databases must be at the current schema version. */
export async function compareData(
  currentDb: Queryable,
  replacementDb: Queryable,
): Promise<DataComparison> {
  const current = await getDataSummary(currentDb);
  const replacement = await getDataSummary(replacementDb);
  const isSameSchool = current.schoolCreatedAt === replacement.schoolCreatedAt;
  const isCardKeyReplaced = (await getCardKey(currentDb)) !== (await getCardKey(replacementDb));
  const removedRows = isSameSchool
    ? await countRemovedRows(currentDb, replacementDb)
    : {removedSaleCount: current.saleCount, removedTopUpCount: current.topUpCount};
  const cards = isCardKeyReplaced
    ? {invalidatedCardCount: current.studentCount, revivedCardCount: 0}
    : await compareCards(currentDb, replacementDb);
  return {current, isSameSchool, isCardKeyReplaced, ...removedRows, ...cards};
}
