import {z} from 'zod';
import {normalizeBarcode} from '../../utils/barcode';
import {LIMITS} from '../limits';
import {
  createIntegerRule,
  imageRule,
  nameRule,
  optionalNumberText,
  rupiahText,
  thresholdRule,
  withMessage,
} from './fields';

const priceRule = createIntegerRule(LIMITS.minPrice, LIMITS.maxPrice, 'priceRange');

const barcodeRule = z
  .string()
  .transform(normalizeBarcode)
  .pipe(z.string().max(LIMITS.maxBarcodeLength, withMessage('barcodeTooLong')).nullable());

export const productSchema = z.object({
  name: nameRule,
  price: priceRule,
  barcode: barcodeRule.nullable(),
  photo: imageRule,
  lowStockThreshold: thresholdRule.nullable(),
  active: z.boolean(),
});

export const productFormSchema = productSchema.extend({
  price: rupiahText.pipe(priceRule),
  barcode: barcodeRule,
  lowStockThreshold: optionalNumberText.pipe(thresholdRule.nullable()),
});

export type ProductInput = z.output<typeof productSchema>;
export type ProductFormValues = z.input<typeof productFormSchema>;
