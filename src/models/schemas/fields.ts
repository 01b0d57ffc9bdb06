/**
 * Building blocks of the entity schemas. A service validates typed values with an entity's schema;
 * the entity's form schema converts text fields and then applies the same rules.
 */
import {z} from 'zod';
import {collapseWhitespace} from '../../utils/collapseWhitespace';
import {parseRupiah, parseWholeNumber} from '../../utils/money';
import {InvalidInputError} from '../errors';
import type {ImageInput} from '../images';
import {LIMITS} from '../limits';

/** The message of every zod issue: a key of the `validation` translations. */
export type ValidationKey =
  | 'nameRequired'
  | 'nameTooLong'
  | 'schoolNameLength'
  | 'classNameTooLong'
  | 'noteTooLong'
  | 'reasonRequired'
  | 'barcodeTooLong'
  | 'studentNoRequired'
  | 'studentNoTooLong'
  | 'passwordRequired'
  | 'passwordTooShort'
  | 'passwordMismatch'
  | 'amountRequired'
  | 'amountFormat'
  | 'numberRequired'
  | 'numberFormat'
  | 'priceRange'
  | 'quantityRange'
  | 'thresholdRange'
  | 'topUpRange'
  | 'adjustmentRange'
  | 'cartEmpty'
  | 'invalid';

export function withMessage(key: ValidationKey): {error: ValidationKey} {
  return {error: key};
}

export function createTextRule(maxLength: number, key: ValidationKey): z.ZodString {
  return z.string().overwrite(collapseWhitespace).max(maxLength, withMessage(key));
}

export function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

export function createIntegerRule(min: number, max: number, key: ValidationKey): z.ZodNumber {
  return z.number(withMessage(key)).int().min(min).max(max);
}

function createNumberParser(parse: (text: string) => number | null, key: ValidationKey) {
  return (text: string, context: z.RefinementCtx): number => {
    const value = parse(text);
    if (value === null) {
      context.addIssue({code: 'custom', message: key});
      return z.NEVER;
    }
    return value;
  };
}

const convertTextToNumber = createNumberParser(parseWholeNumber, 'numberFormat');

export const rupiahText = z
  .string()
  .trim()
  .min(1, withMessage('amountRequired'))
  .transform(createNumberParser(parseRupiah, 'amountFormat'));

export const numberText = z
  .string()
  .trim()
  .min(1, withMessage('numberRequired'))
  .transform(convertTextToNumber);

export const optionalNumberText = z
  .string()
  .trim()
  .transform((text, context) => (text === '' ? null : convertTextToNumber(text, context)));

export const nameRule = createTextRule(LIMITS.maxNameLength, 'nameTooLong').min(
  1,
  withMessage('nameRequired'),
);

export const noteRule = createTextRule(LIMITS.maxNoteLength, 'noteTooLong');
export const optionalNoteRule = noteRule.transform(convertEmptyToNull);

export const quantityRule = createIntegerRule(
  LIMITS.minQuantity,
  LIMITS.maxQuantity,
  'quantityRange',
);

export const thresholdRule = createIntegerRule(0, LIMITS.maxQuantity, 'thresholdRange');

export const imageRule: z.ZodType<ImageInput, ImageInput> = z
  .discriminatedUnion('kind', [
    z.object({kind: z.literal('stored'), path: z.string()}),
    z.object({kind: z.literal('picked'), temporaryPath: z.string()}),
  ])
  .nullable();

/** Returns the normalized `input`, or throws `InvalidInputError` for its first issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new InvalidInputError({
    field: issue?.path.join('.') ?? '',
    message: issue?.message ?? 'invalid',
  });
}
