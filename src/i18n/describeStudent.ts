import type {TFunction} from 'i18next';
import type {Student} from '../models/entities';

/** Returns the line beneath a student's name, such as `Class 8A · No. 240117`. */
export function describeStudent(
  t: TFunction,
  {className, studentNo}: Pick<Student, 'className' | 'studentNo'>,
): string {
  // A no-break space keeps the abbreviation on the same line as the number.
  const number = t('common.studentNumber', {studentNo}).replace(' ', '\u00a0');
  return className === null ? number : `${t('common.studentClass', {className})} · ${number}`;
}
