import {z} from 'zod';
import {numberText, optionalNoteRule, quantityRule} from './fields';

const directionRule = z.enum(['in', 'out']);

export const stockMovementSchema = z.object({
  productId: z.int(),
  direction: directionRule,
  qty: quantityRule,
  note: optionalNoteRule.nullable(),
});

/** The screen adds `productId` to the output. */
export const stockMovementFormSchema = z.object({
  direction: directionRule,
  qty: numberText.pipe(quantityRule),
  note: optionalNoteRule,
});

export type StockMovementInput = z.output<typeof stockMovementSchema>;
export type StockMovementFormValues = z.input<typeof stockMovementFormSchema>;
