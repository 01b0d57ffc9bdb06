import {execFile} from 'node:child_process';
import {join} from 'node:path';
import {promisify} from 'node:util';
import sharp from 'sharp';

/** About 300 dpi, as on an office printer. */
export const PIXELS_PER_MILLIMETRE = 12;

/** Lengths are millimetres from the top left corner of the page. */
export interface PdfPage {
  width: number;
  height: number;
  /** One text run per line. */
  text: string;
  textRuns: {text: string; left: number; right: number; baseline: number}[];
}

export interface PageImage {
  width: number;
  height: number;
  rgba: Buffer;
}

async function inspectPdf(...scriptArguments: string[]) {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [join(__dirname, 'inspectPdf.mjs'), ...scriptArguments],
    {maxBuffer: Infinity},
  );
  return JSON.parse(stdout);
}

export function readPdfPages(pdfPath: string): Promise<PdfPage[]> {
  return inspectPdf(pdfPath);
}

/** Returns the text of every page, with one text run on each line. */
export async function readPdfText(pdfPath: string): Promise<string> {
  return (await readPdfPages(pdfPath)).map(page => page.text).join('\n');
}

export async function rasterizePdf(pdfPath: string): Promise<PageImage[]> {
  const pages: {pngBase64: string}[] = await inspectPdf(pdfPath, String(PIXELS_PER_MILLIMETRE));
  return Promise.all(
    pages.map(async ({pngBase64}) => {
      const image = sharp(Buffer.from(pngBase64, 'base64')).ensureAlpha().raw();
      const {data, info} = await image.toBuffer({resolveWithObject: true});
      return {width: info.width, height: info.height, rgba: data};
    }),
  );
}
