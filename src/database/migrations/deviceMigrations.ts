import type {Migration} from '../migrate';

/** Migrations of device.db, which is never backed up or restored. Append only. */
export const DEVICE_MIGRATIONS: readonly Migration[] = [
  [
    // A NULL language follows the device.
    `CREATE TABLE Preferences (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      language TEXT CHECK (language IN ('id', 'en')),
      theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark'))
    ) STRICT`,
    'INSERT INTO Preferences (id) VALUES (1)',
    `CREATE TABLE PasswordLockout (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      failedAttemptCount INTEGER NOT NULL DEFAULT 0 CHECK (failedAttemptCount >= 0)
    ) STRICT`,
    'INSERT INTO PasswordLockout (id) VALUES (1)',
  ],
];
