import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';

type ProductField = 'name' | 'price' | 'barcode' | 'threshold';

export class ProductFormDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async fillFields(values: Partial<Record<ProductField, string>>): Promise<void> {
    for (const [field, text] of Object.entries(values)) {
      await this.getField(field as ProductField).fill(text);
    }
  }

  async openPhotoPicker(): Promise<void> {
    await this.clickButton(this.t('products.form.addPhoto'));
  }

  /** A new product then asks for its first stock. */
  async save(): Promise<void> {
    await this.clickButton(this.t('common.save'));
  }

  async saveAndAddAnother(): Promise<void> {
    await this.clickButton(this.t('common.saveAndAddAnother'));
  }

  async addFirstStock(qty: number): Promise<void> {
    await this.page.getByRole('textbox', {name: this.t('stock.quantity')}).fill(String(qty));
    await this.clickButton(this.t('stock.confirm.in'));
  }

  async skipFirstStock(): Promise<void> {
    await this.clickButton(this.t('stock.later'));
  }

  async openRemovalSheet(kind: 'delete' | 'deactivate'): Promise<void> {
    await this.clickButton(this.t(`products.${kind}.action`));
  }

  getField(field: ProductField): Locator {
    return this.page.getByRole('textbox', {name: this.t(`products.form.${field}`)});
  }

  private async clickButton(name: string): Promise<void> {
    await this.page.getByRole('button', {name, exact: true}).click();
  }
}
