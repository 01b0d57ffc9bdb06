import {screen} from '@testing-library/react-native';
import {DEMO_PASSWORD} from '../../../dev/demoPassword';
import {seedBackup} from '../../../test/helpers/backup/seedBackup';
import {chooseBackupFile} from '../../../test/helpers/screens/chooseBackupFile';
import {fillField, pressButton} from '../../../test/helpers/screens/controls';
import {renderApp} from '../../../test/helpers/screens/renderApp';

const renderWithVersion = version =>
  renderApp({
    async seed(context) {
      const path = await seedBackup(context);
      await context.db.run(`PRAGMA user_version = ${version}`);
      return path;
    },
  });

it.each([
  [0, /is damaged/],
  [99, /newer version of Sangu/],
])('explains a database at version %i instead of opening the wizard', async (version, message) => {
  await renderWithVersion(version);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('says so when a retry fails too', async () => {
  await renderWithVersion(0);

  await pressButton('Try again');

  expect(await screen.findByText('The data still cannot be opened')).toBeOnTheScreen();
});

it("restores a backup with the backup's password", async () => {
  const app = await renderWithVersion(0);
  await chooseBackupFile(app.platform, app.seeded);

  await fillField('Password of the backup', DEMO_PASSWORD);
  await pressButton('Restore this backup');

  expect(await screen.findByRole('tab', {name: 'Dashboard'})).toBeSelected();
});
