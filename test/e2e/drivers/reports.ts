import type {Locator} from '@playwright/test';
import {DashboardDriver} from './dashboard';
import {goBack} from './navigation';
import {ScreenDriver} from './screenDriver';

type ReportKind = 'daily' | 'monthly';

export class ReportsDriver extends ScreenDriver {
  /** Starts on the Dashboard, with a locked session. */
  async openScreen(): Promise<void> {
    await new DashboardDriver(this.page, this.t).unlockArea('reports');
    await this.page.getByRole('heading', {name: this.t('reports.title')}).waitFor();
  }

  async selectTab(kind: ReportKind): Promise<void> {
    await this.selectOption(this.t(`reports.${kind}.tab`));
  }

  async showPreviousPeriod(kind: ReportKind): Promise<void> {
    await this.pressButton(this.t(`reports.${kind}.previous`));
  }

  async scrollToTopProducts(): Promise<void> {
    const name = this.t('documents.report.topProducts');
    await this.page.getByRole('heading', {name}).evaluate(heading => heading.scrollIntoView());
  }

  async sharePdf(): Promise<void> {
    await this.pressButton(this.t('reports.share'));
  }

  async goBack(): Promise<void> {
    await goBack(this.page, this.t);
  }

  /** Its text is the period, and a click opens the date picker. */
  getPeriodButton(kind: ReportKind): Locator {
    return this.getButton(this.t(`reports.${kind}.pick`));
  }

  /** A row of the monthly report. A click opens that day's report. */
  getDayRow(dayOfMonth: number): Locator {
    return this.getButton(new RegExp(`^\\w+, ${dayOfMonth} `));
  }

  /** Its `aria-valuetext` describes the selected bar. */
  getChart(kind: ReportKind): Locator {
    return this.page.getByRole('slider', {name: this.t(`documents.report.${kind}.chart`)});
  }
}
