import fc from 'fast-check';
import {IS_LONG_RUN, SEED} from '../../helpers/runSize';

export const PURE_PARAMETERS = {seed: SEED, numRuns: IS_LONG_RUN ? 200_000 : 2_000};
export const DATABASE_PARAMETERS = {seed: SEED, numRuns: IS_LONG_RUN ? 10_000 : 200};

const DIGIT_GROUPS = ['0', '00', '000', '1', '25', '500', '899123', '9007199254740993'];
const INVISIBLE_TEXT = [' ', '\t', '\r\n', '\0', '\u00a0', '\u200b', '\u200e', '\u001d'];

/** Any UTF-16 text, or text built from `tokens`, which reaches further into a parser. */
export function createRandomText(tokens: string[]): fc.Arbitrary<string> {
  return fc.oneof(
    fc.string16bits(),
    fc.string({unit: 'grapheme'}),
    fc.string({unit: fc.constantFrom(...DIGIT_GROUPS, ...tokens), maxLength: 6}),
    fc.string({unit: fc.constantFrom(...DIGIT_GROUPS, ...INVISIBLE_TEXT, ...tokens), size: '+1'}),
  );
}
