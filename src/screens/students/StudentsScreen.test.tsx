import {screen} from '@testing-library/react-native';
import {createTestCard, createTestStudent} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {fillField, pressButton, selectOption} from '../../../test/helpers/screens/controls';

async function renderStudents() {
  const app = await renderAdminArea('Students', async context => {
    await createTestStudent(context, {name: 'Dewi Lestari', balance: 6_000, active: false});
    await createTestStudent(context, {name: 'Siti Aminah', className: '7B', studentNo: '0042'});
    return createTestCard(context, await createTestStudent(context, {balance: 85_000}));
  });
  await screen.findByText('Ahmad Fauzi');
  return app;
}

function getListedNames() {
  return screen.queryAllByText(/^(Ahmad|Dewi|Siti) /).map(text => text.props.children);
}

test('an empty list leads to the student form', async () => {
  await renderAdminArea('Students');
  await screen.findByText('No students yet');

  await pressButton('Add student');

  expect(await screen.findByRole('heading', {name: 'New student'})).toBeOnTheScreen();
});

test('the total includes the balance of an inactive student', async () => {
  await renderStudents();

  expect(await screen.findByText('Rp91,000')).toBeOnTheScreen();
});

test.each(['siti', '0042'])('the search "%s" lists only the match', async text => {
  await renderStudents();

  await fillField('Search name or number', text);

  expect(getListedNames()).toEqual(['Siti Aminah']);
});

test('the class filter lists only that class', async () => {
  await renderStudents();

  await selectOption('8A');

  expect(getListedNames()).toEqual(['Ahmad Fauzi', 'Dewi Lestari']);
});

test('a scanned card opens its student', async () => {
  const app = await renderStudents();
  await pressButton('Scan card');

  await app.scanCode(app.seeded);

  expect(await screen.findByRole('heading', {name: 'Ahmad Fauzi'})).toBeOnTheScreen();
});

test('a QR code that is not a card of this school is refused', async () => {
  const app = await renderStudents();
  await pressButton('Scan card');

  await app.scanCode('0042');

  expect(await screen.findByText('Card not from this school')).toBeOnTheScreen();
});
