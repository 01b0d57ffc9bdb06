import type {Language} from '../../src/models/preferences';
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
