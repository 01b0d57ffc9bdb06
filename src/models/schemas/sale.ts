import {z} from 'zod';
import {quantityRule, withMessage} from './fields';

export const saleSchema = z.object({
  lines: z
    .array(z.object({productId: z.int(), qty: quantityRule}))
    .min(1, withMessage('cartEmpty'))
    // Stock is checked per line, so a product must not be split across lines.
    .refine(
      lines => new Set(lines.map(line => line.productId)).size === lines.length,
      withMessage('invalid'),
    )
    .readonly(),
  /** The total that the cashier saw. */
  expectedTotal: z.int(),
  payment: z.discriminatedUnion('method', [
    z.object({method: z.literal('cash'), tendered: z.int()}),
    z.object({method: z.literal('balance'), studentId: z.int()}),
  ]),
});

export type SaleInput = z.output<typeof saleSchema>;
export type PaymentInput = SaleInput['payment'];
