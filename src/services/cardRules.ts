import type {Student} from '../models/entities';
import {studentNoRule} from '../models/schemas/student';

/**
 * True when saving `studentNoText` would invalidate the printed card. Numbers are matched without
 * case and surrounding spaces, and an invalid number cannot be saved.
 */
export function requiresNewCard(student: Student, studentNoText: string): boolean {
  const {data: studentNo} = studentNoRule.safeParse(studentNoText);
  return studentNo !== undefined && studentNo.toLowerCase() !== student.studentNo.toLowerCase();
}
