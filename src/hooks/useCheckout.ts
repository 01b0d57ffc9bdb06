import {CommonActions, usePreventRemove} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useSaleCart} from '../context/CartContext';
import {useServiceContext} from '../context/DataContext';
import {usePlatform} from '../context/PlatformContext';
import type {SaleDetail} from '../models/entities';
import {InsufficientStockError, ProductUnavailableError, TotalChangedError} from '../models/errors';
import type {PaymentInput} from '../models/schemas/sale';
import {useRootNavigation} from '../navigation/useRootNavigation';
import {deductSoldStock, type Catalog} from '../services/catalog';
import {completeSale} from '../services/saleService';
import {useAction} from './useAction';
import {CATALOG_QUERY_KEY} from './useCatalog';
import {usePricedCart} from './usePricedCart';

export interface Checkout {
  /** `total` and `unitCount` stay as they were when the payment screen opened. */
  total: number;
  unitCount: number;
  confirmPayment: (payment: PaymentInput) => void;
  isPending: boolean;
  /** A failure for the payment screen to show, or null. */
  error: unknown;
  clearError: () => void;
}

function isCartRefusal(error: unknown): boolean {
  return (
    error instanceof TotalChangedError ||
    error instanceof InsufficientStockError ||
    error instanceof ProductUnavailableError
  );
}

/** Records the cart as a sale and opens its receipt, or returns to a cart that needs attention. */
export function useCheckout(): Checkout {
  const context = useServiceContext();
  const {haptics} = usePlatform();
  const queryClient = useQueryClient();
  const navigation = useRootNavigation();
  const cart = useSaleCart();
  const [{total, unitCount}] = useState(usePricedCart());
  const [sale, setSale] = useState<SaleDetail | null>(null);

  const {run, isPending, error, clearError} = useAction(async (payment: PaymentInput) => {
    try {
      const {lines} = cart.getState();
      const recordedSale = await completeSale(context, {lines, expectedTotal: total, payment});
      cart.resetCart();
      queryClient.setQueryData<Catalog>(
        CATALOG_QUERY_KEY,
        catalog => catalog && deductSoldStock(catalog, recordedSale.items),
      );
      haptics.triggerFeedback('success');
      setSale(recordedSale);
    } catch (caughtError) {
      haptics.triggerFeedback('warning');
      await queryClient.invalidateQueries({queryKey: CATALOG_QUERY_KEY});
      throw caughtError;
    }
  });

  // Back is ignored during the write, so that the cashier always sees its outcome.
  usePreventRemove(isPending, () => undefined);

  useEffect(() => {
    if (isPending) {
      return;
    }
    if (sale) {
      // The tabs keep their state, and the scanner and payment screens leave the stack.
      const receiptRoute = {name: 'Receipt', params: {sale, isReprint: false}};
      navigation.dispatch(state =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), receiptRoute],
        }),
      );
    } else if (isCartRefusal(error)) {
      cart.openCart(error instanceof TotalChangedError ? error : undefined);
      navigation.popToTop();
    }
  }, [isPending, sale, error, cart, navigation]);

  return {
    total,
    unitCount,
    confirmPayment: run,
    isPending: isPending || sale !== null,
    error: isCartRefusal(error) ? null : error,
    clearError,
  };
}
