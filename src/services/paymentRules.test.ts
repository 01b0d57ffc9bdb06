import {ChangeLimitError, InactiveStudentError, InsufficientCashError} from '../models/errors';
import {findBalancePaymentError, findCashPaymentError} from './paymentRules';

it.each([
  [15_999, new InsufficientCashError({shortfall: 1})],
  [16_000, null],
  [1_016_000, null],
  [1_016_001, new ChangeLimitError({change: 1_000_001})],
])('checks %d tendered against a total of 16,000', (tendered, expected) => {
  expect(findCashPaymentError(16_000, tendered)).toEqual(expected);
});

it('reports an inactive student before an insufficient balance', () => {
  const student = {id: 1, name: 'Hasan', balance: 0, active: false};

  expect(findBalancePaymentError(student, 4_000)).toBeInstanceOf(InactiveStudentError);
});
