import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {ADMIN_AREAS} from '../../../src/navigation/adminAreas';

type AreaKey = (typeof ADMIN_AREAS)[number]['key'];

export class DashboardDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async open(): Promise<void> {
    await this.page.getByRole('tab', {name: this.t('common.tabs.dashboard')}).click();
  }

  /** A locked session shows the password prompt first. */
  async openArea(key: AreaKey): Promise<void> {
    const name = this.t(`admin.areas.${key}.title`);
    await this.page.getByRole('button', {name, exact: true}).click();
  }

  async lockSession(): Promise<void> {
    await this.page.getByRole('button', {name: this.t('admin.lockNow'), exact: true}).click();
  }

  /** Its text is the amount, such as `Rp0`. */
  getTodaySales(): Locator {
    return this.page.getByLabel(`${this.t('dashboard.todaySales')}:`);
  }

  /** Its text is the count. */
  getTileCount(tile: 'transactions' | 'students' | 'products'): Locator {
    const name = `${this.t(`dashboard.tiles.${tile}`)}:`;
    return this.page.getByRole('button', {name}).getByText(/^\d/);
  }

  /** A click opens Add Stock. */
  getLowStockRow(productName: string): Locator {
    return this.page.getByRole('button', {name: productName});
  }

  getShowAllButton(productCount: number): Locator {
    const name = this.t('dashboard.lowStock.showAll', {productCount});
    return this.page.getByRole('button', {name});
  }

  getEmptyLowStock(): Locator {
    return this.page.getByText(this.t('dashboard.lowStock.emptyTitle'));
  }
}
