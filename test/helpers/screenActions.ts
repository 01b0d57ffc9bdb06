import {act, screen, type userEvent} from '@testing-library/react-native';
import {AppState} from 'react-native';

type User = ReturnType<typeof userEvent.setup>;

/** Waits for the control, then presses it. */
export async function pressControl(
  user: User,
  role: 'button' | 'tab' | 'radio',
  name: string | RegExp,
): Promise<void> {
  await user.press(await screen.findByRole(role, {name}));
}

/** React Native's Jest preset only records AppState listeners, so this calls them. */
export async function returnToForeground(): Promise<void> {
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener('active')));
}
