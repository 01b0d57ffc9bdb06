import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';

type ReportKind = 'daily' | 'monthly';

export class ReportsDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async selectTab(kind: ReportKind): Promise<void> {
    await this.page.getByRole('radio', {name: this.t(`reports.${kind}.tab`)}).click();
  }

  async showPreviousPeriod(kind: ReportKind): Promise<void> {
    await this.page.getByRole('button', {name: this.t(`reports.${kind}.previous`)}).click();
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

  /** `dayLabel` is such as `Sat, 9 Jan 2027`. A click opens that day's report. */
  getDayRow(dayLabel: string): Locator {
    return this.page.getByRole('button', {name: new RegExp(`^${dayLabel}`)});
  }

  /** Its `aria-valuetext` describes the selected bar. */
  getChart(kind: ReportKind): Locator {
    return this.page.getByRole('slider', {name: this.t(`documents.report.${kind}.chart`)});
  }
}
