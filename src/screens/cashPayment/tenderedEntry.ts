import {parseRupiah} from '../../utils/money';

const MAX_DIGIT_COUNT = 13;

/** The amount received, and how the cashier entered it. */
export type TenderedEntry =
  | {source: 'exact' | 'quick' | 'keypad'; amount: number}
  /** `amount` is null when `text` is not a whole rupiah amount. */
  | {source: 'text'; amount: number | null; text: string};

/** Digits to append, or the backspace key. */
export type KeypadKey = `${number}` | 'backspace';

export function createTextEntry(text: string): TenderedEntry {
  return {source: 'text', text, amount: text.trim() === '' ? 0 : parseRupiah(text)};
}

/** A key press replaces an amount that a button set, and otherwise edits the amount. */
export function applyKeypadKey(entry: TenderedEntry, key: KeypadKey): TenderedEntry {
  const isPreset = entry.source === 'exact' || entry.source === 'quick';
  const digits = isPreset ? '' : String(entry.amount ?? '');
  const newDigits = key === 'backspace' ? digits.slice(0, -1) : digits + key;
  const isTooLong = key !== 'backspace' && newDigits.length > MAX_DIGIT_COUNT;
  return isTooLong ? entry : {source: 'keypad', amount: Number(newDigits)};
}
