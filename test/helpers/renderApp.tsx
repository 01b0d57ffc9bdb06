import {act, fireEvent, render, screen, userEvent} from '@testing-library/react-native';
import {cpSync} from 'node:fs';
import {Dimensions} from 'react-native';
import {createInstallData, withInstallData} from '../../dev/installData';
import {App} from '../../src/App';
import {createTestServices, type TestServices} from './createTestContext';
import {createTestPlatform, type TestPlatform} from './createTestPlatform';
import {createTestSchool} from './factories';
import type {Seed} from './seed';

const PHONE_SIZE = {width: 360, height: 800};

interface RenderAppOptions<Seeded> {
  /** `school`, the default, has completed the setup wizard and holds nothing else. */
  scenario?: 'empty' | 'school';
  /** Runs before the app starts. The `empty` scenario has no database to seed. */
  seed?: Seed<Seeded>;
  /** For a platform whose mocks or options differ from the defaults at launch. */
  platform?: TestPlatform;
  windowSize?: {width: number; height: number};
}

function setWindowSize(size: {width: number; height: number}): void {
  const metrics = {...size, scale: 2, fontScale: 1};
  Dimensions.set({window: metrics, screen: metrics});
}

function withData<Result>(services: TestServices, callback: Seed<Result>): Promise<Result> {
  return withInstallData(services, context => callback({...context, clock: services.clock}));
}

/** Waits for a scanner view, then reports `code` to the topmost one once. */
async function scanCode(code: string): Promise<void> {
  const scannerViews = await screen.findAllByTestId('scanner-view');
  await act(async () => scannerViews.at(-1)?.props.onReadCode(code));
}

/** Chooses `day` (`YYYY-MM-DD`) in the open date picker. */
async function pickDate(day: string): Promise<void> {
  fireEvent(await screen.findByTestId('date-picker'), 'select', day);
}

/** Renders the real app on a new install. It is still loading, so query with `findBy` first. */
export async function renderApp<Seeded = undefined>({
  scenario = 'school',
  seed,
  platform = createTestPlatform(),
  windowSize = PHONE_SIZE,
}: RenderAppOptions<Seeded> = {}) {
  if (scenario === 'school') {
    await createInstallData(platform, createTestSchool);
  }
  const seeded = (seed && (await withData(platform, seed))) as Seeded;
  setWindowSize(windowSize);
  render(<App platform={platform} />);

  return {
    platform,
    seeded,
    user: userEvent.setup(),
    scanCode,
    pickDate,
    resizeWindow: (size: typeof windowSize) => act(async () => setWindowSize(size)),
    /** Runs `callback` on a copy of the install's current data. */
    readData<Result>(callback: Seed<Result>): Promise<Result> {
      const copy = createTestServices();
      cpSync(platform.rootDirectory, copy.rootDirectory, {recursive: true});
      return withData({...copy, clock: platform.clock}, callback);
    },
    /** Ends the app and starts it again on the same data. */
    async restart(): Promise<void> {
      await screen.unmountAsync();
      platform.sqlite.closeConnections();
      render(<App platform={platform} />);
    },
  };
}
