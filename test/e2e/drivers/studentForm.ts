import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';

type StudentField = 'studentNo' | 'name' | 'className';

export class StudentFormDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async fillFields(values: Partial<Record<StudentField, string>>): Promise<void> {
    for (const [field, text] of Object.entries(values)) {
      await this.getField(field as StudentField).fill(text);
    }
  }

  async toggleActive(): Promise<void> {
    await this.page.getByRole('switch').click();
  }

  /** A new student's detail opens next. */
  async save(): Promise<void> {
    await this.page.getByRole('button', {name: this.t('common.save'), exact: true}).click();
  }

  async saveAndAddAnother(): Promise<void> {
    await this.page.getByRole('button', {name: this.t('common.saveAndAddAnother')}).click();
  }

  getField(field: StudentField): Locator {
    return this.page.getByRole('textbox', {name: this.t(`students.form.${field}`)});
  }
}
