import {collapseWhitespace} from './collapseWhitespace';

const UPC_A_PATTERN = /^\d{12}$/;

/** Returns the form in which a barcode is stored and looked up, or null for blank text. */
export function normalizeBarcode(text: string): string | null {
  const trimmed = collapseWhitespace(text);
  // Packaging prints the digits in groups, and people type them that way.
  const barcode = /^[\d\s]+$/.test(trimmed) ? trimmed.replace(/\s/g, '') : trimmed;
  if (barcode === '') {
    return null;
  }
  // Android reads UPC-A as 12 digits, and iOS reads it as EAN-13 with a leading zero.
  return UPC_A_PATTERN.test(barcode) ? `0${barcode}` : barcode;
}
