import {screen} from '@testing-library/react-native';
import {createTestStudent} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/renderAdminArea';
import {listStudents} from '../../services/studentService';

const CLASS_LABEL = 'Class (optional)';
const REPRINT_NOTICE = 'The card must be printed again';

function renderStudents() {
  return renderAdminArea('Students', context =>
    createTestStudent(context, {studentNo: 'A-17', balance: 6_000}),
  );
}

describe('a new student', () => {
  async function renderFilledForm() {
    const app = await renderStudents();
    await app.pressButton('Add student');
    await app.fillField('Student number', '0042');
    await app.fillField('Student name', 'Siti Aminah');
    return app;
  }

  test('opens after saving, with the leading zeros and the suggested class', async () => {
    const app = await renderFilledForm();
    await app.selectOption('8A');

    await app.pressButton('Save');

    await screen.findByRole('heading', {name: 'Siti Aminah'});
    expect(screen.getByText('Class 8A · No. 0042')).toBeOnTheScreen();
  });

  test('"Save and add another" keeps only the class', async () => {
    const app = await renderFilledForm();
    await app.fillField(CLASS_LABEL, '7B');

    await app.pressButton('Save and add another');

    await screen.findByText('Siti Aminah saved');
    expect(screen.getByLabelText('Student number')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Student name')).toHaveDisplayValue('');
    expect(screen.getByLabelText(CLASS_LABEL)).toHaveDisplayValue('7B');
  });

  test('the kept class does not count as an unsaved change', async () => {
    const app = await renderFilledForm();
    await app.fillField(CLASS_LABEL, '7B');
    await app.pressButton('Save and add another');
    await screen.findByText('Siti Aminah saved');

    await app.pressButton('Back');

    expect(await screen.findByRole('button', {name: 'Siti Aminah'})).toBeOnTheScreen();
  });

  test('a number that differs only in case and spaces names its owner', async () => {
    const app = await renderFilledForm();
    await app.fillField('Student number', ' a-17 ');

    await app.pressButton('Save');

    expect(
      await screen.findByHintText('This student number already belongs to Ahmad Fauzi'),
    ).toHaveDisplayValue(/a-17/);
    expect(await app.readData(({db}) => listStudents(db))).toHaveLength(1);
  });

  test('a failed save shows the cause and keeps the text', async () => {
    const app = await renderFilledForm();
    app.failStatements('INSERT INTO Student');

    await app.pressButton('Save and add another');

    expect(await screen.findByText(/Device storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Student name')).toHaveDisplayValue('Siti Aminah');
  });

  test('leaving asks first', async () => {
    const app = await renderFilledForm();

    await app.pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('an existing student', () => {
  async function renderForm() {
    const app = await renderStudents();
    await app.pressButton('Ahmad Fauzi');
    await app.pressButton('Edit student');
    await screen.findByLabelText('Student number');
    return app;
  }

  test('shows the changed name after saving', async () => {
    const app = await renderForm();
    await app.fillField('Student name', 'Ahmad Fauzan');

    await app.pressButton('Save');

    expect(await screen.findByRole('heading', {name: 'Ahmad Fauzan'})).toBeOnTheScreen();
  });

  test.each([
    ['A-18', 1],
    [' a-17 ', 0],
    ['', 0],
  ])('the number "%s" shows %i notices about a new card', async (studentNo, expectedCount) => {
    const app = await renderForm();

    await app.fillField('Student number', studentNo);

    expect(screen.queryAllByText(REPRINT_NOTICE)).toHaveLength(expectedCount);
  });

  test('saving a changed number offers to print the card', async () => {
    const app = await renderForm();
    await app.fillField('Student number', 'A-18');
    await app.pressButton('Save');

    await app.pressButton('Print card');

    expect(await screen.findByLabelText('Card preview for Ahmad Fauzi')).toBeOnTheScreen();
  });

  test('switching off "Active" shows the balance left', async () => {
    const app = await renderForm();

    await app.user.press(screen.getByRole('switch'));

    expect(screen.getByText('Rp6,000 is left in the balance')).toBeOnTheScreen();
  });
});
