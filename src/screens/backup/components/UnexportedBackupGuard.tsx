import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {CoverContext} from '../../../context/CoverContext';

/** Asks before the admin leaves with a backup that exists only inside the app. */
export function UnexportedBackupGuard(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      // The question must also appear when the admin leaves from the password prompt.
      <CoverContext value={false}>
        <ConfirmSheet
          title={t('backup.leaveQuestion.title')}
          message={t('backup.leaveQuestion.message')}
          confirmLabel={t('backup.leaveQuestion.confirm')}
          cancelLabel={t('backup.leaveQuestion.cancel')}
          confirmVariant="destructive"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      </CoverContext>
    )
  );
}
