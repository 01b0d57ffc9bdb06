import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {AdminUnlockDriver} from './adminUnlock';
import {DashboardDriver} from './dashboard';

type ReportKind = 'daily' | 'monthly';

export class ReportsDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  /** Starts on the Dashboard, with a locked session. */
  async open(): Promise<void> {
    await new DashboardDriver(this.page, this.t).openArea('reports');
    await new AdminUnlockDriver(this.page, this.t).submitPassword();
    await this.page.getByRole('heading', {name: this.t('reports.title')}).waitFor();
  }

  async selectTab(kind: ReportKind): Promise<void> {
    await this.page.getByRole('radio', {name: this.t(`reports.${kind}.tab`)}).click();
  }

  async showPreviousPeriod(kind: ReportKind): Promise<void> {
    await this.page.getByRole('button', {name: this.t(`reports.${kind}.previous`)}).click();
  }

  async scrollToTopProducts(): Promise<void> {
    const name = this.t('documents.report.topProducts');
    await this.page.getByRole('heading', {name}).evaluate(heading => heading.scrollIntoView());
  }

  async sharePdf(): Promise<void> {
    await this.page.getByRole('button', {name: this.t('reports.share')}).click();
  }

  async goBack(): Promise<void> {
    await this.page.getByRole('button', {name: this.t('common.back'), exact: true}).click();
  }

  /** Its text is the period, and a click opens the date picker. */
  getPeriodButton(kind: ReportKind): Locator {
    return this.page.getByRole('button', {name: this.t(`reports.${kind}.pick`)});
  }

  /** A row of the monthly report. A click opens that day's report. */
  getDayRow(dayOfMonth: number): Locator {
    return this.page.getByRole('button', {name: new RegExp(`^\\w+, ${dayOfMonth} `)});
  }

  /** Its `aria-valuetext` describes the selected bar. */
  getChart(kind: ReportKind): Locator {
    return this.page.getByRole('slider', {name: this.t(`documents.report.${kind}.chart`)});
  }
}
