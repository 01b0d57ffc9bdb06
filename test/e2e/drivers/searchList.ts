import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {ScreenDriver} from './screenDriver';

const SCAN_LABEL_KEYS = {products: 'products.scanBarcode', students: 'students.scanCard'} as const;

/** Products and the Add Stock picker, or Students and the Top-up picker. */
export class SearchListDriver extends ScreenDriver {
  constructor(
    page: Page,
    t: TFunction,
    private readonly area: 'products' | 'students',
  ) {
    super(page, t);
  }

  async enterSearchText(text: string): Promise<void> {
    await this.fillSearchBox(this.t(`${this.area}.searchPlaceholder`), text);
  }

  async selectFilter(label: string): Promise<void> {
    await this.selectOption(label);
  }

  async openScanner(): Promise<void> {
    await this.pressButton(this.t(SCAN_LABEL_KEYS[this.area]));
  }

  async openNewForm(): Promise<void> {
    await this.pressButton(this.t(`${this.area}.add`));
  }

  async openItem(name: string): Promise<void> {
    await this.enterSearchText(name);
    await this.getRow(name).first().click();
  }

  getRow(name: string): Locator {
    return this.getButton(name);
  }
}
