import * as errors from '../models/errors';
import {createI18n} from './createI18n';
import {getErrorMessage} from './getErrorMessage';

const product = {productId: 1, productName: 'Jus <Jeruk> & Es'};
const student = {studentId: 1, studentName: 'Hasan'};

const CASES = [
  [new errors.InsufficientStockError({...product, stock: 4}), 'Only 4 in stock'],
  [new errors.InsufficientBalanceError({balance: 0, shortfall: 1}), 'Insufficient balance'],
  [new errors.ForeignCardError(), 'Card not from this school'],
  [new errors.ReplacedCardError(student), 'Card replaced'],
  [new errors.UnknownCardError({studentNo: '1'}), 'Card does not match any student'],
  [new errors.InactiveStudentError(student), 'Hasan is inactive'],
  [new errors.NotFoundError({entity: 'product', id: 1}), 'Product not found'],
  [new errors.WrongPasswordError({remainingAttemptCount: 1}), 'Wrong password. 1 try left.'],
  [
    new errors.LockedOutError({remainingSeconds: 60}),
    'Too many wrong tries. Try again in 60 seconds.',
  ],
  [new errors.DuplicateBarcodeError(product), 'This barcode already belongs to Jus <Jeruk> & Es'],
  [new errors.DuplicateStudentNoError(student), 'This student number already belongs to Hasan'],
  [new errors.ProductUnavailableError(product), 'Jus <Jeruk> & Es is no longer for sale'],
  [
    new errors.ProductUnavailableError({productId: 1, productName: null}),
    'A product in the cart has been deleted',
  ],
  [
    new errors.TotalChangedError({expectedTotal: 4_000, total: 5_000}),
    'A price changed, so the total is now Rp5,000 instead of Rp4,000. Nothing was recorded.',
  ],
  [new errors.InsufficientCashError({shortfall: 6_000}), 'Short by Rp6,000'],
  [
    new errors.ChangeLimitError({change: 2_000_000}),
    'Change can be at most Rp1,000,000. Check the amount received.',
  ],
  [new errors.InvalidInputError({field: 'name', message: 'nameRequired'}), 'Enter a name'],
  [
    new errors.StorageError('diskFull', 'database or disk is full'),
    'Device storage is full, so nothing was recorded. Free some space and try again.',
  ],
];

it.each(CASES)('translates %p to English', (error, expected) => {
  expect(getErrorMessage(createI18n('en').t, error)).toBe(expected);
});

it.each(CASES)('translates %p to Indonesian with every value filled in', (error, english) => {
  const message = getErrorMessage(createI18n('id').t, error);

  expect(message).not.toBe(english);
  expect(message).not.toMatch(/{{|undefined|NaN|^errors\./);
});

it('has a case for every domain error class', () => {
  const subclasses = Object.values(errors).filter(errorClass => errorClass !== errors.DomainError);

  expect(new Set(CASES.map(([error]) => error.constructor))).toEqual(new Set(subclasses));
});

it.each([new TypeError('x is undefined'), 'text', undefined])(
  'hides the technical detail of %p',
  error => {
    expect(getErrorMessage(createI18n('en').t, error)).toBe('Something went wrong. Try again.');
  },
);
