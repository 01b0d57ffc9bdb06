import {act, screen} from '@testing-library/react-native';
import {DEMO_PASSWORD} from '../../../dev/demoPassword';
import {createTestCard, createTestStudent} from '../../../test/helpers/factories';
import {openAdminArea} from '../../../test/helpers/screens/adminArea';
import {
  addProduct,
  countSales,
  findCartSummary,
  renderCashier,
  seedCanteen,
} from '../../../test/helpers/screens/cashier';
import {fillField, pressButton, pressButtonTwice} from '../../../test/helpers/screens/controls';
import {createTestPlatform} from '../../../test/helpers/screens/createTestPlatform';
import {replaceLostCard} from '../../services/cardService';
import type {ServiceContext} from '../../services/serviceContext';
import {getStudent} from '../../services/studentService';

async function seedCards(context: ServiceContext) {
  const {student, card} = await seedCanteen(context);
  const underfunded = await createTestStudent(context, {name: 'Siti Aminah', balance: 3_999});
  const inactive = await createTestStudent(context, {name: 'Dewi', balance: 9_000, active: false});
  const replaced = await createTestStudent(context, {name: 'Rizki', balance: 9_000});
  await replaceLostCard(context, replaced.id);
  const cards = {
    valid: card,
    underfunded: await createTestCard(context, underfunded),
    inactive: await createTestCard(context, inactive),
    replaced: await createTestCard(context, replaced),
    unknown: await createTestCard(context, {...student, studentNo: '190077'}),
    foreign: 'a QR code that is no card',
  };
  return {student, cards};
}

/** The total is Rp4,000. */
async function renderBalancePayment(platform = createTestPlatform()) {
  const app = await renderCashier(seedCards, platform);
  await addProduct('Teh Botol');
  await pressButton('Student Balance');
  return app;
}

async function submitStudentNumber(studentNo: string, password: string): Promise<void> {
  await pressButton('Type student number');
  await fillField('Student number', studentNo);
  await fillField('Admin password', password);
  await pressButton('Find student');
}

test('a card shows the student and the balance after the sale', async () => {
  const {scanCode, seeded} = await renderBalancePayment();

  await scanCode(seeded.cards.valid);

  expect(await screen.findByText('Ahmad Fauzi')).toBeOnTheScreen();
  expect(screen.getByText('Class 8A · No. 240001')).toBeOnTheScreen();
  expect(screen.getByText('Rp16,000')).toBeOnTheScreen();
});

test('Charge pressed twice at once charges once', async () => {
  const {scanCode, seeded, readData} = await renderBalancePayment();
  await scanCode(seeded.cards.valid);

  await pressButtonTwice('Charge Rp4,000');

  await screen.findByText('Payment received');
  expect(await readData(countSales)).toBe(1);
  expect((await readData(({db}) => getStudent(db, seeded.student.id))).balance).toBe(16_000);
});

test('of two cards in view, only the first is taken', async () => {
  const {seeded} = await renderBalancePayment();
  const {onReadCode} = (await screen.findByTestId('scanner-view')).props;

  await act(async () => {
    onReadCode(seeded.cards.valid);
    onReadCode(seeded.cards.underfunded);
  });

  expect(await screen.findByText('Ahmad Fauzi')).toBeOnTheScreen();
});

test.each([
  ['foreign', 'Card not from this school'],
  ['replaced', 'Card replaced'],
  ['unknown', 'Card does not match any student'],
  ['inactive', 'Dewi is inactive'],
  ['underfunded', 'Insufficient balance'],
] as const)('the %s card is refused with "%s", and the cart is kept', async (kind, message) => {
  const {scanCode, seeded} = await renderBalancePayment();

  await scanCode(seeded.cards[kind]);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Charge/})).not.toBeOnTheScreen();
  await pressButton('Back');
  expect(await findCartSummary('1 item, Rp4,000')).toBeOnTheScreen();
});

test('a balance that fell after the scan is refused with the current shortfall', async () => {
  const {scanCode, seeded, connection} = await renderBalancePayment();
  await scanCode(seeded.cards.valid);
  await screen.findByText('Ahmad Fauzi');
  await connection.execute('UPDATE Student SET balance = 1000', []);

  await pressButton('Charge Rp4,000');

  expect(await screen.findByText(/^Short by Rp3,000/)).toBeOnTheScreen();
});

test('a refused card can be followed by cash', async () => {
  const {scanCode, seeded} = await renderBalancePayment();
  await scanCode(seeded.cards.underfunded);

  await pressButton('Pay with cash');

  expect(await screen.findByLabelText('Received')).toHaveDisplayValue('Rp4,000');
});

test('without the camera, a typed student number pays', async () => {
  await renderBalancePayment(createTestPlatform({isCameraPermitted: false}));
  await screen.findByText('Camera access is off');

  await submitStudentNumber('240001', DEMO_PASSWORD);
  await pressButton('Charge Rp4,000');

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});

test('the password for a typed student number leaves the admin session locked', async () => {
  await renderBalancePayment();
  await submitStudentNumber('240001', DEMO_PASSWORD);
  await pressButton('Charge Rp4,000');
  await pressButton('New sale');

  await openAdminArea('Products');
  expect(await screen.findByText('Admin Unlock')).toBeOnTheScreen();
});

test.each([
  ['a wrong password', '240001', `${DEMO_PASSWORD}x`, 'Wrong password. 4 tries left.'],
  ['an unknown number', '190077', DEMO_PASSWORD, 'No student has this number'],
])('%s finds no student', async (_description, studentNo, password, message) => {
  await renderBalancePayment();

  await submitStudentNumber(studentNo, password);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText('Ahmad Fauzi')).not.toBeOnTheScreen();
});
