import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {PaymentMethod} from '../../../src/models/entities';
import type {PERIOD_PRESETS} from '../../../src/screens/history/period';

export class HistoryDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async open(): Promise<void> {
    await this.page.getByRole('tab', {name: this.t('common.tabs.history')}).click();
  }

  async openPeriodSheet(): Promise<void> {
    await this.page.getByRole('button', {name: `${this.t('history.period')}:`}).click();
  }

  async selectPreset(preset: (typeof PERIOD_PRESETS)[number]): Promise<void> {
    await this.openPeriodSheet();
    await this.page.getByRole('radio', {name: this.t(`history.presets.${preset}`)}).click();
  }

  /** The period sheet must be open. */
  async openDatePicker(bound: 'firstDay' | 'lastDay'): Promise<void> {
    await this.page.getByText(this.t(`history.${bound}`), {exact: true}).click();
  }

  async closePeriodSheet(): Promise<void> {
    await this.page.getByRole('button', {name: this.t('common.done')}).click();
  }

  async openMethodSheet(): Promise<void> {
    await this.page.getByRole('button', {name: `${this.t('history.method')}:`}).click();
  }

  async selectMethod(method: PaymentMethod): Promise<void> {
    await this.openMethodSheet();
    await this.page.getByRole('radio', {name: this.t(`common.${method}`)}).click();
  }

  async searchReceipt(text: string): Promise<void> {
    await this.page.getByRole('searchbox', {name: this.t('history.search')}).fill(text);
  }

  async openSale(receiptNo: string): Promise<void> {
    await this.getSaleRow(receiptNo).click();
  }

  getSaleRow(receiptNo: string): Locator {
    return this.page.getByRole('button', {name: receiptNo});
  }

  getSaleRows(): Locator {
    return this.page.getByRole('button', {name: /\d{8}-\d{4}/});
  }

  /** Its text holds the count and the total of the filter. */
  getTotals(): Locator {
    return this.page.getByRole('status').filter({hasText: 'Rp'});
  }
}
