import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';

export class TransactionDetailDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async reprintReceipt(): Promise<void> {
    await this.page.getByRole('button', {name: this.t('history.detail.reprint')}).click();
  }

  /** Its text holds the quantity and the unit price, such as `2 × Rp4,000`. */
  getItem(productName: string): Locator {
    return this.page.getByText(productName, {exact: true}).locator('..').filter({hasText: '×'});
  }
}
