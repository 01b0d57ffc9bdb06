import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

/** Present a card with `app.scanCode`. */
export class BalancePaymentDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  /** The Receipt screen opens afterwards. */
  async charge(total: number): Promise<void> {
    await this.pressButton(this.t('payment.charge', {total}));
  }

  async scanAnotherCard(): Promise<void> {
    await this.pressButton(this.t('payment.scanAnotherCard'));
  }

  /** On a phone, the cart sheet is open afterwards. */
  async returnToCart(): Promise<void> {
    await this.pressButton(this.t('payment.backToCart'));
  }

  async openStudentNumberSheet(): Promise<void> {
    await this.pressButton(this.t('payment.typeStudentNo'));
  }

  async findStudent(studentNo: string, password: string): Promise<void> {
    await this.page.getByLabel(this.t('payment.studentNo'), {exact: true}).fill(studentNo);
    await this.page.getByLabel(this.t('auth.adminPassword')).fill(password);
    await this.pressButton(this.t('payment.findStudent'));
  }

  private async pressButton(name: string): Promise<void> {
    await this.page.getByRole('button', {name, exact: true}).click();
  }
}
