import type {Db} from '../../database/db';
import type {ShareOutcome, Sharing} from '../../platform/types';
import {recordBackupPoint} from './backupStatus';
import type {Backup} from './createBackup';

const ZIP_MIME_TYPE = 'application/zip';

/** Sets `lastBackupAt` to the snapshot's time. Call it only once the file has left the app. */
export function recordBackupExport(db: Db, backup: Backup): Promise<void> {
  return db.transaction(tx => recordBackupPoint(tx, backup.point));
}

/** After the outcome `unknown`, the caller asks the user and then calls `recordBackupExport`. */
export async function shareBackup(sharing: Sharing, db: Db, backup: Backup): Promise<ShareOutcome> {
  const outcome = await sharing.shareFiles([backup.path], ZIP_MIME_TYPE);
  if (outcome === 'completed') {
    await recordBackupExport(db, backup);
  }
  return outcome;
}

export async function saveBackup(
  sharing: Sharing,
  db: Db,
  backup: Backup,
): Promise<'saved' | 'cancelled'> {
  const outcome = await sharing.saveFile(backup.path, ZIP_MIME_TYPE);
  if (outcome === 'saved') {
    await recordBackupExport(db, backup);
  }
  return outcome;
}
