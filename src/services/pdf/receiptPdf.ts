import {buildReceipt} from '../../documents/receipt';
import type {SaleDetail} from '../../models/entities';
import {loadDocumentContext, writeExport, writePdfFile, type PdfContext} from './pdfExport';

export interface ReceiptPdf {
  path: string;
  /** Holds only this file. Delete it if the receipt was never shared. */
  directory: string;
  /** The page's width divided by its height. */
  aspectRatio: number;
}

export async function exportReceiptPdf(context: PdfContext, sale: SaleDetail): Promise<ReceiptPdf> {
  const receipt = buildReceipt(sale, await loadDocumentContext(context));
  return writeExport(context, async directory => {
    const path = `${directory}/${context.t('documents.receipt.fileName')}-${sale.receiptNo}.pdf`;
    await writePdfFile(context, receipt, path);
    return {path, directory, aspectRatio: receipt.pageWidth / receipt.pageHeight};
  });
}
