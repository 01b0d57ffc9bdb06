import {getRequiredRow, type Queryable} from '../../database/db';
import type {Clock} from '../../platform/types';
import {countDaysBetween, getDay, getToday} from '../../utils/calendar';

const MAX_BACKUP_AGE_MILLISECONDS = 7 * 24 * 60 * 60 * 1000;

/** The values of ChangeCounter when a snapshot was taken. */
export interface BackupPoint {
  createdAt: string;
  revision: number;
  saleCount: number;
  topUpCount: number;
}

/** What no backup holds. */
export interface UnsavedChanges {
  lastBackupAt: string | null;
  hasChanges: boolean;
  saleCount: number;
  topUpCount: number;
}

export interface BackupStatus extends UnsavedChanges {
  /** Calendar days since `lastBackupAt`; negative after the clock was set back. */
  dayCount: number | null;
  isOverdue: boolean;
}

export async function getUnsavedChanges(db: Queryable): Promise<UnsavedChanges> {
  const {changeCount, ...row} = await getRequiredRow<
    Omit<UnsavedChanges, 'hasChanges'> & {changeCount: number}
  >(
    db,
    `SELECT lastBackupAt, revision - backupRevision AS changeCount,
       saleCount - backupSaleCount AS saleCount, topUpCount - backupTopUpCount AS topUpCount
     FROM School, ChangeCounter`,
  );
  return {...row, hasChanges: changeCount > 0};
}

export async function getBackupStatus(db: Queryable, clock: Clock): Promise<BackupStatus> {
  const changes = await getUnsavedChanges(db);
  if (changes.lastBackupAt === null) {
    return {...changes, dayCount: null, isOverdue: true};
  }
  // The absolute value keeps a backup dated in the future from hiding the warning.
  const age = Math.abs(clock.getWallTime() - Date.parse(changes.lastBackupAt));
  return {
    ...changes,
    dayCount: countDaysBetween(getDay(changes.lastBackupAt), getToday(clock)),
    isOverdue: age > MAX_BACKUP_AGE_MILLISECONDS,
  };
}

export async function getBackupPoint(db: Queryable, createdAt: string): Promise<BackupPoint> {
  const counters = await getRequiredRow<Omit<BackupPoint, 'createdAt'>>(
    db,
    'SELECT revision, saleCount, topUpCount FROM ChangeCounter',
  );
  return {...counters, createdAt};
}

/** Does nothing when a later snapshot is already recorded. `tx` is an open transaction. */
export async function recordBackupPoint(tx: Queryable, point: BackupPoint): Promise<void> {
  const updatedRow = await tx.get(
    `UPDATE ChangeCounter SET backupRevision = ?, backupSaleCount = ?, backupTopUpCount = ?
     WHERE backupRevision <= ? RETURNING id`,
    [point.revision, point.saleCount, point.topUpCount, point.revision],
  );
  if (updatedRow) {
    await tx.run('UPDATE School SET lastBackupAt = ?', [point.createdAt]);
  }
}
