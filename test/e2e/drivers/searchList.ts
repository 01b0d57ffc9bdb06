import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';

const SCAN_LABEL_KEYS = {products: 'products.scanBarcode', students: 'students.scanCard'} as const;

/** Products and the Add Stock picker, or Students and the Top-up picker. */
export class SearchListDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    private readonly area: 'products' | 'students',
  ) {}

  async search(text: string): Promise<void> {
    await this.page
      .getByRole('searchbox', {name: this.t(`${this.area}.searchPlaceholder`)})
      .fill(text);
  }

  async selectFilter(label: string): Promise<void> {
    await this.page.getByRole('radio', {name: label}).click();
  }

  async openScanner(): Promise<void> {
    await this.page.getByRole('button', {name: this.t(SCAN_LABEL_KEYS[this.area])}).click();
  }

  async openNewForm(): Promise<void> {
    await this.page.getByRole('button', {name: this.t(`${this.area}.add`)}).click();
  }

  async openItem(name: string): Promise<void> {
    await this.search(name);
    await this.getRow(name).first().click();
  }

  getRow(name: string): Locator {
    return this.page.getByRole('button', {name});
  }
}
