import {act, screen} from '@testing-library/react-native';
import {
  openAdminArea,
  renderAdminArea,
  submitAdminPassword,
} from '../../test/helpers/screens/adminArea';
import {fillField, openTab, pressButton} from '../../test/helpers/screens/controls';
import {getSchool} from '../services/schoolService';

const MINUTE = 60_000;

async function renderUnlockedSettings() {
  const app = await renderAdminArea('Settings');
  await screen.findByText('Change password');
  return app;
}

/** Runs the capture phase of a touch, which `pressControl` skips. Returns whether it was dropped. */
async function touchAdminScreen() {
  const guardView = screen.UNSAFE_root.findAll(
    node =>
      node.type === 'View' &&
      node.props.onStartShouldSetResponderCapture &&
      node.props.style?.flex === 1,
  ).at(-1);
  let isDropped;
  await act(async () => {
    isDropped = guardView.props.onStartShouldSetResponderCapture();
  });
  return isDropped;
}

function findPrompt() {
  return screen.findByRole('heading', {name: 'Admin Unlock'});
}

it('covers a visible admin screen after 10 minutes without use', async () => {
  const {platform} = await renderUnlockedSettings();

  platform.clock.advanceTime(10 * MINUTE);

  expect(await findPrompt()).toBeOnTheScreen();
  expect(screen.queryByText('Change password')).toBeNull();
});

it('hides an open sheet when the session expires', async () => {
  const {platform} = await renderUnlockedSettings();
  await pressButton('Regenerate card key');
  await screen.findByText('Regenerate key');

  platform.clock.advanceTime(10 * MINUTE);
  await findPrompt();

  expect(screen.queryByText('Regenerate key', {includeHiddenElements: true})).toBeNull();
});

it('locks when the clock is set back', async () => {
  const {platform} = await renderUnlockedSettings();

  platform.clock.setTime('2027-01-10T08:41:07+07:00');

  expect(await findPrompt()).toBeOnTheScreen();
});

it('extends the session on a touch of an admin screen', async () => {
  const {platform} = await renderUnlockedSettings();

  platform.clock.advanceTime(9 * MINUTE);
  await touchAdminScreen();
  platform.clock.advanceTime(9 * MINUTE);

  expect(await touchAdminScreen()).toBe(false);
});

it('drops a touch that finds the session expired', async () => {
  const {platform} = await renderUnlockedSettings();

  platform.clock.advanceTime(10 * MINUTE);

  expect(await touchAdminScreen()).toBe(true);
});

it('does not extend the session on use of the Cashier', async () => {
  const {platform} = await renderUnlockedSettings();
  await pressButton('Back');

  platform.clock.advanceTime(9 * MINUTE);
  await openTab('Cashier');
  platform.clock.advanceTime(MINUTE);
  await openAdminArea('Settings');

  expect(await findPrompt()).toBeOnTheScreen();
});

it('keeps typed text across an expiry', async () => {
  const {platform} = await renderUnlockedSettings();
  await pressButton('School name and logo');
  await fillField('School name', 'Pondok Darul Ulum');

  platform.clock.advanceTime(10 * MINUTE);
  await submitAdminPassword();

  expect(await screen.findByLabelText('School name')).toHaveDisplayValue('Pondok Darul Ulum');
});

it('lets the user leave a covered form that has unsaved changes', async () => {
  const {platform} = await renderUnlockedSettings();
  await pressButton('School name and logo');
  await fillField('School name', 'Pondok Darul Ulum');
  platform.clock.advanceTime(10 * MINUTE);
  await findPrompt();

  await pressButton('Back');

  expect(screen.queryByLabelText('School name', {includeHiddenElements: true})).toBeNull();
});

it('ignores a save from a covered form', async () => {
  const {platform, readData} = await renderUnlockedSettings();
  await pressButton('School name and logo');
  await fillField('School name', 'Pondok Darul Ulum');
  const field = screen.getByLabelText('School name');
  platform.clock.advanceTime(10 * MINUTE);
  await findPrompt();

  await act(async () => field.props.onSubmitEditing());
  await submitAdminPassword();
  await screen.findByRole('button', {name: 'Save'});

  expect((await readData(({db}) => getSchool(db))).name).toBe('Pondok Pesantren Al-Hikmah');
});
