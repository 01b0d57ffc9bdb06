import {buildReport, type SalesReport} from '../../documents/report/report';
import {getTimestamp} from '../../utils/calendar';
import {loadDocumentContext, writeExport, writePdfFile, type PdfContext} from './pdfExport';

function getFileName({t}: PdfContext, report: SalesReport): string {
  return 'day' in report
    ? `${t('documents.report.daily.fileName')}-${report.day}.pdf`
    : `${t('documents.report.monthly.fileName')}-${report.month}.pdf`;
}

/** Resolves to the path of a file that can be shared. */
export async function exportReportPdf(context: PdfContext, report: SalesReport): Promise<string> {
  const documentContext = await loadDocumentContext(context);
  const reportDocument = buildReport(report, getTimestamp(context.clock), documentContext);
  return writeExport(context, async directory => {
    const path = `${directory}/${getFileName(context, report)}`;
    await writePdfFile(context, reportDocument, path);
    return path;
  });
}
