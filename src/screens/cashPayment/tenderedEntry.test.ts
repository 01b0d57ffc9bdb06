import {applyKeypadKey, createTextEntry, type TenderedEntry} from './tenderedEntry';

test.each<[string, TenderedEntry, number]>([
  ['replaces the exact amount', {source: 'exact', amount: 16_000}, 5],
  ['replaces a quick amount', {source: 'quick', amount: 20_000}, 5],
  ['replaces invalid text', createTextEntry('12,5'), 5],
  ['extends a typed amount', createTextEntry('1.200'), 12_005],
  ['is ignored after 13 digits', createTextEntry('8991234567891'), 8_991_234_567_891],
])('a digit %s', (_description, entry, expectedAmount) => {
  expect(applyKeypadKey(entry, '5').amount).toBe(expectedAmount);
});

test.each([
  [125, 12],
  [1, 0],
  [0, 0],
])('backspace changes %i to %i', (amount, expectedAmount) => {
  expect(applyKeypadKey({source: 'keypad', amount}, 'backspace').amount).toBe(expectedAmount);
});

test('blank text is zero, not an invalid amount', () => {
  expect(createTextEntry(' ').amount).toBe(0);
});
