import {act, fireEvent, screen} from '@testing-library/react-native';
import {openAdminArea} from './adminActions';
import {createTestPlatform, type TestPlatform} from './createTestPlatform';
import {renderApp} from './renderApp';
import type {Seed} from './seed';

interface StatementFault {
  sqlText: string;
  message: string;
}

/** Returns a function that makes the statements containing `sqlText` fail, or none for null. */
function interceptStatements({sqlite}: TestPlatform) {
  const {openConnection} = sqlite;
  let fault: StatementFault | null = null;
  jest.spyOn(sqlite, 'openConnection').mockImplementation(async path => {
    const connection = await openConnection(path);
    return {
      ...connection,
      execute: (sql, parameters) =>
        fault && sql.includes(fault.sqlText)
          ? Promise.reject(new Error(fault.message))
          : connection.execute(sql, parameters),
    };
  });
  return (sqlText: string | null, message = 'database or disk is full'): void => {
    fault = sqlText === null ? null : {sqlText, message};
  };
}

async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent(field, 'change', {nativeEvent: {text}});
    fireEvent.changeText(field, text);
  });
}

/** Both presses arrive before the button has rendered as busy. */
async function pressButtonTwice(name: string): Promise<void> {
  const button = await screen.findByRole('button', {name});
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Renders the app, opens the area titled `areaTitle` from the Admin tab, and unlocks it. */
export async function renderAdminArea<Seeded = undefined>(areaTitle: string, seed?: Seed<Seeded>) {
  const platform = createTestPlatform();
  const failStatements = interceptStatements(platform);
  const app = await renderApp({platform, seed});

  async function pressButton(name: string | RegExp): Promise<void> {
    await app.user.press(await screen.findByRole('button', {name, disabled: false}));
  }

  async function selectOption(name: string | RegExp): Promise<void> {
    await app.user.press(await screen.findByRole('radio', {name}));
  }

  await openAdminArea(app.user, areaTitle);
  await screen.findByRole('heading', {name: areaTitle});
  return {...app, failStatements, fillField, pressButton, pressButtonTwice, selectOption};
}
