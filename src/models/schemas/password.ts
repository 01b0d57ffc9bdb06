import {z} from 'zod';
import {LIMITS} from '../limits';
import {withMessage} from './fields';

/** Passwords are never trimmed: a space is a character of the password. */
export const passwordRule = z
  .string()
  .min(LIMITS.minPasswordLength, withMessage('passwordTooShort'));

/** Step 2 of the setup wizard. */
export const newPasswordFormSchema = z
  .object({password: passwordRule, confirmation: z.string()})
  .refine(values => values.password === values.confirmation, {
    ...withMessage('passwordMismatch'),
    path: ['confirmation'],
  });

/** `password` is the new password. */
export const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1, withMessage('passwordRequired')),
  password: passwordRule,
});

export const passwordChangeFormSchema = newPasswordFormSchema.safeExtend(
  passwordChangeSchema.shape,
);

export type NewPasswordFormValues = z.input<typeof newPasswordFormSchema>;
export type PasswordChangeInput = z.output<typeof passwordChangeSchema>;
