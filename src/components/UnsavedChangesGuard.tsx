import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CoverContext} from '../context/CoverContext';
import {ConfirmSheet} from './ConfirmSheet';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Leaving during a save is the save's own navigation, and is not questioned. */
  isSaving: boolean;
}

/** Asks before the user leaves a form with unsaved changes. */
export function UnsavedChangesGuard({
  hasChanges,
  isSaving,
}: UnsavedChangesGuardProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaving, ({data}) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  return (
    // The question shows no data, and must appear when the user leaves from the password prompt.
    <CoverContext value={false}>
      <ConfirmSheet
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        confirmVariant="destructive"
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    </CoverContext>
  );
}
