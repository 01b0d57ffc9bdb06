import type {Locator} from '@playwright/test';
import {ScreenDriver} from './screenDriver';

export class TransactionDetailDriver extends ScreenDriver {
  async reprintReceipt(): Promise<void> {
    await this.pressButton(this.t('history.detail.reprint'));
  }

  /** Its text holds the quantity and the unit price, such as `2 × Rp4,000`. */
  getItem(productName: string): Locator {
    return this.page.getByText(productName, {exact: true}).locator('..').filter({hasText: '×'});
  }
}
