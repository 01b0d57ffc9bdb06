import {ScreenDriver} from './screenDriver';

/** Present a card with `app.scanCode`. */
export class BalancePaymentDriver extends ScreenDriver {
  /** The Receipt screen opens afterwards. */
  async chargeBalance(total: number): Promise<void> {
    await this.pressButton(this.t('payment.charge', {total}), {exact: true});
  }

  async scanAnotherCard(): Promise<void> {
    await this.pressButton(this.t('payment.scanAnotherCard'), {exact: true});
  }

  /** On a phone, the cart sheet is open afterwards. */
  async returnToCart(): Promise<void> {
    await this.pressButton(this.t('payment.backToCart'), {exact: true});
  }

  async openStudentNumberSheet(): Promise<void> {
    await this.pressButton(this.t('payment.typeStudentNo'), {exact: true});
  }

  async findStudent(studentNo: string, password: string): Promise<void> {
    await this.page.getByLabel(this.t('payment.studentNo'), {exact: true}).fill(studentNo);
    await this.fillAdminPassword(password);
    await this.pressButton(this.t('payment.findStudent'), {exact: true});
  }
}
