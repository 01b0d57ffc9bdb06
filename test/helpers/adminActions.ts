import {screen, type userEvent} from '@testing-library/react-native';
import {DEMO_PASSWORD} from '../../dev/demoPassword';

type User = ReturnType<typeof userEvent.setup>;

/** Opens an area from the Admin tab. A locked session shows the password prompt in its place. */
export async function pressAdminArea(user: User, title: string): Promise<void> {
  await user.press(await screen.findByRole('tab', {name: 'Admin'}));
  await user.press(await screen.findByRole('button', {name: new RegExp(`^${title}`)}));
}

export async function submitAdminPassword(user: User, password = DEMO_PASSWORD): Promise<void> {
  await user.paste(await screen.findByLabelText('Admin password'), password);
  await user.press(await screen.findByRole('button', {name: 'Unlock', disabled: false}));
}

export async function openAdminArea(user: User, title: string): Promise<void> {
  await pressAdminArea(user, title);
  await submitAdminPassword(user);
}
