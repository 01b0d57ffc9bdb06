import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {FormField} from '../../../components/FormField';
import {Sheet} from '../../../components/Sheet';
import {useCartSelector, useSaleCart} from '../../../context/CartContext';
import {usePlatform} from '../../../context/PlatformContext';
import type {Product} from '../../../models/entities';
import {stockMovementFormSchema} from '../../../models/schemas/stock';
import {getCartQuantity} from '../../../services/cart';
import {getCartErrorMessage} from '../getCartErrorMessage';

const quantityFormSchema = stockMovementFormSchema.pick({qty: true});

interface QuantitySheetProps {
  product: Product;
  onClose: () => void;
}

/** Takes a quantity that would need too many taps. */
export function QuantitySheet({product, onClose}: QuantitySheetProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = usePlatform();
  const {setQuantity} = useSaleCart();
  const currentQty = useCartSelector(state => getCartQuantity(state.lines, product.id));
  const [refusal, setRefusal] = useState<string>();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(quantityFormSchema),
    defaultValues: {qty: currentQty > 0 ? String(currentQty) : ''},
  });

  const submit = handleSubmit(({qty}) => {
    try {
      setQuantity(product, qty);
      onClose();
    } catch (error) {
      haptics.triggerFeedback('warning');
      setRefusal(getCartErrorMessage(t, error));
    }
  });

  return (
    <Sheet
      title={product.name}
      onClose={onClose}
      footer={<AppButton label={t('common.done')} onPress={submit} />}>
      <FormField
        control={control}
        name="qty"
        label={t('cashier.quantity')}
        hint={t('common.inStock', {stock: product.stock})}
        error={refusal}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onChange={() => setRefusal(undefined)}
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
