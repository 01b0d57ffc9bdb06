import {z} from 'zod';
import {LIMITS} from '../limits';
import {createIntegerRule, noteRule, optionalNoteRule, rupiahText, withMessage} from './fields';

const topUpAmountRule = createIntegerRule(LIMITS.minTopUp, LIMITS.maxTopUp, 'topUpRange');

export const topUpSchema = z.object({
  studentId: z.int(),
  amount: topUpAmountRule,
  note: optionalNoteRule.nullable(),
});

/** The screen adds `studentId` to the output. */
export const topUpFormSchema = z.object({
  amount: rupiahText.pipe(topUpAmountRule),
  note: optionalNoteRule,
});

const magnitudeRule = createIntegerRule(
  LIMITS.minAdjustment,
  LIMITS.maxAdjustment,
  'adjustmentRange',
);
const reasonRule = noteRule.min(1, withMessage('reasonRequired'));

/** `amount` is signed. */
export const adjustmentSchema = z.object({
  studentId: z.int(),
  amount: z
    .number()
    .refine(
      amount => magnitudeRule.safeParse(Math.abs(amount)).success,
      withMessage('adjustmentRange'),
    ),
  note: reasonRule,
});

/** Outputs a signed `amount`. The screen adds `studentId` to the output. */
export const adjustmentFormSchema = z
  .object({
    direction: z.enum(['add', 'subtract']),
    amount: rupiahText.pipe(magnitudeRule),
    note: reasonRule,
  })
  .transform(({direction, amount, note}) => ({
    amount: direction === 'add' ? amount : -amount,
    note,
  }));

export type TopUpInput = z.output<typeof topUpSchema>;
export type AdjustmentInput = z.output<typeof adjustmentSchema>;
export type AdjustmentFormValues = z.input<typeof adjustmentFormSchema>;
