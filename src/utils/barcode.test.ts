import {normalizeBarcode} from './barcode';

it.each([
  ['042563008123', '0042563008123'],
  ['0042563008123', '0042563008123'],
  ['0 42563 00812 3', '0042563008123'],
  ['8991234567891\r\n', '8991234567891'],
  ['\u200e8991234567891\u200b', '8991234567891'],
  ['8991234567891\0', '8991234567891'],
  ['00123456', '00123456'],
  [' Kitab 01 ', 'Kitab 01'],
  ['ABCDEFGHIJKL', 'ABCDEFGHIJKL'],
  ['', null],
  [' \t', null],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeBarcode(text)).toBe(expected);
});
