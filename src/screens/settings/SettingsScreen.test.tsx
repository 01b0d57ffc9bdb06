import {screen} from '@testing-library/react-native';
import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../../dev/demoPassword';
import {openAdminArea} from '../../../test/helpers/adminActions';
import {createTestCard, createTestStudent} from '../../../test/helpers/factories';
import {renderApp} from '../../../test/helpers/renderApp';
import {ForeignCardError} from '../../models/errors';
import {resolveCard} from '../../services/cardService';
import {getSchool} from '../../services/schoolService';
import {DARK_PALETTE} from '../../theme/colors';

async function renderSettings() {
  const app = await renderApp({
    seed: async context => createTestCard(context, await createTestStudent(context)),
  });
  await openAdminArea(app.user, 'Settings');
  await screen.findByText('Change password');
  return app;
}

async function submitPasswordChange(user, currentPassword) {
  await user.press(screen.getByText('Change password'));
  await user.paste(await screen.findByLabelText('Current password'), currentPassword);
  await user.paste(screen.getByLabelText('New password'), OTHER_PASSWORD);
  await user.paste(screen.getByLabelText('Repeat password'), OTHER_PASSWORD);
  await user.press(screen.getByRole('button', {name: 'Save'}));
}

async function submitKeyRegeneration(user, password) {
  await user.press(screen.getByText('Regenerate card key'));
  await user.paste(await screen.findByLabelText('Admin password'), password);
  await user.press(screen.getByRole('button', {name: 'Regenerate key'}));
}

describe('school', () => {
  it('shows a saved school name', async () => {
    const {user} = await renderSettings();
    await user.press(screen.getByText('School name and logo'));

    await user.paste(await screen.findByLabelText('School name'), 'Pondok Darul Ulum');
    await user.press(screen.getByRole('button', {name: 'Save'}));

    expect(await screen.findByText('Pondok Darul Ulum')).toBeOnTheScreen();
  });

  it('asks before discarding an edited name', async () => {
    const {user} = await renderSettings();
    await user.press(screen.getByText('School name and logo'));

    await user.paste(await screen.findByLabelText('School name'), 'Pondok Darul Ulum');
    await user.press(screen.getByRole('button', {name: 'Back'}));

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('saves the low-stock threshold', async () => {
    const {user, readData} = await renderSettings();
    await user.press(screen.getByText('Low-stock threshold'));

    await user.paste(await screen.findByDisplayValue('5'), '12');
    await user.press(screen.getByRole('button', {name: 'Save'}));
    await screen.findByText('Settings saved');

    expect((await readData(({db}) => getSchool(db))).lowStockDefault).toBe(12);
  });
});

describe('display', () => {
  it('keeps the chosen language after a restart', async () => {
    const {user, restart} = await renderSettings();

    await user.press(screen.getByRole('radio', {name: 'Indonesia'}));
    await screen.findByText('Ganti password');
    await restart();

    expect(await screen.findByRole('tab', {name: 'Kasir'})).toBeOnTheScreen();
  });

  it('applies the dark theme', async () => {
    const {user} = await renderSettings();

    await user.press(screen.getByRole('radio', {name: 'Dark'}));

    expect(screen.getByText('Change password')).toHaveStyle({color: DARK_PALETTE.text});
  });
});

describe('security', () => {
  it('changes the password', async () => {
    const {user} = await renderSettings();

    await submitPasswordChange(user, DEMO_PASSWORD);

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  it('rejects a password change with a wrong current password', async () => {
    const {user} = await renderSettings();

    await submitPasswordChange(user, OTHER_PASSWORD);

    expect(await screen.findByText('Wrong password. 4 tries left.')).toBeOnTheScreen();
  });

  it('locks the session on request', async () => {
    const {user} = await renderSettings();

    await user.press(screen.getByText('Lock now'));

    expect(await screen.findByText('These areas need the admin password.')).toBeOnTheScreen();
  });

  it('invalidates existing cards when the key is regenerated', async () => {
    const {user, readData, seeded: card} = await renderSettings();

    await submitKeyRegeneration(user, DEMO_PASSWORD);
    await screen.findByText('Print all cards');

    await expect(readData(context => resolveCard(context, card))).rejects.toThrow(ForeignCardError);
  });

  it('keeps the card key after a wrong password', async () => {
    const {user, readData, seeded: card} = await renderSettings();

    await submitKeyRegeneration(user, OTHER_PASSWORD);
    await screen.findByText('Wrong password. 4 tries left.');

    expect(await readData(context => resolveCard(context, card))).toMatchObject({id: 1});
  });

  it('opens Card Printing after the key is regenerated', async () => {
    const {user} = await renderSettings();
    await submitKeyRegeneration(user, DEMO_PASSWORD);

    await user.press(await screen.findByRole('button', {name: 'Print all cards'}));

    expect(await screen.findByRole('checkbox', {name: /Ahmad Fauzi/})).toBeChecked();
  });
});
