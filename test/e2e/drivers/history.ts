import type {Locator} from '@playwright/test';
import type {PaymentMethod} from '../../../src/models/entities';
import type {PERIOD_PRESETS} from '../../../src/screens/history/period';
import {ScreenDriver} from './screenDriver';

export class HistoryDriver extends ScreenDriver {
  async openScreen(): Promise<void> {
    await this.openTab('history');
  }

  async openPeriodSheet(): Promise<void> {
    await this.pressButton(`${this.t('history.period')}:`);
  }

  async selectPreset(preset: (typeof PERIOD_PRESETS)[number]): Promise<void> {
    await this.openPeriodSheet();
    await this.selectOption(this.t(`history.presets.${preset}`));
  }

  /** The period sheet must be open. */
  async openDatePicker(bound: 'firstDay' | 'lastDay'): Promise<void> {
    await this.page.getByText(this.t(`history.${bound}`), {exact: true}).click();
  }

  async closePeriodSheet(): Promise<void> {
    await this.pressButton(this.t('common.done'));
  }

  async openMethodSheet(): Promise<void> {
    await this.pressButton(`${this.t('history.method')}:`);
  }

  async selectMethod(method: PaymentMethod): Promise<void> {
    await this.openMethodSheet();
    await this.selectOption(this.t(`common.${method}`));
  }

  async searchReceipt(text: string): Promise<void> {
    await this.fillSearchBox(this.t('history.search'), text);
  }

  async openSale(receiptNo: string): Promise<void> {
    await this.getSaleRow(receiptNo).click();
  }

  getSaleRow(receiptNo: string): Locator {
    return this.getButton(receiptNo);
  }

  getSaleRows(): Locator {
    return this.getButton(/\d{8}-\d{4}/);
  }

  /** Its text holds the count and the total of the filter. */
  getTotals(): Locator {
    return this.page.getByRole('status').filter({hasText: 'Rp'});
  }
}
