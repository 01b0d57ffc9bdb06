import {ScreenDriver} from './screenDriver';

/** The Top-up and adjustment screens. */
export class BalanceEntryDriver extends ScreenDriver {
  async selectQuickAmount(amount: number): Promise<void> {
    const name = this.t('common.quickAmount', {thousands: amount / 1_000});
    await this.selectOption(name, {exact: true});
  }

  async fillAmount(text: string): Promise<void> {
    await this.getTextbox(this.t('balance.amount')).fill(text);
  }

  async selectDirection(direction: 'add' | 'subtract'): Promise<void> {
    await this.selectOption(this.t(`balance.adjustment.${direction}`));
  }

  async fillReason(text: string): Promise<void> {
    await this.getTextbox(this.t('balance.adjustment.reason')).fill(text);
  }

  async confirmEntry(kind: 'topUp' | 'adjustment'): Promise<void> {
    await this.pressButton(this.t(`balance.${kind}.confirm`));
  }

  /** Returns to the picker or to the student. */
  async closeResult(): Promise<void> {
    await this.pressButton(this.t('common.done'));
  }
}
