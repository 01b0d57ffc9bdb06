import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {AdminUnlockDriver} from './adminUnlock';

export class CardPrintingDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async openScreen(): Promise<void> {
    const {page, t} = this;
    await page.getByRole('tab', {name: t('common.tabs.admin')}).click();
    await page.getByRole('button', {name: t('admin.areas.cards.description')}).click();
    await new AdminUnlockDriver(page, t).submitPassword();
    await page.getByRole('heading', {name: t('cards.title')}).waitFor();
  }

  async searchStudents(query: string): Promise<void> {
    await this.page.getByRole('searchbox', {name: this.t('cards.search')}).fill(query);
  }

  async toggleStudent(name: string): Promise<void> {
    await this.page.getByRole('checkbox', {name}).click();
  }

  async selectAll(): Promise<void> {
    await this.page.getByRole('checkbox', {name: this.t('cards.selectAll')}).click();
  }

  async selectClass(className: string): Promise<void> {
    await this.page.getByRole('radio', {name: className, exact: true}).click();
    await this.page.getByRole('checkbox', {name: this.t('cards.selectClass', {className})}).click();
  }

  async prepareCards(): Promise<void> {
    await this.page.getByRole('button', {name: this.t('cards.print')}).click();
  }

  async shareCards(): Promise<void> {
    await this.page.getByRole('button', {name: this.t('documents.printOrShare')}).click();
  }
}
