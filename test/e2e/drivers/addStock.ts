import {ScreenDriver} from './screenDriver';

type Direction = 'in' | 'out';

export class AddStockDriver extends ScreenDriver {
  async fillMovement(direction: Direction, qty: number): Promise<void> {
    await this.selectOption(this.t(`stock.directions.${direction}`));
    await this.getTextbox(this.t('stock.quantity')).fill(String(qty));
  }

  /** Returns to the previous screen. */
  async recordMovement(direction: Direction, qty: number): Promise<void> {
    await this.fillMovement(direction, qty);
    const name = this.t(`stock.confirm.${direction}`);
    await this.pressButton(name, {exact: true});
  }
}
