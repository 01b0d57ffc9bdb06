import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {Banner} from '../../../components/Banner';
import {DetailRow} from '../../../components/DetailRow';
import {QueryContent} from '../../../components/QueryContent';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScrollBody} from '../../../components/ScrollBody';
import {StatusCard} from '../../../components/StatusCard';
import {useBackupStatus} from '../../../hooks/useBackupStatus';
import {useFormatter} from '../../../hooks/useFormatter';
import {describeBackupAge} from '../../../i18n/describeBackupStatus';
import type {BackupStatus} from '../../../services/backup/backupStatus';
import {InvalidBackupError} from '../../../services/backup/errors';
import {RestoreOptions} from '../../restore/components/RestoreOptions';
import {describeStorageFailure, type Notice} from '../backupMessages';

function describeFailure(t: TFunction, error: unknown): Notice {
  return error instanceof InvalidBackupError
    ? {title: t('backup.failed'), message: t('backup.checkFailed')}
    : describeStorageFailure(t, error, t('backup.failed'));
}

function StatusSummary({status}: {status: BackupStatus}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime, formatNumber} = useFormatter();
  const {isOverdue, hasChanges, lastBackupAt, saleCount, topUpCount} = status;
  const recentTone = hasChanges ? 'primary' : 'success';
  return (
    <>
      <StatusCard
        icon={isOverdue ? 'warning' : 'shield-checkmark'}
        tone={isOverdue ? 'warning' : recentTone}
        title={describeBackupAge(t, status)}
        message={t(hasChanges || isOverdue ? 'backup.status.advice' : 'backup.status.upToDate')}
      />
      <RowGroup>
        {lastBackupAt !== null && (
          <DetailRow label={t('backup.status.lastBackup')} value={formatDateTime(lastBackupAt)} />
        )}
        <DetailRow label={t('backup.status.unsavedSales')} value={formatNumber(saleCount)} />
        <DetailRow label={t('backup.status.unsavedTopUps')} value={formatNumber(topUpCount)} />
      </RowGroup>
    </>
  );
}

interface BackupOverviewProps {
  /** The failure of the last attempt, or null. */
  error: unknown;
  onStart: () => void;
}

export function BackupOverview({error, onStart}: BackupOverviewProps): ReactElement {
  const {t} = useTranslation();
  const statusQuery = useBackupStatus();
  return (
    <Screen
      header={<ScreenHeader title={t('backup.title')} />}
      footer={<AppButton label={t('backup.start')} icon="archive-outline" onPress={onStart} />}>
      <QueryContent query={statusQuery}>
        {status => (
          <ScrollBody>
            {error ? <Banner tone="danger" {...describeFailure(t, error)} /> : null}
            <StatusSummary status={status} />
            <RestoreOptions />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
