import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {FormField} from '../../../components/FormField';
import type {Product} from '../../../models/entities';
import {useStockMovementForm} from '../useStockMovementForm';

interface FirstStockSheetProps {
  product: Product;
  /** Called after the stock is recorded or skipped. */
  onClose: () => void;
}

/** Add Stock for a product that was just created, without leaving the product form. */
export function FirstStockSheet({product, onClose}: FirstStockSheetProps): ReactElement {
  const {t} = useTranslation();
  const {form, save} = useStockMovementForm(product, onClose);
  return (
    <ConfirmSheet
      title={t('products.form.saved', {name: product.name})}
      message={t('stock.firstStockMessage')}
      confirmLabel={t('stock.confirm.in')}
      cancelLabel={t('stock.later')}
      isPending={save.isPending}
      error={save.error}
      onConfirm={save.run}
      onCancel={onClose}>
      <FormField
        control={form.control}
        name="qty"
        label={t('stock.quantity')}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => save.run()}
      />
    </ConfirmSheet>
  );
}
