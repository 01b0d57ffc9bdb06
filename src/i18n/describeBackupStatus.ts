import type {TFunction} from 'i18next';
import type {BackupStatus, UnsavedChanges} from '../services/backup/backupStatus';

/** Returns text such as "142 sales and 9 top-ups", without a part whose count is 0. */
export function describeRecords(t: TFunction, saleCount: number, topUpCount: number): string {
  const sales = t('backup.saleCount', {count: saleCount});
  const topUps = t('backup.topUpCount', {count: topUpCount});
  if (saleCount > 0 && topUpCount > 0) {
    return t('backup.both', {first: sales, second: topUps});
  }
  return topUpCount > 0 ? topUps : sales;
}

export function describeBackupAge(t: TFunction, {dayCount}: BackupStatus): string {
  if (dayCount === null) {
    return t('backup.status.never');
  }
  if (dayCount < 0) {
    return t('backup.status.futureDate');
  }
  return dayCount === 0 ? t('backup.status.today') : t('backup.status.daysAgo', {count: dayCount});
}

export function describeUnsavedChanges(t: TFunction, changes: UnsavedChanges): string {
  const {saleCount, topUpCount, lastBackupAt, hasChanges} = changes;
  const count = saleCount + topUpCount;
  if (count > 0) {
    return t('backup.status.unsaved', {count, records: describeRecords(t, saleCount, topUpCount)});
  }
  if (lastBackupAt === null) {
    return t('backup.status.onlyOnDevice');
  }
  return t(hasChanges ? 'backup.status.otherChanges' : 'backup.status.upToDate');
}
