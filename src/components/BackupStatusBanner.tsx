import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBackupStatus} from '../hooks/useBackupStatus';
import {useFormatter} from '../hooks/useFormatter';
import {describeBackupAge, describeUnsavedChanges} from '../i18n/describeBackupStatus';
import {getDay} from '../utils/calendar';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Banner} from './Banner';

/** Shows nothing until the status has loaded. The screen around it reports a failed read. */
export function BackupStatusBanner({onPress}: {onPress: () => void}): ReactElement | null {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const status = useBackupStatus().data;
  if (!status) {
    return null;
  }
  const {isOverdue, lastBackupAt} = status;
  const tone = isOverdue ? 'warning' : 'primary';
  const changes = describeUnsavedChanges(t, status);
  return (
    <AppPressable onPress={() => onPress()}>
      <Banner
        tone={tone}
        icon={isOverdue ? 'warning' : 'shield-checkmark'}
        title={describeBackupAge(t, status)}
        message={lastBackupAt ? `${formatDay(getDay(lastBackupAt))} · ${changes}` : changes}
        trailing={
          <AppText variant="bodyStrong" color={tone}>
            {t('backup.status.action')}
          </AppText>
        }
      />
    </AppPressable>
  );
}
