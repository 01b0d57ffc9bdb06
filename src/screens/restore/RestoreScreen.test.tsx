import {screen, waitFor} from '@testing-library/react-native';
import {readdirSync} from 'node:fs';
import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../../dev/demoPassword';
import {seedBackup, seedOtherSchoolBackup} from '../../../test/helpers/backup/seedBackup';
import {
  createTestProduct,
  createTestSale,
  createTestStudent,
} from '../../../test/helpers/factories';
import {renderAdminArea, unlockAdminArea} from '../../../test/helpers/screens/adminArea';
import {chooseBackupFile} from '../../../test/helpers/screens/chooseBackupFile';
import {fillField, pressButton} from '../../../test/helpers/screens/controls';
import {renderApp} from '../../../test/helpers/screens/renderApp';
import {getDataSummary} from '../../services/backup/dataSummary';
import {regenerateCardKey, replaceLostCard} from '../../services/cardService';
import {getRootDirectory} from '../../services/storage/storageLayout';

const FIXTURE_PATH = 'test/fixtures/backups/schema-1.zip';
const REPLACE_LABEL = 'Replace data with this backup';

async function seedSale(context) {
  await createTestSale(context, {items: [{product: await createTestProduct(context, {stock: 1})}]});
}

/** Backs up a school with one student, applies `change`, and chooses that backup. */
async function renderConfirmation(change = seedSale) {
  const app = await renderAdminArea('Backup', async context => {
    await createTestStudent(context);
    const path = await seedBackup(context);
    await change(context);
    return path;
  });
  await chooseBackupFile(app.platform, app.seeded);
  await screen.findByRole('button', {name: REPLACE_LABEL});
  return app;
}

async function confirmRestore(password = DEMO_PASSWORD, label = REPLACE_LABEL) {
  await fillField('Admin password', password);
  await pressButton(label);
}

async function restoreAndReopenBackup() {
  const app = await renderConfirmation();
  await confirmRestore();
  await screen.findByText('Backup restored');
  await unlockAdminArea('Backup');
  return app;
}

const readSummary = app => app.readData(({db}) => getDataSummary(db));

describe('confirmation', () => {
  it('compares the data and states what will be removed', async () => {
    await renderConfirmation();

    expect(screen.getByLabelText('Sales: Now 1, Backup 0')).toBeOnTheScreen();
    expect(screen.getByText('1 sale will be removed')).toBeOnTheScreen();
  });

  it.each([
    ['1 student’s card will stop working', context => createTestStudent(context)],
    ['1 replaced card will work again', context => replaceLostCard(context, 1)],
    ['All current cards will stop working', regenerateCardKey],
  ])('warns that %s', async (text, change) => {
    await renderConfirmation(change);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter the password'],
    [OTHER_PASSWORD, 'Wrong password. 4 tries left.'],
  ])('refuses the password "%s" in an unlocked session', async (password, message) => {
    const app = await renderConfirmation();

    await confirmRestore(password);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await readSummary(app)).toMatchObject({saleCount: 1});
  });

  it('reports a failed swap and keeps the data', async () => {
    const app = await renderConfirmation();
    jest.spyOn(app.platform.files, 'movePath').mockRejectedValue(new Error('Injected'));

    await confirmRestore();

    expect(await screen.findByText('Nothing was restored')).toBeOnTheScreen();
    expect(await readSummary(app)).toMatchObject({saleCount: 1});
  });

  it('deletes the staged backup when the admin leaves', async () => {
    const app = await renderConfirmation();

    await pressButton('Back');

    const rootDirectory = getRootDirectory(app.platform.files);
    await waitFor(() => expect(readdirSync(rootDirectory).join()).not.toContain('staging'));
  });
});

describe('after a restore', () => {
  it('undoes it through the same confirmation', async () => {
    const app = await restoreAndReopenBackup();

    await pressButton(/Undo restore/);
    await confirmRestore(DEMO_PASSWORD, 'Go back to the previous data');

    expect(await screen.findByText('Previous data restored')).toBeOnTheScreen();
    expect(await readSummary(app)).toMatchObject({saleCount: 1});
  });

  it('names the sale that a second restore would delete', async () => {
    const app = await restoreAndReopenBackup();

    await chooseBackupFile(app.platform, app.seeded);

    expect(await screen.findByText(/has 1 sale that no backup holds/)).toBeOnTheScreen();
  });
});

it("asks for the password of another school's backup too", async () => {
  const app = await renderAdminArea('Backup', seedOtherSchoolBackup);
  await chooseBackupFile(app.platform, app.seeded);

  await fillField('Password of the backup', DEMO_PASSWORD);
  await confirmRestore();

  expect(screen.getByText('This data belongs to another school')).toBeOnTheScreen();
  expect(await screen.findByText('This is not the admin password of that data')).toBeOnTheScreen();
});

describe('from the wizard', () => {
  it("restores with the backup's password alone", async () => {
    const app = await renderApp({scenario: 'empty'});
    await chooseBackupFile(app.platform, FIXTURE_PATH);

    await fillField('Password of the backup', DEMO_PASSWORD);
    await pressButton('Restore this backup');

    expect(await screen.findByRole('tab', {name: 'Dashboard'})).toBeSelected();
  });

  it('refuses another file and names the cause', async () => {
    const app = await renderApp({scenario: 'empty'});

    await chooseBackupFile(app.platform, 'package.json');

    expect(await screen.findByText('Backup file is damaged or not valid')).toBeOnTheScreen();
    expect(screen.getByText(/It is not a backup/)).toBeOnTheScreen();
  });

  it('reports lack of space as that and not as damage', async () => {
    const app = await renderApp({scenario: 'empty'});
    jest.spyOn(app.platform.files, 'getFreeByteCount').mockResolvedValue(32_000_001);

    await chooseBackupFile(app.platform, FIXTURE_PATH);

    expect(await screen.findByText('Not enough free space')).toBeOnTheScreen();
  });
});
