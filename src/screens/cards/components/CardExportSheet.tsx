import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {ButtonGroup} from '../../../components/ButtonGroup';
import {ProgressBar} from '../../../components/ProgressBar';
import {Sheet} from '../../../components/Sheet';
import {SuccessMark} from '../../../components/SuccessMark';
import {usePlatform} from '../../../context/PlatformContext';
import {useAction} from '../../../hooks/useAction';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {getPdfErrorMessage} from '../../../i18n/getPdfErrorMessage';
import type {Student} from '../../../models/entities';
import {PDF_MIME_TYPE} from '../../../services/pdf/pdfExport';
import {SPACING} from '../../../theme/metrics';
import {describeCardOutput} from '../describeCardOutput';
import {useCardExport} from '../useCardExport';

const TITLE_KEYS = {
  preparing: 'cards.preparingTitle',
  ready: 'cards.readyTitle',
  error: 'cards.failedTitle',
} as const;

function ExportProgress(counts: {completedCount: number; totalCount: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <AppText variant="headline" color="primary" isTabular>
        {t('cards.progress', counts)}
      </AppText>
      <ProgressBar
        label={t('cards.preparingTitle')}
        fraction={counts.completedCount / counts.totalCount}
      />
      <AppText color="neutral">{t('cards.preparingMessage')}</AppText>
    </>
  );
}

function ExportResult({cardCount}: {cardCount: number}): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(t('cards.readyTitle'));
  return (
    <>
      <View style={styles.result}>
        <SuccessMark size={40} />
        <AppText variant="section" style={styles.resultText}>
          {describeCardOutput(t, cardCount)}
        </AppText>
      </View>
      <Banner
        tone="warning"
        icon="resize"
        title={t('cards.actualSizeTitle')}
        message={t('cards.actualSizeMessage')}
      />
    </>
  );
}

interface CardExportSheetProps {
  students: readonly Student[];
  onClose: () => void;
}

/** Prepares the PDF files while it is open, then offers to share them. */
export function CardExportSheet({students, onClose}: CardExportSheetProps): ReactElement {
  const {t} = useTranslation();
  const {sharing} = usePlatform();
  const {state, retry} = useCardExport(students);
  const share = useAction(async (paths: string[]) => {
    await sharing.shareFiles(paths, PDF_MIME_TYPE);
  });

  const footer = (
    <ButtonGroup>
      {state.status === 'ready' && (
        <AppButton
          label={t('documents.printOrShare')}
          icon="print-outline"
          isLoading={share.isPending}
          onPress={() => share.run(state.paths)}
        />
      )}
      {state.status === 'error' && (
        <AppButton label={t('common.retry')} icon="refresh" onPress={retry} />
      )}
      <AppButton
        label={t(state.status === 'ready' ? 'common.done' : 'common.cancel')}
        variant="tinted"
        onPress={onClose}
      />
    </ButtonGroup>
  );

  return (
    <Sheet title={t(TITLE_KEYS[state.status])} onClose={onClose} footer={footer}>
      {share.error !== null && <Banner tone="danger" message={t('documents.errors.share')} />}
      {state.status === 'preparing' && (
        <ExportProgress completedCount={state.completedCardCount} totalCount={students.length} />
      )}
      {state.status === 'ready' && <ExportResult cardCount={students.length} />}
      {state.status === 'error' && (
        <Banner tone="danger" message={getPdfErrorMessage(t, state.error)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  result: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  resultText: {flex: 1},
});
