import {screen} from '@testing-library/react-native';
import {OTHER_PASSWORD} from '../../../dev/demoPassword';
import {openAdminArea, submitAdminPassword} from '../../../test/helpers/screens/adminArea';
import {renderApp} from '../../../test/helpers/screens/renderApp';

async function renderPrompt() {
  const app = await renderApp();
  await openAdminArea('Settings');
  return app;
}

async function renderLockedOutPrompt() {
  const app = await renderPrompt();
  for (const remainingCount of [4, 3, 2, 1]) {
    await submitAdminPassword(OTHER_PASSWORD);
    await screen.findByText(new RegExp(`${remainingCount} tr(y|ies) left`));
  }
  await submitAdminPassword(OTHER_PASSWORD);
  await screen.findByText('Too many wrong tries');
  return app;
}

it('continues to the requested screen after the correct password', async () => {
  await renderPrompt();

  await submitAdminPassword();

  expect(await screen.findByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
});

it('shows the remaining attempts after a wrong password', async () => {
  await renderPrompt();

  await submitAdminPassword(OTHER_PASSWORD);

  expect(await screen.findByText('Wrong password. 4 tries left.')).toBeOnTheScreen();
});

it('blocks entry after five wrong passwords', async () => {
  await renderLockedOutPrompt();

  expect(screen.getByRole('button', {name: 'Unlock'})).toBeDisabled();
});

it('counts the lockout down', async () => {
  const {platform} = await renderLockedOutPrompt();

  platform.clock.advanceTime(45_000);

  expect(await screen.findByText('Try again in 15 seconds.')).toBeOnTheScreen();
});

it('keeps the lockout after a restart', async () => {
  const {restart} = await renderLockedOutPrompt();

  await restart();
  await openAdminArea('Settings');

  expect(await screen.findByText('Try again in 60 seconds.')).toBeOnTheScreen();
});
