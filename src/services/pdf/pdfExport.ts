import {Mutex} from 'async-mutex';
import type {DocumentContext, PdfDocument} from '../../documents/pdfDocument';
import type {PdfRenderer} from '../../platform/types';
import {readImageDataUri} from '../imageService';
import {getSchool} from '../schoolService';
import type {ServiceContext} from '../serviceContext';
import {createExportDirectory} from '../storage/exportDirectories';

export const PDF_MIME_TYPE = 'application/pdf';

export interface PdfContext extends ServiceContext, Pick<DocumentContext, 't' | 'formatter'> {
  pdf: PdfRenderer;
}

/** The native renderer has one web view: an overlapping call corrupts or loses the running one. */
const renderMutex = new Mutex();

export async function loadDocumentContext(context: PdfContext): Promise<DocumentContext> {
  const {db, t, formatter} = context;
  const {name, logoPath} = await getSchool(db);
  return {schoolName: name, logoDataUri: await readImageDataUri(context, logoPath), t, formatter};
}

/** Calls `write` with a new export directory, which is deleted if `write` rejects. */
export async function writeExport<Result>(
  context: PdfContext,
  write: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createExportDirectory(context);
  try {
    return await write(directory);
  } catch (error) {
    await context.files.deletePath(directory);
    throw error;
  }
}

/** Waits for earlier renders. Rejects when the engine paginated `document` differently. */
export async function writePdfFile(
  {pdf, files}: PdfContext,
  {expectedPageCount, ...request}: PdfDocument,
  path: string,
): Promise<void> {
  const rendered = await renderMutex.runExclusive(() => pdf.renderPdf(request));
  try {
    if (rendered.pageCount !== expectedPageCount) {
      throw new Error(`Expected ${expectedPageCount} PDF pages but rendered ${rendered.pageCount}`);
    }
    await files.movePath(rendered.path, path);
  } catch (error) {
    await files.deletePath(rendered.path);
    throw error;
  }
}
