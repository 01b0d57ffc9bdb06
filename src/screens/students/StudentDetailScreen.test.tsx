import {screen} from '@testing-library/react-native';
import {
  createTestProduct,
  createTestSale,
  createTestStudent,
} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/renderAdminArea';
import {getStudent} from '../../services/studentService';

async function renderDetail(overrides: Parameters<typeof createTestStudent>[1] = {}) {
  const app = await renderAdminArea('Students', context => createTestStudent(context, overrides));
  await app.pressButton('Ahmad Fauzi');
  await app.pressButton('More actions');
  return {...app, readStudent: () => app.readData(({db}) => getStudent(db, app.seeded.id))};
}

describe('the ledger', () => {
  async function renderLedger() {
    const app = await renderAdminArea('Students', async context => {
      const student = await createTestStudent(context, {balance: 20_000});
      const product = await createTestProduct(context, {stock: 10});
      await createTestSale(context, {items: [{product, qty: 3}], student});
    });
    await app.pressButton('Ahmad Fauzi');
    return app;
  }

  test('lists the signed amounts, newest first', async () => {
    await renderLedger();

    const amounts = await screen.findAllByText(/^[+−]Rp/);

    expect(amounts.map(text => text.props.children)).toEqual(['−Rp12,000', '+Rp20,000']);
  });

  test('opens the transaction of a purchase', async () => {
    const app = await renderLedger();

    await app.pressButton('Purchase');

    expect(await screen.findByText('3 × Rp4,000')).toBeOnTheScreen();
  });
});

test('"Print card" preselects the student and keeps the serial', async () => {
  const app = await renderDetail();

  await app.pressButton('Print card');

  expect(await screen.findByLabelText('Card preview for Ahmad Fauzi')).toBeOnTheScreen();
  expect((await app.readStudent()).cardSerial).toBe(app.seeded.cardSerial);
});

describe('"Replace lost card"', () => {
  test('changes nothing when cancelled', async () => {
    const app = await renderDetail();
    await app.pressButton('Replace lost card');

    await app.pressButton('Cancel');

    expect((await app.readStudent()).cardSerial).toBe(app.seeded.cardSerial);
  });

  test('increments the serial once and offers to print', async () => {
    const app = await renderDetail();
    await app.pressButton('Replace lost card');

    await app.pressButtonTwice('Replace card');

    expect(await screen.findByText('Print the new card')).toBeOnTheScreen();
    expect((await app.readStudent()).cardSerial).toBe(app.seeded.cardSerial + 1);
  });
});

test('a student without history is deleted', async () => {
  const app = await renderDetail();
  await app.pressButton('Delete student');

  await app.pressButton('Delete');

  expect(await screen.findByText('No students yet')).toBeOnTheScreen();
});

test('deactivating shows the balance left, and keeps it', async () => {
  const app = await renderDetail({balance: 6_000});
  await app.pressButton('Deactivate student');
  await screen.findByText('Rp6,000 is left in the balance');

  await app.pressButton('Deactivate');

  expect(await screen.findByText('This student is inactive')).toBeOnTheScreen();
  expect(await app.readStudent()).toMatchObject({active: false, balance: 6_000});
});

test('an inactive student cannot be topped up', async () => {
  await renderDetail({active: false});

  expect(screen.getByRole('button', {name: 'Top-up'})).toBeDisabled();
});

test('a tablet shows every action without expanding', async () => {
  const app = await renderDetail();
  await app.pressButton('Fewer actions');

  await app.resizeWindow({width: 1280, height: 800});

  expect(await screen.findByRole('button', {name: 'Adjust balance'})).toBeOnTheScreen();
});
