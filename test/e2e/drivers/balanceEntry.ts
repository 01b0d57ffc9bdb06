import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

/** The Top-up and adjustment screens. */
export class BalanceEntryDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async selectQuickAmount(amount: number): Promise<void> {
    const name = this.t('common.quickAmount', {thousands: amount / 1_000});
    await this.page.getByRole('radio', {name, exact: true}).click();
  }

  async fillAmount(text: string): Promise<void> {
    await this.page.getByRole('textbox', {name: this.t('balance.amount')}).fill(text);
  }

  async selectDirection(direction: 'add' | 'subtract'): Promise<void> {
    await this.page.getByRole('radio', {name: this.t(`balance.adjustment.${direction}`)}).click();
  }

  async fillReason(text: string): Promise<void> {
    await this.page.getByRole('textbox', {name: this.t('balance.adjustment.reason')}).fill(text);
  }

  async confirmEntry(kind: 'topUp' | 'adjustment'): Promise<void> {
    await this.page.getByRole('button', {name: this.t(`balance.${kind}.confirm`)}).click();
  }

  /** Returns to the picker or to the student. */
  async closeResult(): Promise<void> {
    await this.page.getByRole('button', {name: this.t('common.done')}).click();
  }
}
