import type {TFunction} from 'i18next';
import {
  ChangeLimitError,
  DuplicateBarcodeError,
  DuplicateStudentNoError,
  ForeignCardError,
  InactiveStudentError,
  InsufficientBalanceError,
  InsufficientCashError,
  InsufficientStockError,
  InvalidInputError,
  LockedOutError,
  NotFoundError,
  ProductUnavailableError,
  ReplacedCardError,
  StorageError,
  TotalChangedError,
  UnknownCardError,
  WrongPasswordError,
} from '../models/errors';
import {LIMITS} from '../models/limits';
import {getValidationMessage} from './getValidationMessage';

/** Returns the text that a user sees for any thrown value. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  switch (true) {
    case error instanceof StorageError:
      return t(`errors.storage.${error.details.failure}`);
    case error instanceof InvalidInputError:
      return getValidationMessage(t, error.details.message);
    case error instanceof NotFoundError:
      return t(`errors.notFound.${error.details.entity}`);
    case error instanceof WrongPasswordError:
      return t('errors.wrongPassword', {count: error.details.remainingAttemptCount});
    case error instanceof LockedOutError:
      return t('errors.lockedOut', {count: error.details.remainingSeconds});
    case error instanceof DuplicateBarcodeError:
      return t('errors.duplicateBarcode', error.details);
    case error instanceof DuplicateStudentNoError:
      return t('errors.duplicateStudentNo', error.details);
    case error instanceof InsufficientStockError:
      return t('errors.insufficientStock', error.details);
    case error instanceof ProductUnavailableError:
      return error.details.productName === null
        ? t('errors.productDeleted')
        : t('errors.productInactive', {productName: error.details.productName});
    case error instanceof TotalChangedError:
      return t('errors.totalChanged', error.details);
    case error instanceof InsufficientCashError:
      return t('errors.insufficientCash', error.details);
    case error instanceof ChangeLimitError:
      return t('errors.changeLimit', {maxChange: LIMITS.maxChange});
    case error instanceof InsufficientBalanceError:
      return t('errors.insufficientBalance');
    case error instanceof InactiveStudentError:
      return t('errors.inactiveStudent', error.details);
    case error instanceof ForeignCardError:
      return t('errors.foreignCard');
    case error instanceof ReplacedCardError:
      return t('errors.replacedCard');
    case error instanceof UnknownCardError:
      return t('errors.unknownCard');
    default:
      return t('errors.unknown');
  }
}

/** For a failed read, where "nothing was recorded" would suggest that data was lost. */
export function getLoadErrorMessage(t: TFunction, error: unknown): string {
  if (!(error instanceof StorageError)) {
    return getErrorMessage(t, error);
  }
  const {failure} = error.details;
  return t(`errors.load.${failure === 'constraint' ? 'io' : failure}`);
}
