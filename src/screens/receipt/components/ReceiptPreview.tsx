import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {Banner} from '../../../components/Banner';
import {ScrollBody} from '../../../components/ScrollBody';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {getPdfErrorMessage} from '../../../i18n/getPdfErrorMessage';
import type {ReceiptPdfState} from '../useReceiptPdf';
import {ReceiptSkeleton} from './ReceiptSkeleton';
import {ReceiptViewer} from './ReceiptViewer';

function ReceiptFailure({error, onRetry}: {error: unknown; onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(t('receipt.failedTitle'));
  return (
    <ScrollBody isCentered>
      <Banner
        tone="warning"
        title={t('receipt.failedTitle')}
        message={getPdfErrorMessage(t, error)}
      />
      <AppButton label={t('common.retry')} icon="refresh" variant="text" onPress={onRetry} />
    </ScrollBody>
  );
}

interface ReceiptPreviewProps {
  state: ReceiptPdfState;
  onRetry: () => void;
}

export function ReceiptPreview({state, onRetry}: ReceiptPreviewProps): ReactElement {
  const isFocused = useIsFocused();
  const [viewerFailure, setViewerFailure] = useState<{error: unknown} | null>(null);
  const handleViewerError = useCallback((error: unknown) => setViewerFailure({error}), []);

  if (state.status === 'error') {
    return <ReceiptFailure error={state.error} onRetry={onRetry} />;
  }
  if (viewerFailure) {
    return <ReceiptFailure error={viewerFailure.error} onRetry={() => setViewerFailure(null)} />;
  }
  if (state.status === 'ready' && isFocused) {
    return <ReceiptViewer pdf={state.pdf} onError={handleViewerError} />;
  }
  return <ReceiptSkeleton />;
}
