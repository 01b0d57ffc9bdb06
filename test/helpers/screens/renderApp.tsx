import {act, fireEventAsync, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {createInstallData} from '../../../dev/installData';
import {App} from '../../../src/App';
import {copyDevice} from '../createTestContext';
import {withDeviceData} from '../device';
import {createTestSchool} from '../factories';
import {interceptSqlite} from '../interceptOperations';
import type {Seed} from '../seed';
import {createStatementFaults} from './createStatementFaults';
import {createTestPlatform, type TestPlatform} from './createTestPlatform';

const PHONE_SIZE = {width: 360, height: 800};

interface RenderAppOptions<Seeded> {
  /** `school`, the default, has completed the setup wizard and holds nothing else. */
  scenario?: 'empty' | 'school';
  /** Runs before the app starts. The `empty` scenario has no database to seed. */
  seed?: Seed<Seeded>;
  /** For a platform whose mocks or options differ from the defaults at launch. */
  platform?: TestPlatform;
}

function setWindowSize(size: typeof PHONE_SIZE): void {
  const metrics = {...size, scale: 2, fontScale: 1};
  Dimensions.set({window: metrics, screen: metrics});
}

/** Waits for a scanner view, then reports `code` to the topmost one once. */
async function scanCode(code: string): Promise<void> {
  const scannerViews = await screen.findAllByTestId('scanner-view');
  await act(async () => scannerViews.at(-1)?.props.onReadCode(code));
}

/** Chooses `day` (`YYYY-MM-DD`) in the open date picker. */
async function pickDate(day: string): Promise<void> {
  await fireEventAsync(await screen.findByTestId('date-picker'), 'select', day);
}

/** Renders the real app on a new install. It is still loading, so query with `findBy` first. */
export async function renderApp<Seeded = undefined>({
  scenario = 'school',
  seed,
  platform = createTestPlatform(),
}: RenderAppOptions<Seeded> = {}) {
  if (scenario === 'school') {
    await createInstallData(platform, createTestSchool);
  }
  const seeded = (seed && (await withDeviceData(platform, seed))) as Seeded;
  const {onOperation, failStatements, pauseStatements} = createStatementFaults();
  const appPlatform = {...platform, sqlite: interceptSqlite(platform.sqlite, onOperation)};
  setWindowSize(PHONE_SIZE);
  render(<App platform={appPlatform} />);

  return {
    platform,
    seeded,
    failStatements,
    pauseStatements,
    scanCode,
    pickDate,
    resizeWindow: (size: typeof PHONE_SIZE) => act(async () => setWindowSize(size)),
    /** Runs `callback` on a copy of the install's current data. */
    readData<Result>(callback: Seed<Result>): Promise<Result> {
      return withDeviceData({...copyDevice(platform), clock: platform.clock}, callback);
    },
    /** Ends the app and starts it again on the same data. */
    async restart(): Promise<void> {
      await screen.unmountAsync();
      platform.sqlite.closeConnections();
      render(<App platform={appPlatform} />);
    },
  };
}
