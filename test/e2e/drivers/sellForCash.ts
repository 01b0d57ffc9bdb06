import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {CashierDriver} from './cashier';
import {CashPaymentDriver} from './cashPayment';
import {ReceiptDriver} from './receipt';

/** Sells one unit for the exact amount, and ends on the Cashier. */
export async function sellForCash(page: Page, t: TFunction, productName: string): Promise<void> {
  const cashier = new CashierDriver(page, t);
  await cashier.openScreen();
  await cashier.addProduct(productName);
  await cashier.startCashPayment();
  await new CashPaymentDriver(page, t).confirmPayment();
  await new ReceiptDriver(page, t).startNewSale();
}
