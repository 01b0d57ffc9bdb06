import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {Banner} from '../../../components/Banner';
import {ButtonGroup} from '../../../components/ButtonGroup';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {LeaveGuard} from '../../../components/LeaveGuard';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScrollBody} from '../../../components/ScrollBody';
import {StatusCard} from '../../../components/StatusCard';
import {usePlatform} from '../../../context/PlatformContext';
import {useWriteAction} from '../../../hooks/useWriteAction';
import type {Backup} from '../../../services/backup/createBackup';
import {recordBackupExport, saveBackup, shareBackup} from '../../../services/backup/exportBackup';
import {BackupContents} from './BackupContents';

export function BackupResult({backup}: {backup: Backup}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sharing} = usePlatform();
  const [status, setStatus] = useState<'ready' | 'shared' | 'saved'>('ready');
  const [isExportOffered, setIsExportOffered] = useState(true);
  const [isAskingOutcome, setIsAskingOutcome] = useState(false);

  function showCompletion(nextStatus: 'shared' | 'saved'): void {
    setStatus(nextStatus);
    setIsExportOffered(false);
    setIsAskingOutcome(false);
  }

  // One action serves both buttons, because the system shows one dialog at a time.
  const exportFile = useWriteAction(
    async ({db}, method: typeof shareBackup | typeof saveBackup) => {
      const outcome = await method(sharing, db, backup);
      if (outcome === 'unknown') {
        setIsAskingOutcome(true);
      } else if (outcome !== 'cancelled') {
        showCompletion(outcome === 'saved' ? 'saved' : 'shared');
      }
    },
  );
  const confirmShare = useWriteAction(async ({db}) => {
    await recordBackupExport(db, backup);
    showCompletion('shared');
  });

  const isExported = status !== 'ready';
  const exportButtons = (
    <ButtonGroup>
      <AppButton
        label={t('backup.share')}
        icon="share-social-outline"
        isDisabled={exportFile.isPending}
        onPress={() => exportFile.run(shareBackup)}
      />
      <AppButton
        label={t('backup.save')}
        icon="folder-outline"
        variant="tinted"
        isDisabled={exportFile.isPending}
        onPress={() => exportFile.run(saveBackup)}
      />
    </ButtonGroup>
  );
  const completionButtons = (
    <ButtonGroup>
      <AppButton label={t('common.done')} onPress={navigation.goBack} />
      <AppButton
        label={t('backup.exportAgain')}
        variant="tinted"
        onPress={() => setIsExportOffered(true)}
      />
    </ButtonGroup>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('backup.title')} />}
      footer={
        <>
          {exportFile.error ? (
            <Banner
              tone="danger"
              title={t('backup.exportFailed')}
              message={t('backup.exportFailedMessage')}
            />
          ) : null}
          {isExportOffered ? exportButtons : completionButtons}
        </>
      }>
      <ScrollBody>
        <StatusCard
          icon={isExported ? 'checkmark-circle' : 'shield-checkmark'}
          tone="success"
          title={t(`backup.${status}`)}
          message={t(`backup.${status}Message`)}
        />
        <BackupContents backup={backup} />
      </ScrollBody>
      <LeaveGuard
        isEnabled={!isExported}
        title={t('backup.leaveQuestion.title')}
        message={t('backup.leaveQuestion.message')}
        confirmLabel={t('backup.leaveQuestion.confirm')}
        cancelLabel={t('backup.leaveQuestion.cancel')}
      />
      {isAskingOutcome && (
        <ConfirmSheet
          title={t('backup.shareQuestion.title')}
          message={t('backup.shareQuestion.message')}
          confirmLabel={t('backup.shareQuestion.confirm')}
          cancelLabel={t('backup.shareQuestion.cancel')}
          isPending={confirmShare.isPending}
          error={confirmShare.error}
          onConfirm={confirmShare.run}
          onCancel={() => setIsAskingOutcome(false)}
        />
      )}
    </Screen>
  );
}
