import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

type Direction = 'in' | 'out';

export class AddStockDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async fillMovement(direction: Direction, qty: number): Promise<void> {
    await this.page.getByRole('radio', {name: this.t(`stock.directions.${direction}`)}).click();
    await this.page.getByRole('textbox', {name: this.t('stock.quantity')}).fill(String(qty));
  }

  /** Returns to the previous screen. */
  async recordMovement(direction: Direction, qty: number): Promise<void> {
    await this.fillMovement(direction, qty);
    const name = this.t(`stock.confirm.${direction}`);
    await this.page.getByRole('button', {name, exact: true}).click();
  }
}
