import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {Banner} from '../../../components/Banner';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScrollBody} from '../../../components/ScrollBody';
import {StatusCard} from '../../../components/StatusCard';
import {useDataStore} from '../../../context/DataContext';
import type {Action} from '../../../hooks/useAction';
import {InvalidBackupError} from '../../../services/backup/errors';
import {describeStorageFailure, type Notice} from '../../backup/backupMessages';

function describeFailure(t: TFunction, error: unknown): Notice {
  return error instanceof InvalidBackupError
    ? {title: t('restore.invalid'), message: t(`restore.causes.${error.details.cause}`)}
    : describeStorageFailure(t, error, t('restore.failed'));
}

/** Invites the admin to pick a file, or explains why the last one was refused. */
export function FileChoice({action}: {action: Action<[]>}): ReactElement {
  const {t} = useTranslation();
  const hasData = useDataStore().state.status !== 'empty';
  const {error} = action;
  const isRefused = error instanceof InvalidBackupError;
  return (
    <Screen
      header={<ScreenHeader title={t('restore.title')} />}
      footer={
        <AppButton
          label={t(isRefused ? 'restore.chooseAnother' : 'restore.chooseFile')}
          icon="folder-open-outline"
          isLoading={action.isPending}
          onPress={action.run}
        />
      }>
      {error ? (
        <ScrollBody>
          <StatusCard icon="alert-circle" tone="danger" {...describeFailure(t, error)} />
          {hasData && (
            <Banner tone="primary" icon="shield-checkmark" message={t('restore.unchanged')} />
          )}
        </ScrollBody>
      ) : (
        <ScrollBody>
          <StatusCard
            icon="time-outline"
            tone="success"
            title={t('restore.options.file')}
            message={t('restore.intro')}
          />
          <Banner tone="primary" icon="download-outline" message={t('restore.introHint')} />
          <Banner tone="primary" icon="shield-checkmark" message={t('restore.checkingMessage')} />
        </ScrollBody>
      )}
    </Screen>
  );
}
