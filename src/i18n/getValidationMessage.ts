import type {TFunction} from 'i18next';
import {LIMITS} from '../models/limits';
import type {ValidationKey} from '../models/schemas/fields';
import {validation} from './en/validation';

function isValidationKey(message: string): message is ValidationKey {
  return Object.keys(validation).includes(message);
}

/** Translates a zod issue's `message`. One of zod's own messages becomes a general one. */
export function getValidationMessage(t: TFunction, message: string): string {
  return t(`validation.${isValidationKey(message) ? message : 'invalid'}`, LIMITS);
}
