import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {topUpBalance} from '../../src/services/balanceService';
import {AdminUnlockDriver} from '../e2e/drivers/adminUnlock';
import {BalanceEntryDriver} from '../e2e/drivers/balanceEntry';
import {DashboardDriver} from '../e2e/drivers/dashboard';
import {goBack} from '../e2e/drivers/navigation';
import {SearchListDriver} from '../e2e/drivers/searchList';
import {StudentDetailDriver} from '../e2e/drivers/studentDetail';
import {StudentFormDriver} from '../e2e/drivers/studentForm';
import {createTestStudent} from '../helpers/factories';
import {test} from './support/fixtures';

const LONG_NAME =
  'Muhammad Abdurrahman Al-Ghazali Nashiruddin Hidayatullah bin Abdul Qadir Jaelani';

async function openList(page: Page, t: TFunction, area: 'students' | 'topUp') {
  await new DashboardDriver(page, t).openArea(area);
  await new AdminUnlockDriver(page, t).submitPassword();
  await page.getByRole('searchbox').waitFor();
  return new SearchListDriver(page, t, 'students');
}

test('students and top-up', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  await openApp({scenario: 'demo'});
  const students = await openList(page, t, 'students');
  const topUp = new BalanceEntryDriver(page, t);
  await capture('students');

  await students.openNewForm();
  await capture('student-new');
  await goBack(page, t);

  await students.openItem('Ahmad Fauzi');
  await capture('student-detail');

  await new StudentDetailDriver(page, t).openTopUp();
  await topUp.selectQuickAmount(50_000);
  await capture('top-up');

  await topUp.confirmEntry('topUp');
  await capture('top-up-recorded');
});

test('student actions', async ({openApp, page, t, capture}) => {
  await openApp({scenario: 'demo'});
  const detail = new StudentDetailDriver(page, t);
  const adjustment = new BalanceEntryDriver(page, t);
  await (await openList(page, t, 'students')).openItem('Ahmad Fauzi');
  await detail.expandActions();
  await capture('student-actions');

  await detail.openAdjustment();
  await adjustment.selectDirection('subtract');
  await adjustment.fillAmount('90000');
  await adjustment.confirmEntry('adjustment');
  await capture('adjustment-refused');

  await adjustment.fillAmount('5000');
  await adjustment.fillReason('Top-up entered twice');
  await capture('adjustment');

  await adjustment.confirmEntry('adjustment');
  await capture('adjustment-recorded');
  await adjustment.closeResult();

  await detail.openSheet('replaceCard');
  await capture('student-replace-card');
  await detail.confirmSheet('replaceCard');
  await capture('student-new-card');
  await detail.skipPrinting();

  await detail.openSheet('deactivate');
  await capture('student-deactivate');
  await detail.confirmSheet('deactivate');
  await capture('student-inactive');
});

test('top-up states', async ({openApp, page, t, capture}) => {
  const app = await openApp({scenario: 'demo'});
  const students = await openList(page, t, 'topUp');
  const topUp = new BalanceEntryDriver(page, t);
  await capture('top-up-picker');

  await students.openScanner();
  await app.scanCode('KP1.foreign');
  await capture('students-scan-refused');
  await page.getByRole('button', {name: t('common.close')}).click();

  await students.openItem('Dewi Lestari');
  await capture('top-up-inactive');
  await goBack(page, t);

  await students.openItem('Siti Aminah');
  await topUp.fillAmount('500');
  await topUp.confirmEntry('topUp');
  await capture('top-up-invalid');
});

test('first student', async ({openApp, page, t, capture}) => {
  await openApp();
  const students = await openList(page, t, 'students');
  const form = new StudentFormDriver(page, t);
  const detail = new StudentDetailDriver(page, t);
  await capture('students-empty');

  await students.openNewForm();
  await form.fillFields({studentNo: '0041', name: 'Siti Aminah', className: '7B'});
  await form.saveAndAddAnother();
  await capture('student-add-another');

  await form.fillFields({studentNo: '0041', name: 'Dewi Lestari'});
  await form.saveForm();
  await capture('student-duplicate');

  await form.fillFields({studentNo: '0042'});
  await form.saveForm();
  await capture('student-no-entries');

  await detail.expandActions();
  await detail.openSheet('delete');
  await capture('student-delete');
});

test('student with long text', async ({openApp, page, t, capture}) => {
  await openApp({
    async seed(context) {
      const {id: studentId} = await createTestStudent(context, {
        name: LONG_NAME,
        studentNo: '131235170045240117',
        className: 'XII IPA Tahfidz 2',
      });
      for (let index = 0; index < 12; index++) {
        await topUpBalance(context, {studentId, amount: 10_000_000, note: 'Transfer dari wali'});
      }
    },
  });
  const students = await openList(page, t, 'students');
  const form = new StudentFormDriver(page, t);
  await capture('students-long-text');

  await students.openItem(LONG_NAME);
  await capture('student-long-text');

  await new StudentDetailDriver(page, t).openForm();
  await form.fillFields({studentNo: '240118'});
  await form.toggleActive();
  await capture('student-edit-warnings');
});
