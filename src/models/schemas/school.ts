import {z} from 'zod';
import {LIMITS} from '../limits';
import {createTextRule, imageRule, numberText, thresholdRule, withMessage} from './fields';
import {passwordRule} from './password';

/** Step 1 of the setup wizard, and the school form in Settings. It has text fields only. */
export const schoolProfileSchema = z.object({
  name: createTextRule(LIMITS.maxNameLength, 'schoolNameLength').min(
    LIMITS.minSchoolNameLength,
    withMessage('schoolNameLength'),
  ),
  logo: imageRule,
});

export const lowStockSchema = z.object({lowStockDefault: thresholdRule});

/** Step 3 of the setup wizard, and the threshold form in Settings. */
export const lowStockFormSchema = z.object({lowStockDefault: numberText.pipe(thresholdRule)});

export const schoolSetupSchema = z.object({
  ...schoolProfileSchema.shape,
  password: passwordRule,
  ...lowStockSchema.shape,
});

export type SchoolProfileInput = z.output<typeof schoolProfileSchema>;
export type LowStockInput = z.output<typeof lowStockSchema>;
export type LowStockFormValues = z.input<typeof lowStockFormSchema>;
export type SchoolSetupInput = z.output<typeof schoolSetupSchema>;
