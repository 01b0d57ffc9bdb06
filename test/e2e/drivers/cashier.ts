import type {Locator} from '@playwright/test';
import {ScreenDriver} from './screenDriver';

export class CashierDriver extends ScreenDriver {
  async openScreen(): Promise<void> {
    await this.openTab('cashier');
  }

  /** Taps the product's tile `qty` times. */
  async addProduct(productName: string, qty = 1): Promise<void> {
    for (let tapCount = 0; tapCount < qty; tapCount++) {
      await this.getTile(productName).click();
    }
  }

  async enterSearchText(text: string): Promise<void> {
    await this.fillSearchBox(this.t('cashier.search'), text);
  }

  async openScanner(): Promise<void> {
    await this.getLastButton(this.t('cashier.scan')).click();
  }

  /** Opens the phone's cart sheet. */
  async openCart(): Promise<void> {
    await this.getCartSummary().click();
  }

  async pressPlus(productName: string): Promise<void> {
    await this.getLastButton(this.t('cashier.increment', {productName})).click();
  }

  async editQuantity(productName: string, qty: number): Promise<void> {
    await this.getQuantityButton(productName, qty).click();
  }

  async clearCart(): Promise<void> {
    await this.getLastButton(this.t('cashier.clear')).click();
  }

  async startCashPayment(): Promise<void> {
    await this.getLastButton(this.t('common.cash')).click();
  }

  async startBalancePayment(): Promise<void> {
    await this.getLastButton(this.t('cashier.studentBalance')).click();
  }

  getGrid(): Locator {
    return this.page.getByRole('group', {name: this.t('cashier.products')});
  }

  getTile(productName: string): Locator {
    return this.getGrid().getByRole('button', {name: `${productName}, Rp`});
  }

  /** The phone's bar, whose text holds the item count and the total. */
  getCartSummary(): Locator {
    return this.getButton(this.t('cashier.openCart'));
  }

  getCartPanel(): Locator {
    return this.page.getByRole('region', {name: this.t('cashier.cart')});
  }

  getQuantityButton(productName: string, qty: number): Locator {
    return this.getLastButton(this.t('cashier.editQuantity', {productName, qty}));
  }

  /** The open sheet repeats the bar's buttons, and comes after them. */
  private getLastButton(name: string): Locator {
    return this.getButton(name, {exact: true}).last();
  }
}
