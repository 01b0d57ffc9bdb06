import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => addEventListener.mockClear());

/** React Native's Jest preset only records AppState listeners, so this calls them. */
export async function changeAppState(state: AppStateStatus): Promise<void> {
  const listeners = addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach(listener => listener(state)));
}
