import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {ButtonGroup} from '../../components/ButtonGroup';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {StatusCard} from '../../components/StatusCard';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../hooks/useAction';
import {getPdfErrorMessage} from '../../i18n/getPdfErrorMessage';
import type {RootScreenProps} from '../../navigation/routes';
import {PDF_MIME_TYPE} from '../../services/pdf/pdfExport';
import {describeCardOutput} from './describeCardOutput';
import {useCardExport} from './useCardExport';

function ExportProgress(counts: {completedCount: number; totalCount: number}): ReactElement {
  const {t} = useTranslation();
  const title = t('cards.preparingTitle');
  return (
    <StatusCard
      icon="card-outline"
      tone="primary"
      title={title}
      message={t('cards.preparingMessage')}>
      <ProgressBar label={title} fraction={counts.completedCount / counts.totalCount} />
      <AppText variant="row" color="primary" align="center" isTabular>
        {t('cards.progress', counts)}
      </AppText>
    </StatusCard>
  );
}

function ExportResult({cardCount}: {cardCount: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <StatusCard
        icon="checkmark-circle"
        tone="success"
        title={t('cards.readyTitle')}
        message={describeCardOutput(t, cardCount)}
      />
      <Banner
        tone="warning"
        icon="resize"
        title={t('cards.actualSizeTitle')}
        message={t('cards.actualSizeMessage')}
      />
    </>
  );
}

/**
 * Prepares the PDF files, then offers to share them. It is not a sheet, because iOS cannot dismiss
 * a modal beneath the share sheet when the admin session expires.
 */
export function CardExportScreen({navigation, route}: RootScreenProps<'CardExport'>): ReactElement {
  const {students} = route.params;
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
        // Done also leaves the picker, where Cancel returns to it.
        onPress={() => navigation.pop(state.status === 'ready' ? 2 : 1)}
      />
    </ButtonGroup>
  );

  return (
    <Screen header={<ScreenHeader title={t('cards.title')} />} footer={footer}>
      <ScrollBody>
        {share.error !== null && <Banner tone="danger" message={t('documents.errors.share')} />}
        {state.status === 'preparing' && (
          <ExportProgress completedCount={state.completedCardCount} totalCount={students.length} />
        )}
        {state.status === 'ready' && <ExportResult cardCount={students.length} />}
        {state.status === 'error' && (
          <StatusCard
            icon="alert-circle-outline"
            tone="danger"
            title={t('cards.failedTitle')}
            message={getPdfErrorMessage(t, state.error)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
