import type {Locator} from '@playwright/test';
import {ScreenDriver} from './screenDriver';

export class ReceiptDriver extends ScreenDriver {
  /** Returns to the Cashier. */
  async startNewSale(): Promise<void> {
    await this.pressButton(this.t('receipt.newSale'));
  }

  /** Pass it to `app.captureDownload`. */
  async shareReceipt(): Promise<void> {
    await this.pressButton(this.t('documents.printOrShare'));
  }

  /** Shown after a payment, and not on a reprint. */
  getPaymentNotice(): Locator {
    return this.page.getByText(this.t('receipt.paymentReceived'));
  }

  getPreview(): Locator {
    return this.page.getByLabel(this.t('receipt.preview'));
  }
}
