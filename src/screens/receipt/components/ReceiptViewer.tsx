import {useEffect, useState, type ReactElement} from 'react';
import {usePlatform} from '../../../context/PlatformContext';
import type {ReceiptPdf} from '../../../services/pdf/receiptPdf';
import {useDeferredLeave} from '../useDeferredLeave';
import {ReceiptPaper} from './ReceiptPaper';

/** The viewer reports a loaded document before it has drawn the page. */
const DRAW_DELAY_MILLISECONDS = 250;
const LOAD_TIMEOUT_MILLISECONDS = 2_000;

type Outcome = {status: 'pending'} | {status: 'loaded'} | {status: 'failed'; error: unknown};

interface ReceiptViewerProps {
  pdf: ReceiptPdf;
  /** Called once the viewer can be unmounted. */
  onError: (error: unknown) => void;
}

/**
 * Unmounting react-native-pdf while it renders can crash the app on Android. The screen therefore
 * cannot be left until shortly after the viewer has loaded or failed, or until a timeout.
 */
export function ReceiptViewer({pdf, onError}: ReceiptViewerProps): ReactElement {
  const {PdfView} = usePlatform();
  const [outcome, setOutcome] = useState<Outcome>({status: 'pending'});
  const [isRendering, setIsRendering] = useState(true);

  useDeferredLeave(isRendering);

  useEffect(() => {
    const delay =
      outcome.status === 'pending' ? LOAD_TIMEOUT_MILLISECONDS : DRAW_DELAY_MILLISECONDS;
    const timer = setTimeout(() => setIsRendering(false), delay);
    return () => clearTimeout(timer);
  }, [outcome.status]);

  useEffect(() => {
    if (!isRendering && outcome.status === 'failed') {
      onError(outcome.error);
    }
  }, [isRendering, outcome, onError]);

  return (
    <ReceiptPaper aspectRatio={pdf.aspectRatio}>
      <PdfView
        path={pdf.path}
        onLoad={() => setOutcome({status: 'loaded'})}
        onError={error => setOutcome({status: 'failed', error})}
      />
    </ReceiptPaper>
  );
}
