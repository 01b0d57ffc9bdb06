import {FILE_ROUTE} from '../../dev/protocol';
import {expect, test} from './support/fixtures';

test('a second tab on the same profile displaces the first', async ({openApp, page, context}) => {
  await openApp();
  const secondPage = await context.newPage();

  await secondPage.goto(page.url());

  await expect(page.getByText('This install is open in another tab')).toBeVisible();
  await expect(secondPage.getByRole('tab', {name: 'Cashier'})).toBeVisible();
});

test('a desktop window frames the app at the chosen size', async ({openApp, page}) => {
  const app = await openApp({scenario: 'demo'});
  await page.setViewportSize({width: 1440, height: 900});
  await page.goto(`/?profile=${app.profileName}`);

  await page.getByLabel('Device').selectOption('1280x800');

  await expect(page.frameLocator('iframe').getByRole('tab', {name: 'Cashier'})).toBeVisible();
  await expect(page.locator('iframe')).toHaveCSS('width', '1280px');
});

test('the dev server refuses a file outside the profiles', async ({
  openApp,
  page,
  allowProblem,
}) => {
  allowProblem(/403/);
  await openApp();
  const url = `${FILE_ROUTE}?${new URLSearchParams({path: __filename})}`;

  expect(await page.evaluate(async fileUrl => (await fetch(fileUrl)).status, url)).toBe(403);
});
