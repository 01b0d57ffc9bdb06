import {screen, waitFor} from '@testing-library/react-native';
import {DEMO_PASSWORD} from '../../../dev/demoPassword';
import type {Seed} from '../seed';
import {fillField, openTab, pressButton} from './controls';
import {renderApp} from './renderApp';

const PASSWORD_LABEL = 'Admin password';

/** Opens an area from the Admin tab. A locked session shows the password prompt instead. */
export async function openAdminArea(title: string): Promise<void> {
  await openTab('Admin');
  await pressButton(title);
}

export async function submitAdminPassword(password = DEMO_PASSWORD): Promise<void> {
  await fillField(PASSWORD_LABEL, password);
  await pressButton('Unlock');
}

/** The session must be locked. */
export async function unlockAdminArea(title: string): Promise<void> {
  await openAdminArea(title);
  await submitAdminPassword();
  await waitFor(() => expect(screen.queryByLabelText(PASSWORD_LABEL)).not.toBeOnTheScreen());
}

export async function renderAdminArea<Seeded = undefined>(title: string, seed?: Seed<Seeded>) {
  const app = await renderApp({seed});
  await unlockAdminArea(title);
  return app;
}
