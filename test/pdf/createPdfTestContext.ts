import {readdirSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import type {Language} from '../../src/models/preferences';
import type {Files, PdfRenderer} from '../../src/platform/types';
import type {PdfContext} from '../../src/services/pdf/pdfExport';
import {createTestContext} from '../helpers/createTestContext';
import {createTestSchool} from '../helpers/factories';
import {buildDocumentContext} from './documentFixtures';

/** Returns a context with a school, which renders real PDFs. */
export async function createPdfTestContext(language: Language = 'en'): Promise<PdfContext> {
  const context = await createTestContext();
  await createTestSchool(context);
  const {t, formatter} = buildDocumentContext({language});
  return {...context, t, formatter};
}

/** Stores the HTML in place of a PDF, for tests that are not about the rendered page. */
export function createHtmlFileRenderer(files: Files): PdfRenderer {
  return {
    async renderPdf({html}) {
      const path = join(files.cacheDirectory, `${randomUUID()}.pdf`);
      await writeFile(path, html);
      return {path, pageCount: html.split('<svg ').length - 1};
    },
  };
}

export function listCachedPdfs(files: Files): string[] {
  const paths = readdirSync(files.cacheDirectory, {recursive: true, encoding: 'utf8'});
  return paths.filter(path => path.endsWith('.pdf'));
}
