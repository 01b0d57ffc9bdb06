import {dirname} from 'node:path';
import {OTHER_PASSWORD} from '../../../dev/demoPassword';
import {createInstallData, withInstallData} from '../../../dev/installData';
import {createBackup} from '../../../src/services/backup/createBackup';
import {recordBackupExport} from '../../../src/services/backup/exportBackup';
import type {ServiceContext} from '../../../src/services/serviceContext';
import {createDevice} from '../device';
import {seedSmallSchool} from './seedSmallSchool';

/** Makes and records a backup from inside a `seed`. Returns the path of the archive. */
export async function seedBackup(context: ServiceContext): Promise<string> {
  const device = createDevice(dirname(context.files.documentsDirectory));
  const backup = await createBackup({...device, clock: context.clock}, context);
  await recordBackupExport(context.db, backup);
  return backup.path;
}

/** Returns the path of a backup of Pondok Darussalam, whose password is `OTHER_PASSWORD`. */
export async function seedOtherSchoolBackup({files}: ServiceContext): Promise<string> {
  const platform = createDevice(`${files.cacheDirectory}/other-school`);
  platform.clock.setTime('2026-07-01T08:00:00+07:00');
  await createInstallData(platform, context =>
    seedSmallSchool(context, {name: 'Pondok Darussalam', password: OTHER_PASSWORD}),
  );
  return withInstallData(platform, seedBackup);
}
