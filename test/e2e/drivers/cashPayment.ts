import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';

export class CashPaymentDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  /** `amount` is in rupiah, such as 20,000 for the 20k button. */
  async chooseQuickAmount(amount: number): Promise<void> {
    const name = this.t('common.quickAmount', {thousands: amount / 1_000});
    await this.page.getByRole('radio', {name, exact: true}).click();
  }

  async typeAmount(text: string): Promise<void> {
    await this.page.getByRole('textbox', {name: this.t('payment.received')}).fill(text);
  }

  /** The Receipt screen opens afterwards. */
  async confirm(): Promise<void> {
    await this.page.getByRole('button', {name: this.t('payment.confirm')}).click();
  }

  /** Its text holds the label and the amount. */
  getChange(): Locator {
    return this.page.getByText(this.t('payment.change'), {exact: true}).locator('..');
  }
}
