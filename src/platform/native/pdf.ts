import {generatePDF} from 'react-native-html-to-pdf';
import type {PdfRenderer, PdfRequest, RenderedPdf} from '../types';
import {files} from './files';

/** Android rejects by itself after 30 s. iOS never settles when the page fails to load. */
const RENDER_TIMEOUT_MILLISECONDS = 45_000;

function applyRenderTimeout<Result>(rendering: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PDF rendering timed out after ${RENDER_TIMEOUT_MILLISECONDS} ms`)),
      RENDER_TIMEOUT_MILLISECONDS,
    );
    rendering.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function renderPdf({html, pageWidth, pageHeight}: PdfRequest): Promise<RenderedPdf> {
  // Without `fileName` and `directory`, both platforms write a uniquely named temporary file.
  const {filePath, numberOfPages} = await applyRenderTimeout(
    generatePDF({html, width: pageWidth, height: pageHeight, padding: 0, bgColor: '#FFFFFF'}),
  );
  // iOS resolves even when writing the file failed; getFileSize then rejects.
  if ((await files.getFileSize(filePath)) === 0) {
    await files.deletePath(filePath);
    throw new Error(`PDF rendering produced an empty file at ${filePath}`);
  }
  // Both platforms report numberOfPages as a string, despite its declared type.
  return {path: filePath, pageCount: Number(numberOfPages)};
}

export const pdf: PdfRenderer = {renderPdf};
