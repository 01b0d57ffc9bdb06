import type {Locator} from '@playwright/test';
import type {ADMIN_AREAS} from '../../../src/navigation/adminAreas';
import {AdminUnlockDriver} from './adminUnlock';
import {ScreenDriver} from './screenDriver';

type AreaKey = (typeof ADMIN_AREAS)[number]['key'];

export class DashboardDriver extends ScreenDriver {
  async openScreen(): Promise<void> {
    await this.openTab('dashboard');
  }

  /** A locked session shows the password prompt first. */
  async openArea(key: AreaKey): Promise<void> {
    const name = this.t(`admin.areas.${key}.title`);
    await this.pressButton(name, {exact: true});
  }

  /** The session must be locked. */
  async unlockArea(key: AreaKey): Promise<void> {
    await this.openArea(key);
    await new AdminUnlockDriver(this.page, this.t).submitPassword();
  }

  async lockSession(): Promise<void> {
    await this.pressButton(this.t('admin.lockNow'), {exact: true});
  }

  /** Its text is the amount, such as `Rp0`. */
  getTodaySales(): Locator {
    return this.page.getByLabel(`${this.t('dashboard.todaySales')}:`);
  }

  /** Its text is the count. */
  getTileCount(tile: 'transactions' | 'students' | 'products'): Locator {
    const name = `${this.t(`dashboard.tiles.${tile}`)}:`;
    return this.getButton(name).getByText(/^\d/);
  }

  /** A click opens Add Stock. */
  getLowStockRow(productName: string): Locator {
    return this.getButton(productName);
  }

  getShowAllButton(productCount: number): Locator {
    const name = this.t('dashboard.lowStock.showAll', {productCount});
    return this.getButton(name);
  }

  getEmptyLowStock(): Locator {
    return this.page.getByText(this.t('dashboard.lowStock.emptyTitle'));
  }
}
