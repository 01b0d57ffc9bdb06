import {screen, type UserEventInstance} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {cpSync} from 'node:fs';
import {submitAdminPassword} from '../adminActions';
import type {TestPlatform} from '../createTestPlatform';

interface RenderedApp {
  user: UserEventInstance;
  platform: TestPlatform;
}

export async function pressButton({user}: RenderedApp, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', {name}));
}

export async function fillField({user}: RenderedApp, label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}

/** From the Dashboard, with a locked session. */
export async function openBackupScreen(app: RenderedApp): Promise<void> {
  await pressButton(app, 'Backup');
  await submitAdminPassword(app.user);
}

/** From the Backup screen, the wizard or the database error screen. */
export async function chooseBackupFile(app: RenderedApp, path: string): Promise<void> {
  const copyPath = `${app.platform.files.cacheDirectory}/${randomUUID()}/picked`;
  cpSync(path, copyPath);
  app.platform.pickers.pickFile.mockResolvedValueOnce(copyPath);
  await pressButton(app, /Restore from a backup file/);
  await pressButton(app, 'Choose backup file');
}
