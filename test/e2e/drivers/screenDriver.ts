import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';

/** By default a name matches any label that contains it. */
interface NameOptions {
  exact?: boolean;
}

/** The controls that every screen shares. Text is located through `t`, so any language works. */
export abstract class ScreenDriver {
  constructor(
    protected readonly page: Page,
    protected readonly t: TFunction,
  ) {}

  protected getButton(name: string | RegExp, options?: NameOptions): Locator {
    return this.page.getByRole('button', {name, ...options});
  }

  protected getTextbox(name: string): Locator {
    return this.page.getByRole('textbox', {name});
  }

  protected async pressButton(name: string, options?: NameOptions): Promise<void> {
    await this.getButton(name, options).click();
  }

  protected async selectOption(name: string, options?: NameOptions): Promise<void> {
    await this.page.getByRole('radio', {name, ...options}).click();
  }

  protected async openTab(tab: 'dashboard' | 'cashier' | 'history' | 'admin'): Promise<void> {
    await this.page.getByRole('tab', {name: this.t(`common.tabs.${tab}`)}).click();
  }

  protected async fillSearchBox(name: string, text: string): Promise<void> {
    await this.page.getByRole('searchbox', {name}).fill(text);
  }

  protected async fillAdminPassword(password: string): Promise<void> {
    await this.getTextbox(this.t('auth.adminPassword')).fill(password);
  }
}
