import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useShowToast} from '../../context/ToastContext';
import {useAction, type Action} from '../../hooks/useAction';
import {usePdfContext} from '../../hooks/usePdfContext';
import type {SaleDetail} from '../../models/entities';
import {PDF_MIME_TYPE} from '../../services/pdf/pdfExport';
import {exportReceiptPdf, type ReceiptPdf} from '../../services/pdf/receiptPdf';

/** A cashier who starts the next sale within this time causes no rendering at all. */
const RENDER_DELAY_MILLISECONDS = 600;

export type ReceiptPdfState =
  {status: 'loading'} | {status: 'ready'; pdf: ReceiptPdf} | {status: 'error'; error: unknown};

interface ReceiptPdfControls {
  state: ReceiptPdfState;
  retry: () => void;
  /** Renders the PDF first if it does not exist yet. */
  share: Action<[]>;
}

/** Renders the receipt once. Its file is deleted on unmount unless it was shared. */
export function useReceiptPdf(sale: SaleDetail): ReceiptPdfControls {
  const {t} = useTranslation();
  const context = usePdfContext();
  const {files, sharing} = usePlatform();
  const showToast = useShowToast();
  const [state, setState] = useState<ReceiptPdfState>({status: 'loading'});
  const exportRef = useRef<Promise<ReceiptPdf | null> | null>(null);
  const isSharedRef = useRef(false);

  /** Resolves to null after a failure, which is then in `state`. */
  const loadPdf = useCallback(() => {
    async function exportPdf(): Promise<ReceiptPdf | null> {
      setState({status: 'loading'});
      try {
        const pdf = await exportReceiptPdf(context, sale);
        setState({status: 'ready', pdf});
        return pdf;
      } catch (error) {
        exportRef.current = null;
        setState({status: 'error', error});
        return null;
      }
    }
    exportRef.current ??= exportPdf();
    return exportRef.current;
  }, [context, sale]);

  useEffect(() => {
    const timer = setTimeout(loadPdf, RENDER_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [loadPdf]);

  useEffect(() => {
    async function deleteUnsharedPdf(): Promise<void> {
      const pdf = await exportRef.current;
      if (pdf && !isSharedRef.current) {
        await files.deletePath(pdf.directory);
      }
    }
    // A file that cannot be deleted now expires with the other exports.
    return () => void deleteUnsharedPdf().catch(() => undefined);
  }, [files]);

  const share = useAction(async () => {
    isSharedRef.current = true;
    const pdf = await loadPdf();
    if (pdf) {
      await sharing
        .shareFiles([pdf.path], PDF_MIME_TYPE)
        .catch(() => showToast(t('documents.errors.share'), 'danger'));
    }
  });

  return {state, retry: () => void loadPdf(), share};
}
