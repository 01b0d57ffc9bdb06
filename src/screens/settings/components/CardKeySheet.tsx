import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AdminPasswordField} from '../../../components/AdminPasswordField';
import {Banner} from '../../../components/Banner';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {usePasswordFeedback} from '../../../hooks/usePasswordFeedback';
import {useVerifyAdminPassword} from '../../../hooks/useVerifyAdminPassword';
import {useWriteAction} from '../../../hooks/useWriteAction';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {regenerateCardKey} from '../../../services/cardService';

/** Regenerates the card key, then offers to print every card. */
export function CardKeySheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const verifyAdminPassword = useVerifyAdminPassword();
  const [password, setPassword] = useState('');
  const [isRegenerated, setIsRegenerated] = useState(false);
  const regenerate = useWriteAction(async context => {
    await verifyAdminPassword(password);
    await regenerateCardKey(context);
    setIsRegenerated(true);
  });
  const feedback = usePasswordFeedback(regenerate.error);

  function printAllCards(): void {
    onClose();
    navigation.navigate('CardPrinting', {preselection: 'all'});
  }

  if (isRegenerated) {
    return (
      <ConfirmSheet
        title={t('settings.cardKey.doneTitle')}
        message={t('settings.cardKey.doneMessage')}
        confirmLabel={t('settings.cardKey.printAll')}
        cancelLabel={t('settings.cardKey.later')}
        onConfirm={printAllCards}
        onCancel={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('settings.cardKey.title')}
      message={t('settings.cardKey.explanation')}
      confirmLabel={t('settings.cardKey.confirm')}
      confirmVariant="destructive"
      isConfirmDisabled={password === '' || feedback.isLockedOut}
      isPending={regenerate.isPending}
      error={feedback.otherError}
      onConfirm={regenerate.run}
      onCancel={onClose}>
      <Banner
        tone="warning"
        title={t('settings.cardKey.warningTitle')}
        message={t('settings.cardKey.warningMessage')}
      />
      <AdminPasswordField feedback={feedback} value={password} onChangeText={setPassword} />
    </ConfirmSheet>
  );
}
