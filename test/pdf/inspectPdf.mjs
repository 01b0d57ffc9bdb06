/**
 * Usage: node inspectPdf.mjs PDF_PATH [PIXELS_PER_MILLIMETRE]
 *
 * Prints the pages as JSON (see `readPdf.ts`). It is a separate process because pdf.js is an ES
 * module, which Jest cannot load.
 */
import {readFile} from 'node:fs/promises';
import process from 'node:process';
import {getDocument, VerbosityLevel} from 'pdfjs-dist/legacy/build/pdf.mjs';

const MILLIMETRES_PER_POINT = 25.4 / 72;

const [pdfPath, pixelsPerMillimetre] = process.argv.slice(2);
const data = new Uint8Array(await readFile(pdfPath));
const pdf = await getDocument({data, verbosity: VerbosityLevel.ERRORS}).promise;

async function rasterizePage(page) {
  const viewport = page.getViewport({scale: pixelsPerMillimetre * MILLIMETRES_PER_POINT});
  const {canvas, context} = pdf.canvasFactory.create(viewport.width, viewport.height);
  await page.render({canvasContext: context, viewport}).promise;
  return canvas.toBuffer('image/png').toString('base64');
}

async function inspectPage(page) {
  const {width, height} = page.getViewport({scale: MILLIMETRES_PER_POINT});
  const {items} = await page.getTextContent();
  const textRuns = items
    .filter(item => item.str.trim() !== '')
    .map(({str, transform: [, , , , x, y], width: runWidth}) => ({
      text: str,
      left: x * MILLIMETRES_PER_POINT,
      right: (x + runWidth) * MILLIMETRES_PER_POINT,
      baseline: height - y * MILLIMETRES_PER_POINT,
    }));
  const text = textRuns.map(run => run.text).join('\n');
  const pngBase64 = pixelsPerMillimetre && (await rasterizePage(page));
  return {width, height, text, textRuns, pngBase64};
}

const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  pages.push(await inspectPage(await pdf.getPage(pageNumber)));
}
process.stdout.write(JSON.stringify(pages));
