import {defineConfig} from '@playwright/test';
import {PROJECT_DIRECTORY} from './dev/dataPaths';
import {TEST_PORT, TEST_URL} from './test/e2e/support/testAddress';
import {getChromiumLaunchOptions} from './test/platform/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./test/e2e/support/globalSetup'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 240_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: TEST_URL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: {width: 360, height: 800},
    locale: 'en-US',
    timezoneId: 'Asia/Jakarta',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev -- --defer-demo',
    cwd: PROJECT_DIRECTORY,
    env: {PORT: TEST_PORT},
    url: TEST_URL,
    timeout: 120_000,
  },
});
