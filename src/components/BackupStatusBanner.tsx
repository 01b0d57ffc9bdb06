import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useBackupStatus} from '../hooks/useBackupStatus';
import {useFormatter} from '../hooks/useFormatter';
import {describeBackupAge, describeUnsavedChanges} from '../i18n/describeBackupStatus';
import {getDay} from '../utils/calendar';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {Icon} from './Icon';

/** At the default font size. Below it, the action's label would squeeze the message. */
const ACTION_LABEL_MIN_WIDTH = 360;

/** Shows nothing until the status has loaded. The screen around it reports a failed read. */
export function BackupStatusBanner({onPress}: {onPress: () => void}): ReactElement | null {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const {width, fontScale} = useWindowDimensions();
  const status = useBackupStatus().data;
  if (!status) {
    return null;
  }
  const {isOverdue, lastBackupAt} = status;
  const tone = isOverdue ? 'warning' : 'primary';
  const hasActionLabel = isOverdue && width / fontScale >= ACTION_LABEL_MIN_WIDTH;
  const changes = describeUnsavedChanges(t, status);
  return (
    <AppPressable onPress={() => onPress()}>
      <Banner
        tone={tone}
        icon={isOverdue ? 'warning' : 'shield-checkmark'}
        title={describeBackupAge(t, status)}
        message={lastBackupAt ? `${formatDay(getDay(lastBackupAt))} · ${changes}` : changes}
        trailing={
          hasActionLabel ? (
            <AppText variant="bodyStrong" color={tone}>
              {t('backup.status.action')}
            </AppText>
          ) : (
            <Icon name="chevron-forward" size={18} color={tone} />
          )
        }
      />
    </AppPressable>
  );
}
