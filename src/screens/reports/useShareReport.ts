import {usePlatform} from '../../context/PlatformContext';
import type {SalesReport} from '../../documents/report/report';
import {useAction, type Action} from '../../hooks/useAction';
import {usePdfContext} from '../../hooks/usePdfContext';
import {PDF_MIME_TYPE} from '../../services/pdf/pdfExport';
import {exportReportPdf} from '../../services/pdf/reportPdf';

export function useShareReport(): Action<[SalesReport]> {
  const pdfContext = usePdfContext();
  const {sharing} = usePlatform();
  return useAction(async (report: SalesReport) => {
    await sharing.shareFiles([await exportReportPdf(pdfContext, report)], PDF_MIME_TYPE);
  });
}
