import type {Student} from '../../src/models/entities';
import {resolveCard} from '../../src/services/cardService';
import type {ServiceContext} from '../../src/services/serviceContext';
import {createTestStudent} from '../helpers/factories';
import {readPdfPages} from '../pdf/readPdf';
import {scanCardSheets} from '../pdf/scanCardSheets';
import {CardPrintingDriver} from './drivers/cardPrinting';
import {expect, test} from './support/fixtures';

/** Creates 15 students in class 8A, whom it returns, and one in another class. */
async function seedClass(context: ServiceContext): Promise<Student[]> {
  await createTestStudent(context, {name: 'Siti Aminah', className: '7B'});
  const students = [];
  for (let index = 1; index <= 15; index++) {
    students.push(await createTestStudent(context, {name: `Santri ${index}`, className: '8A'}));
  }
  return students;
}

test('acceptance 8: 15 students print as 2 pages of CR80 cards that scan back to them', async ({
  openApp,
  page,
  t,
}) => {
  const app = await openApp({seed: seedClass});
  const cardPrinting = new CardPrintingDriver(page, t);
  await cardPrinting.openScreen();

  await cardPrinting.selectClass('8A');
  await expect(page.getByText('15 cards · 2 pages')).toBeVisible();
  await cardPrinting.prepareCards();
  const {path} = await app.captureDownload(() => cardPrinting.shareCards());

  const cardsByPage = await scanCardSheets(path);
  expect(cardsByPage.map(pageCards => pageCards.length)).toEqual([10, 5]);
  const cards = cardsByPage.flat();
  for (const {width, height} of cards) {
    expect(Math.abs(width - 85.6)).toBeLessThanOrEqual(0.2);
    expect(Math.abs(height - 54)).toBeLessThanOrEqual(0.2);
  }
  const scannedStudents = await app.readData(context =>
    Promise.all(cards.map(card => resolveCard(context, card.payload))),
  );
  expect(scannedStudents).toEqual(app.seeded);
  const printedNames = (await readPdfPages(path)).flatMap(({text}) => text.match(/Santri \d+/g));
  expect(printedNames).toEqual(scannedStudents.map(student => student.name));
});
