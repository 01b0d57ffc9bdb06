import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {Banner} from '../../components/Banner';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {StatusCard} from '../../components/StatusCard';
import {useDataStore} from '../../context/DataContext';
import {useShowToast} from '../../context/ToastContext';
import {useAction} from '../../hooks/useAction';
import {UnusableDatabaseError} from '../../services/storage/errors';
import {describeStorageFailure, type Notice} from '../backup/backupMessages';
import {RestoreOptions} from '../restore/components/RestoreOptions';

const MESSAGE_KEYS = {
  missing: 'missing',
  uninitialized: 'damaged',
  noSchool: 'damaged',
  newerVersion: 'newerVersion',
} as const;

function describeFailure(t: TFunction, error: unknown): Notice {
  const title = t('restore.databaseError.title');
  return error instanceof UnusableDatabaseError
    ? {title, message: t(`restore.databaseError.${MESSAGE_KEYS[error.details.reason]}`)}
    : describeStorageFailure(t, error, title);
}

export function DatabaseErrorScreen(): ReactElement {
  const {t} = useTranslation();
  const {store, state} = useDataStore();
  const showToast = useShowToast();
  const retry = useAction(async () => {
    await store.open();
    if (store.getState().status === 'error') {
      showToast(t('restore.databaseError.retryFailed'), 'danger');
    }
  });
  const error = state.status === 'error' ? state.error : null;

  return (
    <Screen
      header={<ScreenHeader title={t('common.appName')} hasBackButton={false} />}
      footer={
        <AppButton
          label={t('common.retry')}
          icon="refresh"
          isLoading={retry.isPending}
          onPress={retry.run}
        />
      }>
      <ScrollBody>
        <StatusCard icon="alert-circle" tone="danger" {...describeFailure(t, error)} />
        <Banner
          tone="warning"
          title={t('restore.databaseError.keepApp')}
          message={t('restore.databaseError.keepAppMessage')}
        />
        <RestoreOptions />
      </ScrollBody>
    </Screen>
  );
}
