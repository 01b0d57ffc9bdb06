import {collapseWhitespace} from './collapseWhitespace';

/** Plain digits, or groups of three with one consistent separator. */
const WHOLE_NUMBER_PATTERN = /^(?:\d+|[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*)$/;
const CURRENCY_PREFIX_PATTERN = /^(?:rp|idr)\.? ?/i;
const THOUSANDS_SUFFIX_PATTERN = / ?(?:rb|ribu|k)$/i;
const ZERO_CENTS_PATTERN = /[.,](?:00|--?)$/;
/** In `20.00` and `1.000.00` the last group is more likely missing a digit than stating cents. */
const TRUNCATED_GROUP_PATTERN = /(?:^\d{1,2}[.,]|([.,])\d{3}\1)00$/;

/** Accepts `1200`, `1.200`, `1,200` and `1 200`. Returns null for a fraction or other text. */
export function parseWholeNumber(text: string): number | null {
  const digits = collapseWhitespace(text);
  if (!WHOLE_NUMBER_PATTERN.test(digits)) {
    return null;
  }
  const value = Number(digits.replace(/\D/g, ''));
  return Number.isSafeInteger(value) ? value : null;
}

/**
 * Accepts the Indonesian and English forms of a whole amount, such as `Rp. 20.000,-`, `20,000.00`
 * and `20rb`. Returns null for negative, fractional or ambiguous text, such as `12,5`.
 */
export function parseRupiah(text: string): number | null {
  const amount = collapseWhitespace(text).replace(CURRENCY_PREFIX_PATTERN, '');

  if (THOUSANDS_SUFFIX_PATTERN.test(amount)) {
    // `1.500rb` can mean 1,500 or 1,500,000, so separators are rejected before a suffix.
    const thousands = amount.replace(THOUSANDS_SUFFIX_PATTERN, '');
    return /^\d+$/.test(thousands) ? parseWholeNumber(`${thousands}000`) : null;
  }

  return TRUNCATED_GROUP_PATTERN.test(amount)
    ? null
    : parseWholeNumber(amount.replace(ZERO_CENTS_PATTERN, ''));
}
