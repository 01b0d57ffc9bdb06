/** An expected refusal or failure. `src/i18n/getErrorMessage.ts` translates each subclass. */
export class DomainError<Details extends object = object> extends Error {
  constructor(
    description: string,
    readonly details: Details,
  ) {
    super(`${description}: ${JSON.stringify(details)}`);
  }
}

export type StorageFailure = 'diskFull' | 'corrupt' | 'constraint' | 'io';

export class StorageError extends DomainError<{failure: StorageFailure; cause: string}> {
  constructor(failure: StorageFailure, cause: unknown) {
    super('Storage operation failed', {failure, cause: String(cause)});
  }
}

/** `message` is the first failed rule's `ValidationKey`, and `field` is its path in the input. */
export class InvalidInputError extends DomainError<{field: string; message: string}> {
  constructor(details: InvalidInputError['details']) {
    super('Input failed validation', details);
  }
}

export class NotFoundError extends DomainError<{
  entity: 'product' | 'student' | 'sale';
  id: number;
}> {
  constructor(details: NotFoundError['details']) {
    super('No row has this id', details);
  }
}

export class WrongPasswordError extends DomainError<{remainingAttemptCount: number}> {
  constructor(details: WrongPasswordError['details']) {
    super('Password hash does not match', details);
  }
}

export class LockedOutError extends DomainError<{remainingSeconds: number}> {
  constructor(details: LockedOutError['details']) {
    super('Password entry is locked out', details);
  }
}

export class DuplicateBarcodeError extends DomainError<{productId: number; productName: string}> {
  constructor(details: DuplicateBarcodeError['details']) {
    super('barcode belongs to another product', details);
  }
}

export class DuplicateStudentNoError extends DomainError<{studentId: number; studentName: string}> {
  constructor(details: DuplicateStudentNoError['details']) {
    super('studentNo belongs to another student', details);
  }
}

export class InsufficientStockError extends DomainError<{
  productId: number;
  productName: string;
  stock: number;
}> {
  constructor(details: InsufficientStockError['details']) {
    super('qty exceeds stock', details);
  }
}

/** `productName` is null when the product was deleted. */
export class ProductUnavailableError extends DomainError<{
  productId: number;
  productName: string | null;
}> {
  constructor(details: ProductUnavailableError['details']) {
    super('Product is inactive or deleted', details);
  }
}

export class TotalChangedError extends DomainError<{expectedTotal: number; total: number}> {
  constructor(details: TotalChangedError['details']) {
    super('total at current prices differs from expectedTotal', details);
  }
}

export class InsufficientCashError extends DomainError<{shortfall: number}> {
  constructor(details: InsufficientCashError['details']) {
    super('tendered is less than total', details);
  }
}

export class ChangeLimitError extends DomainError<{change: number}> {
  constructor(details: ChangeLimitError['details']) {
    super('change exceeds LIMITS.maxChange', details);
  }
}

export class InsufficientBalanceError extends DomainError<{balance: number; shortfall: number}> {
  constructor(details: InsufficientBalanceError['details']) {
    super('Debit exceeds balance', details);
  }
}

export class InactiveStudentError extends DomainError<{studentId: number; studentName: string}> {
  constructor(details: InactiveStudentError['details']) {
    super('Student is inactive', details);
  }
}

export class ForeignCardError extends DomainError {
  constructor() {
    super('Card payload failed authentication with the current card key', {});
  }
}

export class ReplacedCardError extends DomainError<{studentId: number; studentName: string}> {
  constructor(details: ReplacedCardError['details']) {
    super('Card serial differs from cardSerial', details);
  }
}

/** The student was deleted, has another number now, or is absent from a restored backup. */
export class UnknownCardError extends DomainError<{studentNo: string}> {
  constructor(details: UnknownCardError['details']) {
    super('No student has both the id and the studentNo of the card', details);
  }
}
