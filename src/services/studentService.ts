import {getRequiredRow, type Queryable} from '../database/db';
import {convertRowToEntity, type EntityRow} from '../database/rows';
import type {RemovalOutcome, Student} from '../models/entities';
import {DuplicateStudentNoError, NotFoundError} from '../models/errors';
import {parseInput} from '../models/schemas/fields';
import {studentNoRule, studentSchema, type StudentInput} from '../models/schemas/student';
import {getTimestamp} from '../utils/calendar';
import {createSearchKey, sortByName, sortClassNames} from '../utils/search';
import type {ServiceContext} from './serviceContext';

type StudentRow = EntityRow<Student>;

export async function getStudent(db: Queryable, studentId: number): Promise<Student> {
  const row = await db.get<StudentRow>('SELECT * FROM Student WHERE id = ?', [studentId]);
  if (!row) {
    throw new NotFoundError({entity: 'student', id: studentId});
  }
  return convertRowToEntity(row);
}

/** Returns active and inactive students, sorted by name. */
export async function listStudents(db: Queryable): Promise<Student[]> {
  const rows = await db.all<StudentRow>('SELECT * FROM Student');
  return sortByName(rows.map(convertRowToEntity));
}

/** Ignores case and surrounding spaces, and also finds an inactive student. */
export async function findStudentByNumber(
  db: Queryable,
  studentNo: string,
): Promise<Student | null> {
  const row = await db.get<StudentRow>('SELECT * FROM Student WHERE studentNo = ?', [
    studentNoRule.safeParse(studentNo).data ?? null,
  ]);
  return row ? convertRowToEntity(row) : null;
}

/** Spellings that differ only in case are one class, listed with the most frequent spelling. */
export async function listClassNames(db: Queryable): Promise<string[]> {
  const rows = await db.all<{className: string}>(
    `SELECT className FROM Student WHERE className IS NOT NULL
     GROUP BY className ORDER BY count(*), className DESC`,
  );
  const spellingByKey = new Map(rows.map(({className}) => [createSearchKey(className), className]));
  return sortClassNames([...spellingByKey.values()]);
}

/** Includes inactive students, whose balance the canteen still owes. */
export async function getTotalBalance(db: Queryable): Promise<number> {
  const sql = 'SELECT coalesce(sum(balance), 0) AS totalBalance FROM Student';
  return (await getRequiredRow<{totalBalance: number}>(db, sql)).totalBalance;
}

/** Every purchase writes a balance entry, so this covers sales too. */
export async function hasStudentHistory(db: Queryable, studentId: number): Promise<boolean> {
  const sql = 'SELECT 1 FROM BalanceEntry WHERE studentId = ? LIMIT 1';
  return (await db.get(sql, [studentId])) !== undefined;
}

async function assertStudentNoAvailable(
  db: Queryable,
  studentNo: string,
  studentId: number | null,
): Promise<void> {
  const owner = await findStudentByNumber(db, studentNo);
  if (owner && owner.id !== studentId) {
    throw new DuplicateStudentNoError({studentId: owner.id, studentName: owner.name});
  }
}

export async function createStudent(
  context: ServiceContext,
  input: StudentInput,
): Promise<Student> {
  const {studentNo, name, className, active} = parseInput(studentSchema, input);
  return context.db.transaction(async tx => {
    await assertStudentNoAvailable(tx, studentNo, null);
    const row = await getRequiredRow<StudentRow>(
      tx,
      `INSERT INTO Student (studentNo, name, className, active, createdAt)
       VALUES (?, ?, ?, ?, ?) RETURNING *`,
      [studentNo, name, className, Number(active), getTimestamp(context.clock)],
    );
    return convertRowToEntity(row);
  });
}

/** A card contains `studentNo`, so changing it invalidates the printed card. */
export async function updateStudent(
  context: ServiceContext,
  studentId: number,
  input: StudentInput,
): Promise<Student> {
  const {studentNo, name, className, active} = parseInput(studentSchema, input);
  return context.db.transaction(async tx => {
    await assertStudentNoAvailable(tx, studentNo, studentId);
    await tx.run(
      'UPDATE Student SET studentNo = ?, name = ?, className = ?, active = ? WHERE id = ?',
      [studentNo, name, className, Number(active), studentId],
    );
    return getStudent(tx, studentId);
  });
}

export function deleteOrDeactivateStudent(
  context: ServiceContext,
  studentId: number,
): Promise<RemovalOutcome> {
  return context.db.transaction(async tx => {
    if (await hasStudentHistory(tx, studentId)) {
      await tx.run('UPDATE Student SET active = 0 WHERE id = ?', [studentId]);
      return 'deactivated';
    }
    await tx.run('DELETE FROM Student WHERE id = ?', [studentId]);
    return 'deleted';
  });
}
