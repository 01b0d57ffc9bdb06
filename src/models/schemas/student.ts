import {z} from 'zod';
import {LIMITS} from '../limits';
import {convertEmptyToNull, createTextRule, nameRule, withMessage} from './fields';

export const studentNoRule = createTextRule(LIMITS.maxStudentNoLength, 'studentNoTooLong').min(
  1,
  withMessage('studentNoRequired'),
);

const classNameRule = createTextRule(LIMITS.maxClassNameLength, 'classNameTooLong').transform(
  convertEmptyToNull,
);

export const studentSchema = z.object({
  studentNo: studentNoRule,
  name: nameRule,
  className: classNameRule.nullable(),
  active: z.boolean(),
});

export const studentFormSchema = studentSchema.extend({className: classNameRule});

export type StudentInput = z.output<typeof studentSchema>;
