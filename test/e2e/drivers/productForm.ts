import type {Locator} from '@playwright/test';
import {ScreenDriver} from './screenDriver';

type ProductField = 'name' | 'price' | 'barcode' | 'threshold';

export class ProductFormDriver extends ScreenDriver {
  async fillFields(values: Partial<Record<ProductField, string>>): Promise<void> {
    for (const [field, text] of Object.entries(values)) {
      await this.getField(field as ProductField).fill(text);
    }
  }

  /** A new product then asks for its first stock. */
  async saveForm(): Promise<void> {
    await this.pressButton(this.t('common.save'), {exact: true});
  }

  async saveAndAddAnother(): Promise<void> {
    await this.pressButton(this.t('common.saveAndAddAnother'), {exact: true});
  }

  async addFirstStock(qty: number): Promise<void> {
    await this.getTextbox(this.t('stock.quantity')).fill(String(qty));
    await this.pressButton(this.t('stock.confirm.in'), {exact: true});
  }

  async skipFirstStock(): Promise<void> {
    await this.pressButton(this.t('stock.later'), {exact: true});
  }

  async openRemovalSheet(kind: 'delete' | 'deactivate'): Promise<void> {
    await this.pressButton(this.t(`products.${kind}.action`), {exact: true});
  }

  getField(field: ProductField): Locator {
    return this.getTextbox(this.t(`products.form.${field}`));
  }
}
