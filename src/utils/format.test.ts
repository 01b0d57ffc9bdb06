import {createFormatter} from './format';

it.each([
  ['formatNumber', [999], '999', '999'],
  ['formatNumber', [123_456_789], '123.456.789', '123,456,789'],
  ['formatRupiah', [12_500], 'Rp12.500', 'Rp12,500'],
  ['formatRupiah', [-0], 'Rp0', 'Rp0'],
  ['formatSignedRupiah', [20_000], '+Rp20.000', '+Rp20,000'],
  ['formatSignedRupiah', [-120_000], '−Rp120.000', '−Rp120,000'],
  ['formatDay', ['2026-08-17', 'long'], 'Senin, 17 Agustus 2026', 'Monday, 17 August 2026'],
  ['formatDay', ['2026-08-17'], '17 Agu 2026', '17 Aug 2026'],
  ['formatMonth', ['2026-08'], 'Agustus 2026', 'August 2026'],
  ['formatHour', [9], '09.00', '09:00'],
  ['formatTime', ['2026-08-17T09:05:00+09:00'], '09.05', '09:05'],
  ['formatDateTime', ['2026-05-01T00:05:00+07:00'], '1 Mei 2026, 00.05', '1 May 2026, 00:05'],
])('%s formats %j as %s and %s', (method, values, indonesian, english) => {
  expect(createFormatter('id')[method](...values)).toBe(indonesian);
  expect(createFormatter('en')[method](...values)).toBe(english);
});
