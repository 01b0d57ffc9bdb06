import fc from 'fast-check';
import {en} from '../../../src/i18n/en';
import {LIMITS} from '../../../src/models/limits';
import {topUpFormSchema} from '../../../src/models/schemas/balance';
import {createFormatter} from '../../../src/utils/format';
import {parseRupiah, parseWholeNumber} from '../../../src/utils/money';
import {createRandomText, PURE_PARAMETERS} from './randomText';

const moneyText = createRandomText(['.', ',', '-', ',-', 'Rp', 'IDR', 'rb', 'k', 'e', '٣']);

it.each([parseRupiah, parseWholeNumber])('%p returns a safe whole number or null', parse => {
  fc.assert(
    fc.property(moneyText, text => {
      const value = parse(text);
      return value === null || (Number.isSafeInteger(value) && value >= 0);
    }),
    PURE_PARAMETERS,
  );
});

it('never reads a fraction as a whole amount', () => {
  const fraction = fc.integer({min: 1, max: 99});

  fc.assert(
    fc.property(fc.nat(), fc.constantFrom('id', 'en'), fraction, (amount, language, cents) => {
      const wholeText = createFormatter(language).formatRupiah(amount);
      return ['.', ','].every(separator => parseRupiah(wholeText + separator + cents) === null);
    }),
    PURE_PARAMETERS,
  );
});

it('gives the top-up form an amount in range, or a translated message', () => {
  fc.assert(
    fc.property(moneyText, amount => {
      const {data, error} = topUpFormSchema.safeParse({amount, note: ''});
      return error
        ? error.issues.every(issue => issue.message in en.validation)
        : data.amount >= LIMITS.minTopUp && data.amount <= LIMITS.maxTopUp;
    }),
    PURE_PARAMETERS,
  );
});
