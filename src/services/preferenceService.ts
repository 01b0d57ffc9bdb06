import {getRequiredRow, type Queryable} from '../database/db';
import type {Preferences} from '../models/preferences';

export function getPreferences(deviceDb: Queryable): Promise<Preferences> {
  return getRequiredRow(deviceDb, 'SELECT language, theme FROM Preferences');
}

export function savePreferences(
  deviceDb: Queryable,
  {language, theme}: Preferences,
): Promise<void> {
  return deviceDb.run('UPDATE Preferences SET language = ?, theme = ?', [language, theme]);
}
