import {buildCardSheets, CARDS_PER_PAGE, renderCardPage} from '../../documents/cardSheet';
import type {Student} from '../../models/entities';
import {getToday} from '../../utils/calendar';
import {createSearchKey, sortClassNames} from '../../utils/search';
import {createCardPayloads} from '../cardService';
import {loadDocumentContext, writeExport, writePdfFile, type PdfContext} from './pdfExport';

/** Android aborts a render after 30 s, and iOS renders in memory on the main thread. */
const CARDS_PER_FILE = 100;

interface CardExportOptions {
  /** Aborting rejects the export before its next page, and deletes the files written so far. */
  signal: AbortSignal;
  onProgress(completedCardCount: number): void;
}

export function countCardOutput(cardCount: number): {pageCount: number; fileCount: number} {
  return {
    pageCount: Math.ceil(cardCount / CARDS_PER_PAGE),
    fileCount: Math.ceil(cardCount / CARDS_PER_FILE),
  };
}

/** Cards are handed out by class. The order within a class is kept. */
function groupByClass(students: readonly Student[]): Student[] {
  const studentsByClass = new Map<string, Student[]>();
  for (const student of students) {
    const classKey = createSearchKey(student.className ?? '');
    studentsByClass.set(classKey, [...(studentsByClass.get(classKey) ?? []), student]);
  }
  return sortClassNames([...studentsByClass.keys()]).flatMap(key => studentsByClass.get(key) ?? []);
}

function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** A resolved promise would not do: touches and rendering wait for the microtask queue to drain. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('Card export was aborted through options.signal');
  }
}

/** Pads the part number, so that a file manager lists the files in printing order. */
function getFileName({t, clock}: PdfContext, fileIndex: number, fileCount: number): string {
  const partNumber = String(fileIndex + 1).padStart(String(fileCount).length, '0');
  const suffix = fileCount === 1 ? '' : `-${partNumber}`;
  return `${t('documents.card.fileName')}-${getToday(clock)}${suffix}.pdf`;
}

/** Resolves to the paths of the files, in printing order. */
export async function exportCardPdfs(
  context: PdfContext,
  students: readonly Student[],
  {signal, onProgress}: CardExportOptions,
): Promise<string[]> {
  const documentContext = await loadDocumentContext(context);
  const studentsByFile = splitIntoChunks(groupByClass(students), CARDS_PER_FILE);
  return writeExport(context, async directory => {
    const paths: string[] = [];
    let completedCardCount = 0;
    for (const fileStudents of studentsByFile) {
      const pages: string[] = [];
      for (const pageStudents of splitIntoChunks(fileStudents, CARDS_PER_PAGE)) {
        pages.push(
          renderCardPage(await createCardPayloads(context, pageStudents), documentContext),
        );
        completedCardCount += pageStudents.length;
        onProgress(completedCardCount);
        await yieldToEventLoop();
        assertNotCancelled(signal);
      }
      const path = `${directory}/${getFileName(context, paths.length, studentsByFile.length)}`;
      await writePdfFile(context, buildCardSheets(pages, documentContext), path);
      assertNotCancelled(signal);
      paths.push(path);
    }
    return paths;
  });
}
