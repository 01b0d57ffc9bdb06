import {CardPrintingDriver} from '../e2e/drivers/cardPrinting';
import {createTestStudent} from '../helpers/factories';
import {test} from './support/fixtures';

test('card printing', {tag: '@main'}, async ({openApp, page, t, capture}) => {
  const app = await openApp({scenario: 'demo'});
  const cardPrinting = new CardPrintingDriver(page, t);
  await cardPrinting.openScreen();
  await capture('cards');

  await cardPrinting.selectAll();
  await capture('cards-selected');

  await app.injectFault({method: 'pdf.renderPdf', effect: 'hang'});
  await cardPrinting.prepareCards();
  await capture('cards-preparing');

  await app.clearFaults();
  await page.getByText(t('cards.readyTitle')).waitFor();
  await capture('cards-ready');
});

test('card search', async ({openApp, page, t, capture}) => {
  await openApp({scenario: 'demo'});
  const cardPrinting = new CardPrintingDriver(page, t);
  await cardPrinting.openScreen();

  await cardPrinting.searchStudents('ahmad');
  await cardPrinting.toggleStudent('Ahmad Fauzi');
  await capture('cards-search');

  await cardPrinting.searchStudents('zzz');
  await capture('cards-no-results');
});

test('card with long text and no logo, and a failed export', async ({
  openApp,
  page,
  t,
  capture,
}) => {
  const name = 'Muhammad Abdurrahman Al-Ghazali Nashiruddin Hidayatullah bin Abdul Qadir Jaelani';
  await openApp({
    seed: context =>
      createTestStudent(context, {
        name,
        studentNo: '131235170045240117',
        className: 'XII IPA Tahfidz 2',
      }),
    faults: [{method: 'pdf.renderPdf', effect: 'reject', message: 'No space left on device'}],
  });
  const cardPrinting = new CardPrintingDriver(page, t);
  await cardPrinting.openScreen();

  await cardPrinting.toggleStudent(name);
  await capture('cards-long-text');

  await cardPrinting.prepareCards();
  await capture('cards-failed');
});

test('card printing without students', async ({openApp, page, t, capture}) => {
  await openApp();
  await new CardPrintingDriver(page, t).openScreen();
  await capture('cards-empty');
});

for (const [name, fault] of [
  ['cards-loading', {effect: 'hang'}],
  ['cards-load-error', {effect: 'reject', message: 'disk I/O error'}],
] as const) {
  test(name, async ({openApp, page, t, capture}) => {
    const app = await openApp();
    await app.injectFault({
      method: 'sqlite.execute',
      argumentText: 'SELECT * FROM Student',
      ...fault,
    });
    await new CardPrintingDriver(page, t).openScreen();
    await capture(name);
  });
}
