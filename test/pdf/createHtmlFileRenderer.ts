import {randomUUID} from 'node:crypto';
import type {Files, PdfRenderer} from '../../src/platform/types';

/** Stores the HTML instead of a PDF, for tests that are not about the rendered page. */
export function createHtmlFileRenderer(files: Files): PdfRenderer {
  return {
    async renderPdf({html}) {
      const path = `${files.cacheDirectory}/${randomUUID()}.pdf`;
      await files.writeTextFile(path, html);
      // The documents have one <svg> element for each page.
      return {path, pageCount: html.split('<svg ').length - 1};
    },
  };
}
