import type {Locator} from '@playwright/test';
import type {BalanceEntry} from '../../../src/models/entities';
import {ScreenDriver} from './screenDriver';

export class StudentDetailDriver extends ScreenDriver {
  async openForm(): Promise<void> {
    await this.pressButton(this.t('students.detail.edit'));
  }

  async openTopUp(): Promise<void> {
    await this.pressButton(this.t('balance.topUp.title'), {exact: true});
  }

  /** Only a phone in portrait collapses the adjustment, card replacement and removal. */
  async expandActions(): Promise<void> {
    await this.pressButton(this.t('students.detail.more'));
  }

  async openAdjustment(): Promise<void> {
    await this.pressButton(this.t('balance.adjustment.title'));
  }

  async openSheet(action: 'replaceCard' | 'delete' | 'deactivate'): Promise<void> {
    await this.pressButton(this.t(`students.${action}.action`));
  }

  async confirmSheet(action: 'replaceCard' | 'delete' | 'deactivate'): Promise<void> {
    const name = this.t(`students.${action}.confirm`);
    await this.pressButton(name, {exact: true});
  }

  async skipPrinting(): Promise<void> {
    await this.pressButton(this.t('students.later'));
  }

  /** Its text is the amount, such as `Rp8,000`. */
  getBalance(): Locator {
    const label = this.page.getByText(this.t('common.balance'), {exact: true});
    return label.filter({visible: true}).locator('..').getByText('Rp');
  }

  /** Each row's text holds the signed amount and the balance after it. */
  getLedgerRows(type: BalanceEntry['type']): Locator {
    const title = this.page.getByText(this.t(`students.detail.entryTypes.${type}`), {exact: true});
    const titles = title
      .filter({visible: true})
      .locator('..')
      .filter({hasText: /\d\d[:.]\d\d/});
    return titles.locator('..');
  }
}
