import {basename} from 'node:path';
import {createTestStudent} from '../../../test/helpers/factories';
import {listCachedFiles} from '../../../test/helpers/listCachedFiles';
import {createHtmlFileRenderer} from '../../../test/pdf/createHtmlFileRenderer';
import {createPdfTestContext} from '../../../test/pdf/createPdfTestContext';
import {readPdfPages} from '../../../test/pdf/readPdf';
import {scanCardSheets} from '../../../test/pdf/scanCardSheets';
import type {Student} from '../../models/entities';
import {resolveCard} from '../cardService';
import {getStudent} from '../studentService';
import {countCardOutput, exportCardPdfs} from './cardPdfs';
import type {PdfContext} from './pdfExport';

let context: PdfContext;

beforeEach(async () => {
  context = await createPdfTestContext();
});

async function repeatStudent(cardCount: number): Promise<Student[]> {
  return Array(cardCount).fill(await createTestStudent(context));
}

function exportCards(students: Student[], options = {}) {
  const defaults = {signal: new AbortController().signal, onProgress: jest.fn()};
  return exportCardPdfs(context, students, {...defaults, ...options});
}

it.each([
  [10, 1],
  [11, 2],
  [100, 10],
])('prints %i cards on %i pages', async (cardCount, expectedPageCount) => {
  const [path] = await exportCards(await repeatStudent(cardCount));

  expect(await readPdfPages(path)).toHaveLength(expectedPageCount);
});

it('prints QR codes that resolve to the students in order', async () => {
  const students = [
    await createTestStudent(context, {name: 'Siti Aminah'}),
    await createTestStudent(context, {name: 'Ahmad Fauzi'}),
  ];

  const [path] = await exportCards(students);

  const [cards] = await scanCardSheets(path);
  const holders = await Promise.all(cards.map(card => resolveCard(context, card.payload)));
  expect(holders).toEqual(students);
});

describe('with a renderer that stores the HTML', () => {
  beforeEach(() => {
    context.pdf = createHtmlFileRenderer(context.files);
  });

  it('leaves the card serial unchanged', async () => {
    const student = await createTestStudent(context);

    await exportCards([student]);

    expect(await getStudent(context.db, student.id)).toEqual(student);
  });

  it('groups the cards by class, in the order of the grades', async () => {
    const students = [
      await createTestStudent(context, {name: 'Ahmad', className: '10A'}),
      await createTestStudent(context, {name: 'Budi', className: '7a'}),
      await createTestStudent(context, {name: 'Citra', className: '10A'}),
      await createTestStudent(context, {name: 'Dewi', className: '7A'}),
    ];

    const [path] = await exportCards(students);

    const html = await context.files.readFile(path, 'utf8');
    expect(html.match(/\b(Ahmad|Budi|Citra|Dewi)\b/g)).toEqual(['Budi', 'Dewi', 'Ahmad', 'Citra']);
  });

  it('names a single file after the day', async () => {
    const [path] = await exportCards(await repeatStudent(1));

    expect(basename(path)).toBe('student-cards-2027-01-10.pdf');
  });

  it('starts a second file after 100 cards', async () => {
    const paths = await exportCards(await repeatStudent(101));

    const contents = await Promise.all(paths.map(path => context.files.readFile(path, 'utf8')));
    expect(contents.map(html => html.split('Ahmad Fauzi').length - 1)).toEqual([100, 1]);
  });

  it('numbers the files of 1,000 cards so that they sort in order', async () => {
    const paths = await exportCards(await repeatStudent(1000));

    expect([basename(paths[0]), basename(paths[9])]).toEqual([
      'student-cards-2027-01-10-01.pdf',
      'student-cards-2027-01-10-10.pdf',
    ]);
  });

  it('reports progress after each page', async () => {
    const onProgress = jest.fn();

    await exportCards(await repeatStudent(25), {onProgress});

    expect(onProgress.mock.calls).toEqual([[10], [20], [25]]);
  });

  it('lets a timer cancel it before the next page', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => setTimeout(() => controller.abort(), 0));

    const exporting = exportCards(await repeatStudent(25), {signal: controller.signal, onProgress});

    await expect(exporting).rejects.toThrow('aborted');
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it('deletes the finished files when cancelled', async () => {
    const controller = new AbortController();
    const onProgress = (cardCount: number) => cardCount > 100 && controller.abort();

    const exporting = exportCards(await repeatStudent(120), {
      signal: controller.signal,
      onProgress,
    });

    await expect(exporting).rejects.toThrow('aborted');
    expect(listCachedFiles(context.files, '.pdf')).toEqual([]);
  });
});

it.each([
  [10, {pageCount: 1, fileCount: 1}],
  [11, {pageCount: 2, fileCount: 1}],
  [101, {pageCount: 11, fileCount: 2}],
])('counts the pages and files of %i cards', (cardCount, expectedOutput) => {
  expect(countCardOutput(cardCount)).toEqual(expectedOutput);
});
