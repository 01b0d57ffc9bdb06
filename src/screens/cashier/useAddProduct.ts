import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaleCart} from '../../context/CartContext';
import {usePlatform} from '../../context/PlatformContext';
import type {Product} from '../../models/entities';
import {getCartErrorMessage} from './getCartErrorMessage';

/** Returns a function that adds one unit. It returns null, or the message of a refusal. */
export function useAddProduct(): (product: Product) => string | null {
  const {t} = useTranslation();
  const {haptics} = usePlatform();
  const {addProduct} = useSaleCart();
  return useCallback(
    product => {
      try {
        addProduct(product);
        return null;
      } catch (error) {
        haptics.triggerFeedback('warning');
        return getCartErrorMessage(t, error);
      }
    },
    [addProduct, haptics, t],
  );
}
