/** Pure checks that a payment screen shows live and that the services enforce. */
import type {Student} from '../models/entities';
import {
  ChangeLimitError,
  InactiveStudentError,
  InsufficientBalanceError,
  InsufficientCashError,
} from '../models/errors';
import {LIMITS} from '../models/limits';

/** Negative when `tendered` is less than `total`. */
export function calculateChange(total: number, tendered: number): number {
  return tendered - total;
}

/** The change limit catches a barcode that a scanner typed into the tendered field. */
export function findCashPaymentError(
  total: number,
  tendered: number,
): InsufficientCashError | ChangeLimitError | null {
  const change = calculateChange(total, tendered);
  if (change < 0) {
    return new InsufficientCashError({shortfall: -change});
  }
  return change > LIMITS.maxChange ? new ChangeLimitError({change}) : null;
}

export function findInactiveStudentError(student: Student): InactiveStudentError | null {
  return student.active
    ? null
    : new InactiveStudentError({studentId: student.id, studentName: student.name});
}

export function findDebitError(balance: number, debit: number): InsufficientBalanceError | null {
  return debit > balance
    ? new InsufficientBalanceError({balance, shortfall: debit - balance})
    : null;
}

export function findBalancePaymentError(
  student: Student,
  total: number,
): InactiveStudentError | InsufficientBalanceError | null {
  return findInactiveStudentError(student) ?? findDebitError(student.balance, total);
}
