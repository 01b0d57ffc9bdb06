import {screen} from '@testing-library/react-native';
import {
  createTestProduct,
  createTestSale,
  createTestStudent,
} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {pressButton, pressButtonTwice} from '../../../test/helpers/screens/controls';
import {getStudent} from '../../services/studentService';

async function renderDetail(overrides: Parameters<typeof createTestStudent>[1] = {}) {
  const app = await renderAdminArea('Students', context => createTestStudent(context, overrides));
  await pressButton('Ahmad Fauzi');
  await pressButton('More actions');
  return {...app, readStudent: () => app.readData(({db}) => getStudent(db, app.seeded.id))};
}

describe('the ledger', () => {
  async function renderLedger() {
    const app = await renderAdminArea('Students', async context => {
      const student = await createTestStudent(context, {balance: 20_000});
      const product = await createTestProduct(context, {stock: 10});
      await createTestSale(context, {items: [{product, qty: 3}], student});
    });
    await pressButton('Ahmad Fauzi');
    return app;
  }

  test('lists the signed amounts, newest first', async () => {
    await renderLedger();

    const amounts = await screen.findAllByText(/^[+−]Rp/);

    expect(amounts.map(text => text.props.children)).toEqual(['−Rp12,000', '+Rp20,000']);
  });

  test('opens the transaction of a purchase', async () => {
    await renderLedger();

    await pressButton('Purchase');

    expect(await screen.findByText('3 × Rp4,000')).toBeOnTheScreen();
  });
});

test('"Print card" preselects the student and keeps the serial', async () => {
  const app = await renderDetail();

  await pressButton('Print card');

  expect(await screen.findByLabelText('Card preview for Ahmad Fauzi')).toBeOnTheScreen();
  expect((await app.readStudent()).cardSerial).toBe(app.seeded.cardSerial);
});

describe('"Replace lost card"', () => {
  test('changes nothing when cancelled', async () => {
    const app = await renderDetail();
    await pressButton('Replace lost card');

    await pressButton('Cancel');

    expect((await app.readStudent()).cardSerial).toBe(app.seeded.cardSerial);
  });

  test('increments the serial once and offers to print', async () => {
    const app = await renderDetail();
    await pressButton('Replace lost card');

    await pressButtonTwice('Replace card');

    expect(await screen.findByText('Print the new card')).toBeOnTheScreen();
    expect((await app.readStudent()).cardSerial).toBe(app.seeded.cardSerial + 1);
  });
});

test('a student without history is deleted', async () => {
  await renderDetail();
  await pressButton('Delete student');

  await pressButton('Delete');

  expect(await screen.findByText('No students yet')).toBeOnTheScreen();
});

test('deactivating shows the balance left, and keeps it', async () => {
  const app = await renderDetail({balance: 6_000});
  await pressButton('Deactivate student');
  await screen.findByText('Rp6,000 is left in the balance');

  await pressButton('Deactivate');

  expect(await screen.findByText('This student is inactive')).toBeOnTheScreen();
  expect(await app.readStudent()).toMatchObject({active: false, balance: 6_000});
});

test('an inactive student cannot be topped up', async () => {
  await renderDetail({active: false});

  expect(screen.getByRole('button', {name: 'Top-up'})).toBeDisabled();
});

test('a tablet shows every action without expanding', async () => {
  const app = await renderDetail();
  await pressButton('Fewer actions');

  await app.resizeWindow({width: 1280, height: 800});

  expect(await screen.findByRole('button', {name: 'Adjust balance'})).toBeOnTheScreen();
});
