import {screen} from '@testing-library/react-native';
import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../../dev/demoPassword';
import {createTestCard, createTestStudent} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {fillField, pressButton, selectOption} from '../../../test/helpers/screens/controls';
import {ForeignCardError} from '../../models/errors';
import {resolveCard} from '../../services/cardService';
import {getSchool} from '../../services/schoolService';
import {DARK_PALETTE} from '../../theme/colors';

async function renderSettings() {
  const app = await renderAdminArea('Settings', async context =>
    createTestCard(context, await createTestStudent(context)),
  );
  await screen.findByText('Change password');
  return app;
}

async function submitPasswordChange(currentPassword) {
  await pressButton('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', OTHER_PASSWORD);
  await fillField('Repeat password', OTHER_PASSWORD);
  await pressButton('Save');
}

async function submitKeyRegeneration(password) {
  await pressButton('Regenerate card key');
  await fillField('Admin password', password);
  await pressButton('Regenerate key');
}

describe('school', () => {
  it('shows a saved school name', async () => {
    await renderSettings();
    await pressButton('School name and logo');

    await fillField('School name', 'Pondok Darul Ulum');
    await pressButton('Save');

    expect(await screen.findByText('Pondok Darul Ulum')).toBeOnTheScreen();
  });

  it('asks before discarding an edited name', async () => {
    await renderSettings();
    await pressButton('School name and logo');

    await fillField('School name', 'Pondok Darul Ulum');
    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('saves the low-stock threshold', async () => {
    const {readData} = await renderSettings();
    await pressButton('Low-stock threshold');

    await screen.findByDisplayValue('5');
    await fillField('Low-stock threshold', '12');
    await pressButton('Save');
    await screen.findByText('Settings saved');

    expect((await readData(({db}) => getSchool(db))).lowStockDefault).toBe(12);
  });
});

describe('display', () => {
  it('keeps the chosen language after a restart', async () => {
    const {restart} = await renderSettings();

    await selectOption('Indonesia');
    await screen.findByText('Ganti password');
    await restart();

    expect(await screen.findByRole('tab', {name: 'Kasir'})).toBeOnTheScreen();
  });

  it('applies the dark theme', async () => {
    await renderSettings();

    await selectOption('Dark');

    expect(screen.getByText('Change password')).toHaveStyle({color: DARK_PALETTE.text});
  });
});

describe('security', () => {
  it('changes the password', async () => {
    await renderSettings();

    await submitPasswordChange(DEMO_PASSWORD);

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  it('rejects a password change with a wrong current password', async () => {
    await renderSettings();

    await submitPasswordChange(OTHER_PASSWORD);

    expect(await screen.findByText('Wrong password. 4 tries left.')).toBeOnTheScreen();
  });

  it('locks the session on request', async () => {
    await renderSettings();

    await pressButton('Lock now');

    expect(await screen.findByText('These areas need the admin password.')).toBeOnTheScreen();
  });

  it('invalidates existing cards when the key is regenerated', async () => {
    const {readData, seeded: card} = await renderSettings();

    await submitKeyRegeneration(DEMO_PASSWORD);
    await screen.findByText('Print all cards');

    await expect(readData(context => resolveCard(context, card))).rejects.toThrow(ForeignCardError);
  });

  it('keeps the card key after a wrong password', async () => {
    const {readData, seeded: card} = await renderSettings();

    await submitKeyRegeneration(OTHER_PASSWORD);
    await screen.findByText('Wrong password. 4 tries left.');

    expect(await readData(context => resolveCard(context, card))).toMatchObject({id: 1});
  });

  it('opens Card Printing after the key is regenerated', async () => {
    await renderSettings();
    await submitKeyRegeneration(DEMO_PASSWORD);

    await pressButton('Print all cards');

    expect(await screen.findByRole('checkbox', {name: /Ahmad Fauzi/})).toBeChecked();
  });
});
