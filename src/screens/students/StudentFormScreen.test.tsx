import {screen} from '@testing-library/react-native';
import {createTestStudent} from '../../../test/helpers/factories';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {
  fillField,
  pressButton,
  pressControl,
  selectOption,
} from '../../../test/helpers/screens/controls';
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
    await pressButton('Add student');
    await fillField('Student number', '0042');
    await fillField('Student name', 'Siti Aminah');
    return app;
  }

  test('opens after saving, with the leading zeros and the suggested class', async () => {
    await renderFilledForm();
    await selectOption('8A');

    await pressButton('Save');

    await screen.findByRole('heading', {name: 'Siti Aminah'});
    expect(screen.getByText('Class 8A · No. 0042')).toBeOnTheScreen();
  });

  test('"Save and add another" keeps only the class', async () => {
    await renderFilledForm();
    await fillField(CLASS_LABEL, '7B');

    await pressButton('Save and add another');

    await screen.findByText('Siti Aminah saved');
    expect(screen.getByLabelText('Student number')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Student name')).toHaveDisplayValue('');
    expect(screen.getByLabelText(CLASS_LABEL)).toHaveDisplayValue('7B');
  });

  test('the kept class does not count as an unsaved change', async () => {
    await renderFilledForm();
    await fillField(CLASS_LABEL, '7B');
    await pressButton('Save and add another');
    await screen.findByText('Siti Aminah saved');

    await pressButton('Back');

    expect(await screen.findByRole('button', {name: 'Siti Aminah'})).toBeOnTheScreen();
  });

  test('a number that differs only in case and spaces names its owner', async () => {
    const app = await renderFilledForm();
    await fillField('Student number', ' a-17 ');

    await pressButton('Save');

    expect(
      await screen.findByHintText('This student number already belongs to Ahmad Fauzi'),
    ).toHaveDisplayValue(/a-17/);
    expect(await app.readData(({db}) => listStudents(db))).toHaveLength(1);
  });

  test('a failed save shows the cause and keeps the text', async () => {
    const app = await renderFilledForm();
    app.failStatements('INSERT INTO Student');

    await pressButton('Save and add another');

    expect(await screen.findByText(/Device storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Student name')).toHaveDisplayValue('Siti Aminah');
  });

  test('leaving asks first', async () => {
    await renderFilledForm();

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('an existing student', () => {
  async function renderForm() {
    const app = await renderStudents();
    await pressButton('Ahmad Fauzi');
    await pressButton('Edit student');
    await screen.findByLabelText('Student number');
    return app;
  }

  test('shows the changed name after saving', async () => {
    await renderForm();
    await fillField('Student name', 'Ahmad Fauzan');

    await pressButton('Save');

    expect(await screen.findByRole('heading', {name: 'Ahmad Fauzan'})).toBeOnTheScreen();
  });

  test.each([
    ['A-18', 1],
    [' a-17 ', 0],
    ['', 0],
  ])('the number "%s" shows %i notices about a new card', async (studentNo, expectedCount) => {
    await renderForm();

    await fillField('Student number', studentNo);

    expect(screen.queryAllByText(REPRINT_NOTICE)).toHaveLength(expectedCount);
  });

  test('saving a changed number offers to print the card', async () => {
    await renderForm();
    await fillField('Student number', 'A-18');
    await pressButton('Save');

    await pressButton('Print card');

    expect(await screen.findByLabelText('Card preview for Ahmad Fauzi')).toBeOnTheScreen();
  });

  test('switching off "Active" shows the balance left', async () => {
    await renderForm();

    await pressControl('switch');

    expect(screen.getByText('Rp6,000 is left in the balance')).toBeOnTheScreen();
  });
});
