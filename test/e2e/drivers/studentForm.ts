import type {Locator} from '@playwright/test';
import {ScreenDriver} from './screenDriver';

type StudentField = 'studentNo' | 'name' | 'className';

export class StudentFormDriver extends ScreenDriver {
  async fillFields(values: Partial<Record<StudentField, string>>): Promise<void> {
    for (const [field, text] of Object.entries(values)) {
      await this.getField(field as StudentField).fill(text);
    }
  }

  async toggleActive(): Promise<void> {
    await this.page.getByRole('switch').click();
  }

  /** A new student's detail opens next. */
  async saveForm(): Promise<void> {
    await this.pressButton(this.t('common.save'), {exact: true});
  }

  async saveAndAddAnother(): Promise<void> {
    await this.pressButton(this.t('common.saveAndAddAnother'));
  }

  getField(field: StudentField): Locator {
    return this.getTextbox(this.t(`students.form.${field}`));
  }
}
