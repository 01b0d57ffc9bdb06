import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import type {Action} from '../../../hooks/useAction';
import {useDataQuery} from '../../../hooks/useDataQuery';
import type {Product} from '../../../models/entities';
import {hasProductHistory} from '../../../services/productService';

interface ProductRemovalProps {
  product: Product;
  removal: Action<[Product]>;
}

/** Offers to delete a product without history, or to deactivate one with history. */
export function ProductRemoval({product, removal}: ProductRemovalProps): ReactElement | null {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {data: hasHistory} = useDataQuery(['hasProductHistory', product.id], ({db}) =>
    hasProductHistory(db, product.id),
  );
  if (hasHistory === undefined || (hasHistory && !product.active)) {
    return null;
  }
  const kind = hasHistory ? 'deactivate' : 'delete';

  function cancelRemoval(): void {
    removal.clearError();
    setIsConfirming(false);
  }

  return (
    <>
      <AppButton
        label={t(`products.${kind}.action`)}
        icon={hasHistory ? 'eye-off-outline' : 'trash-outline'}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`products.${kind}.title`, {name: product.name})}
          message={t(`products.${kind}.message`)}
          confirmLabel={t(`products.${kind}.confirm`)}
          confirmVariant="destructive"
          isPending={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.run(product)}
          onCancel={cancelRemoval}
        />
      )}
    </>
  );
}
