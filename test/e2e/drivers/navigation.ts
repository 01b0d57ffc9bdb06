import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

/** Presses the back button in the header of the visible screen. */
export async function goBack(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', {name: t('common.back'), exact: true}).click();
}
