import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useFormatter} from '../../hooks/useFormatter';
import type {Product} from '../../models/entities';
import {createImageInput} from '../../models/images';
import {
  productFormSchema,
  type ProductFormValues,
  type ProductInput,
} from '../../models/schemas/product';

export type ProductFormState = UseFormReturn<ProductFormValues, unknown, ProductInput>;

/** Starts from `product`, or from an empty product when it is null. */
export function useProductForm(product: Product | null): ProductFormState {
  const {formatNumber} = useFormatter();
  return useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: {
      name: product?.name ?? '',
      price: product ? formatNumber(product.price) : '',
      barcode: product?.barcode ?? '',
      photo: createImageInput(product?.photoPath ?? null),
      lowStockThreshold: String(product?.lowStockThreshold ?? ''),
      active: product?.active ?? true,
    },
  });
}
