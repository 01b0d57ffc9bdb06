import {AdminUnlockDriver} from './adminUnlock';
import {ScreenDriver} from './screenDriver';

export class CardPrintingDriver extends ScreenDriver {
  async openScreen(): Promise<void> {
    await this.openTab('admin');
    await this.pressButton(this.t('admin.areas.cards.description'));
    await new AdminUnlockDriver(this.page, this.t).submitPassword();
    await this.page.getByRole('heading', {name: this.t('cards.title')}).waitFor();
  }

  async searchStudents(query: string): Promise<void> {
    await this.fillSearchBox(this.t('cards.search'), query);
  }

  async toggleStudent(name: string): Promise<void> {
    await this.page.getByRole('checkbox', {name}).click();
  }

  async selectAll(): Promise<void> {
    await this.page.getByRole('checkbox', {name: this.t('cards.selectAll')}).click();
  }

  async selectClass(className: string): Promise<void> {
    await this.selectOption(className, {exact: true});
    await this.page.getByRole('checkbox', {name: this.t('cards.selectClass', {className})}).click();
  }

  async prepareCards(): Promise<void> {
    await this.pressButton(this.t('cards.print'));
  }

  async shareCards(): Promise<void> {
    await this.pressButton(this.t('documents.printOrShare'));
  }
}
