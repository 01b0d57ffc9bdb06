import {screen} from '@testing-library/react-native';
import {seedBackup} from '../../test/helpers/backup/seedBackup';
import {createTestProduct, createTestSale, createTestStudent} from '../../test/helpers/factories';
import {renderApp} from '../../test/helpers/screens/renderApp';

it('warns when there is no backup', async () => {
  await renderApp();

  expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
});

it('says so when the backup holds everything', async () => {
  await renderApp({seed: seedBackup});

  expect(await screen.findByText('10 Jan 2027 · Everything is backed up')).toBeOnTheScreen();
});

it('shows the age of an old backup and what it lacks', async () => {
  await renderApp({
    async seed(context) {
      await seedBackup(context);
      context.clock.setTime('2027-01-19T08:00:00+07:00');
      await createTestStudent(context, {balance: 5_000});
      const items = [{product: await createTestProduct(context, {stock: 2})}];
      await createTestSale(context, {items});
      await createTestSale(context, {items});
    },
  });

  expect(await screen.findByText('Last backup 9 days ago')).toBeOnTheScreen();
  expect(screen.getByText(/2 sales and 1 top-up are not backed up/)).toBeOnTheScreen();
});
