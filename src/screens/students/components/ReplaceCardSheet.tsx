import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useWriteAction} from '../../../hooks/useWriteAction';
import type {Student} from '../../../models/entities';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {replaceLostCard} from '../../../services/cardService';
import {getNewCardOffer} from '../getNewCardOffer';

interface ReplaceCardSheetProps {
  student: Student;
  onClose: () => void;
}

/** Both steps return a `ConfirmSheet`, so one modal stays mounted, as iOS requires. */
export function ReplaceCardSheet({student, onClose}: ReplaceCardSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const [isReplaced, setIsReplaced] = useState(false);
  const replacement = useWriteAction(async context => {
    await replaceLostCard(context, student.id);
    setIsReplaced(true);
  });

  function printCard(): void {
    onClose();
    navigation.navigate('CardPrinting', {preselection: [student.id]});
  }

  if (isReplaced) {
    return (
      <ConfirmSheet {...getNewCardOffer(t, student)} onConfirm={printCard} onCancel={onClose} />
    );
  }
  return (
    <ConfirmSheet
      title={t('students.replaceCard.title')}
      message={t('students.replaceCard.message', {name: student.name})}
      confirmLabel={t('students.replaceCard.confirm')}
      confirmVariant="destructive"
      isPending={replacement.isPending}
      error={replacement.error}
      onConfirm={replacement.run}
      onCancel={onClose}
    />
  );
}
