import type {Locator} from '@playwright/test';
import {ScreenDriver} from './screenDriver';

export class CashPaymentDriver extends ScreenDriver {
  /** `amount` is in rupiah, such as 20,000 for the 20k button. */
  async chooseQuickAmount(amount: number): Promise<void> {
    const name = this.t('common.quickAmount', {thousands: amount / 1_000});
    await this.selectOption(name, {exact: true});
  }

  async typeAmount(text: string): Promise<void> {
    await this.getTextbox(this.t('payment.received')).fill(text);
  }

  /** The Receipt screen opens afterwards. */
  async confirmPayment(): Promise<void> {
    await this.pressButton(this.t('payment.confirm'));
  }

  /** Its text holds the label and the amount. */
  getChange(): Locator {
    return this.page.getByText(this.t('payment.change'), {exact: true}).locator('..');
  }
}
