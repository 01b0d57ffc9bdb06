import fc from 'fast-check';
import {createFormatter} from './format';
import {parseRupiah, parseWholeNumber} from './money';

describe('parseRupiah', () => {
  it.each([
    '100000',
    '100.000',
    '100,000',
    '100 000',
    '100\u00a0000',
    'Rp100.000',
    'Rp 100.000',
    'Rp. 100.000',
    'rp100000',
    'IDR 100,000',
    'Rp100.000,-',
    '100.000,00',
    '100,000.00',
    '100000,00',
    '100rb',
    '100 ribu',
    '100K',
    ' 100.000\n',
    '\u200eRp100.000\u200b',
  ])('parses %j as 100000', text => {
    expect(parseRupiah(text)).toBe(100_000);
  });

  it.each([
    '',
    'Rp',
    'rb',
    '12,5',
    '12.50',
    '1.2345',
    '1234.567',
    '0.500',
    '1.000,000',
    '1.000.00',
    '20.00',
    'Rp5,00',
    '100.000,50',
    '1,5rb',
    '1.500rb',
    '-5000',
    '1e3',
    '0x10',
    '9007199254740993',
  ])('returns null for %j', text => {
    expect(parseRupiah(text)).toBeNull();
  });

  it('accepts zero cents on an amount below 1,000', () => {
    expect(parseRupiah('Rp500,00')).toBe(500);
  });

  it.each(['id', 'en'])('parses every amount that the app formats in %s', language => {
    const {formatRupiah} = createFormatter(language);

    fc.assert(
      fc.property(fc.maxSafeNat(), amount => parseRupiah(formatRupiah(amount)) === amount),
      {seed: 1},
    );
  });
});

it.each([
  ['0', 0],
  ['007', 7],
  ['1.200', 1_200],
  ['1,200', 1_200],
  ['1,5', null],
  ['Rp12', null],
])('parseWholeNumber(%j) returns %j', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});
