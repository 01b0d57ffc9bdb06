import {createTestContext} from '../../test/helpers/createTestContext';
import {buildStudentInput, createTestStudent} from '../../test/helpers/factories';
import {DuplicateStudentNoError, NotFoundError} from '../models/errors';
import {
  createStudent,
  deleteOrDeactivateStudent,
  findStudentByNumber,
  getStudent,
  getTotalBalance,
  listClassNames,
  listStudents,
  updateStudent,
} from './studentService';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

it('creates a student with the leading zeros of the number', async () => {
  const input = buildStudentInput({studentNo: ' 00123 ', name: 'Siti  Aminah', className: ' '});

  expect(await createStudent(context, input)).toEqual({
    id: 1,
    studentNo: '00123',
    name: 'Siti Aminah',
    className: null,
    balance: 0,
    cardSerial: 1,
    active: true,
    createdAt: '2027-01-10T09:41:07+07:00',
  });
});

it('keeps the balance and card serial when a student is edited', async () => {
  const student = await createTestStudent(context, {balance: 5_000});

  const updated = await updateStudent(context, student.id, buildStudentInput({className: '9A'}));

  expect(updated).toEqual({...student, className: '9A'});
});

it('names the student whose number differs only in case and spaces', async () => {
  const owner = await createTestStudent(context, {studentNo: 'PA-01', name: 'Hasan'});

  await expect(createTestStudent(context, {studentNo: ' pa-01 '})).rejects.toEqual(
    new DuplicateStudentNoError({studentId: owner.id, studentName: 'Hasan'}),
  );
});

describe('findStudentByNumber', () => {
  it('ignores case and surrounding spaces', async () => {
    const student = await createTestStudent(context, {studentNo: 'PA-01'});

    expect(await findStudentByNumber(context.db, ' pa-01\n')).toEqual(student);
  });

  it.each(['123', '', '%'])('does not find 00123 by "%s"', async studentNo => {
    await createTestStudent(context, {studentNo: '00123'});

    expect(await findStudentByNumber(context.db, studentNo)).toBeNull();
  });
});

it('lists students by name', async () => {
  await createTestStudent(context, {name: 'Zaid'});
  await createTestStudent(context, {name: 'aisyah'});

  expect(await listStudents(context.db)).toMatchObject([{name: 'aisyah'}, {name: 'Zaid'}]);
});

it('lists each class once, by grade, in its most frequent spelling', async () => {
  for (const className of ['10A', '7a', '7A', '7A', null]) {
    await createTestStudent(context, {className});
  }

  expect(await listClassNames(context.db)).toEqual(['7A', '10A']);
});

it('includes inactive students in the total balance', async () => {
  await createTestStudent(context, {balance: 5_000});
  await createTestStudent(context, {balance: 2_000, active: false});

  expect(await getTotalBalance(context.db)).toBe(7_000);
});

describe('deleteOrDeactivateStudent', () => {
  it('deletes a student without history', async () => {
    const {id} = await createTestStudent(context);

    expect(await deleteOrDeactivateStudent(context, id)).toBe('deleted');
    await expect(getStudent(context.db, id)).rejects.toThrow(NotFoundError);
  });

  it('deactivates a student with a ledger and keeps the balance', async () => {
    const {id} = await createTestStudent(context, {balance: 5_000});

    expect(await deleteOrDeactivateStudent(context, id)).toBe('deactivated');
    expect(await getStudent(context.db, id)).toMatchObject({active: false, balance: 5_000});
  });
});
