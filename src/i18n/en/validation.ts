import type {ValidationKey} from '../../models/schemas/fields';

/** Placeholders are the keys of `LIMITS`. */
export const validation: Record<ValidationKey, string> = {
  nameRequired: 'Enter a name',
  nameTooLong: 'A name can have at most {{maxNameLength}} characters',
  schoolNameLength: 'The school name needs {{minSchoolNameLength}} to {{maxNameLength}} characters',
  classNameTooLong: 'A class can have at most {{maxClassNameLength}} characters',
  noteTooLong: 'A note can have at most {{maxNoteLength}} characters',
  reasonRequired: 'Enter the reason for this adjustment',
  barcodeTooLong: 'A barcode can have at most {{maxBarcodeLength}} characters',
  studentNoRequired: 'Enter the student number',
  studentNoTooLong: 'A student number can have at most {{maxStudentNoLength}} characters',
  passwordRequired: 'Enter the password',
  passwordTooShort: 'The password needs at least {{minPasswordLength}} characters',
  passwordMismatch: 'The two passwords are not the same',
  amountRequired: 'Enter an amount',
  amountFormat: 'Enter whole rupiah without decimals, such as 12,500',
  numberRequired: 'Enter a number',
  numberFormat: 'Enter a whole number without decimals, such as 12',
  priceRange: 'The price must be from {{minPrice, rupiah}} to {{maxPrice, rupiah}}',
  quantityRange: 'The quantity must be from {{minQuantity, number}} to {{maxQuantity, number}}',
  thresholdRange: 'The threshold must be from 0 to {{maxQuantity, number}}',
  topUpRange: 'A top-up must be from {{minTopUp, rupiah}} to {{maxTopUp, rupiah}}',
  adjustmentRange:
    'An adjustment must be from {{minAdjustment, rupiah}} to {{maxAdjustment, rupiah}}',
  cartEmpty: 'The cart is empty. Add a product first.',
  invalid: 'This value is not valid',
};
