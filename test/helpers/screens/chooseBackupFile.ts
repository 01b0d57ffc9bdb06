import {randomUUID} from 'node:crypto';
import {cpSync} from 'node:fs';
import {pressButton} from './controls';
import type {TestPlatform} from './createTestPlatform';

/** Starts on the Backup screen, the wizard or the database error screen. */
export async function chooseBackupFile(platform: TestPlatform, path: string): Promise<void> {
  const copyPath = `${platform.files.cacheDirectory}/${randomUUID()}/picked`;
  cpSync(path, copyPath);
  platform.pickers.pickFile.mockResolvedValueOnce(copyPath);
  await pressButton(/Restore from a backup file/);
  await pressButton('Choose backup file');
}
