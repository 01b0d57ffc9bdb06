import {createI18n} from './createI18n';
import {validation} from './en/validation';
import {getValidationMessage} from './getValidationMessage';

it.each([
  ['en', 'A top-up must be from Rp1,000 to Rp10,000,000'],
  ['id', 'Isi saldo harus antara Rp1.000 dan Rp10.000.000'],
])('names the limits in the number format of %s', (language, expected) => {
  expect(getValidationMessage(createI18n(language).t, 'topUpRange')).toBe(expected);
});

it.each(['en', 'id'])('fills every placeholder in %s', language => {
  const {t} = createI18n(language);

  const messages = Object.keys(validation).map(key => getValidationMessage(t, key));

  expect(messages.filter(message => /{{|undefined|NaN/.test(message))).toEqual([]);
});

it("replaces one of zod's own messages with a general one", () => {
  expect(getValidationMessage(createI18n('en').t, 'Invalid input: expected int')).toBe(
    'This value is not valid',
  );
});
