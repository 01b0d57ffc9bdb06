import type {TFunction} from 'i18next';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import {
  ForeignCardError,
  InactiveStudentError,
  InsufficientBalanceError,
  ReplacedCardError,
  UnknownCardError,
} from '../../models/errors';

export interface Refusal {
  title: string;
  /** What the cashier can do next. */
  message: string;
}

function getAdvice(t: TFunction, error: unknown): string | null {
  switch (true) {
    case error instanceof InsufficientBalanceError:
      return t('payment.advice.insufficientBalance', error.details);
    case error instanceof InactiveStudentError:
      return t('payment.advice.inactiveStudent');
    case error instanceof ForeignCardError:
      return t('payment.advice.foreignCard');
    case error instanceof ReplacedCardError:
      return t('payment.advice.replacedCard', error.details);
    case error instanceof UnknownCardError:
      return t('payment.advice.unknownCard', error.details);
    default:
      return null;
  }
}

/** Returns null unless `error` refuses the card or the student. */
export function describeRefusal(t: TFunction, error: unknown): Refusal | null {
  const message = getAdvice(t, error);
  return message === null ? null : {title: getErrorMessage(t, error), message};
}
