import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../context/ToastContext';
import type {Action} from '../../hooks/useAction';
import {useFormAction} from '../../hooks/useFormAction';
import type {Product} from '../../models/entities';
import {
  stockMovementFormSchema,
  type StockMovementFormValues,
  type StockMovementInput,
} from '../../models/schemas/stock';
import {calculateStockAfter, recordStockMovement} from '../../services/stockService';

export type StockMovementFormState = UseFormReturn<
  StockMovementFormValues,
  unknown,
  Omit<StockMovementInput, 'productId'>
>;

export function useStockMovementForm(
  product: Product,
  onRecorded: () => void,
): {form: StockMovementFormState; save: Action<[]>} {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const form: StockMovementFormState = useForm({
    resolver: zodResolver(stockMovementFormSchema),
    defaultValues: {direction: 'in', qty: '', note: ''},
  });
  const save = useFormAction(form, async (context, movement) => {
    await recordStockMovement(context, {...movement, productId: product.id});
    const stock = calculateStockAfter(product.stock, movement);
    showToast(t('stock.recorded', {name: product.name, stock}));
    onRecorded();
  });
  return {form, save};
}
