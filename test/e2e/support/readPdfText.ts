import {readPdfPages} from '../../pdf/readPdf';

/** Returns the text of every page, with one text run on each line. */
export async function readPdfText(pdfPath: string): Promise<string> {
  return (await readPdfPages(pdfPath)).map(page => page.text).join('\n');
}
