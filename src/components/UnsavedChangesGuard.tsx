import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LeaveGuard} from './LeaveGuard';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Leaving during a save is the save's own navigation, and is not questioned. */
  isSaving: boolean;
}

export function UnsavedChangesGuard({
  hasChanges,
  isSaving,
}: UnsavedChangesGuardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <LeaveGuard
      isEnabled={hasChanges && !isSaving}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
    />
  );
}
