import type {PdfDocument} from '../../src/documents/pdfDocument';
import {createTestServices} from '../helpers/createTestContext';
import {readPdfPages, type PdfPage} from './readPdf';

/** Returns the path of a real PDF, which is deleted after the test. */
export async function printDocument(document: PdfDocument): Promise<string> {
  return (await createTestServices().pdf.renderPdf(document)).path;
}

export async function printAndReadPages(document: PdfDocument): Promise<PdfPage[]> {
  return readPdfPages(await printDocument(document));
}
