import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {useCartSelector, useSaleCart} from '../../../context/CartContext';

export function UndoButton(): ReactElement {
  const {t} = useTranslation();
  const {undoChange} = useSaleCart();
  const canUndo = useCartSelector(state => state.undoStack.length > 0);
  return (
    <IconButton
      icon="arrow-undo-outline"
      label={t('cashier.undo')}
      color="primary"
      isDisabled={!canUndo}
      onPress={undoChange}
    />
  );
}
