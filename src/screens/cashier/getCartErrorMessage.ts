import type {TFunction} from 'i18next';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import {InsufficientStockError} from '../../models/errors';

/** Says "Sold out" where the general message would say "Only 0 in stock". */
export function getCartErrorMessage(t: TFunction, error: unknown): string {
  const isSoldOut = error instanceof InsufficientStockError && error.details.stock === 0;
  return isSoldOut ? t('common.soldOut') : getErrorMessage(t, error);
}
