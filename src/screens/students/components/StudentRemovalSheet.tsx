import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useShowToast} from '../../../context/ToastContext';
import {useWriteAction} from '../../../hooks/useWriteAction';
import type {Student} from '../../../models/entities';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {deleteOrDeactivateStudent} from '../../../services/studentService';
import {BalanceLeftBanner} from './BalanceLeftBanner';

interface StudentRemovalSheetProps {
  student: Student;
  kind: 'delete' | 'deactivate';
  onClose: () => void;
}

export function StudentRemovalSheet({
  student,
  kind,
  onClose,
}: StudentRemovalSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const {name} = student;
  const removal = useWriteAction(async context => {
    const outcome = await deleteOrDeactivateStudent(context, student.id);
    showToast(t(`students.${outcome}`, {name}));
    onClose();
    if (outcome === 'deleted') {
      navigation.goBack();
    }
  });
  return (
    <ConfirmSheet
      title={t(`students.${kind}.title`, {name})}
      message={t(`students.${kind}.message`)}
      confirmLabel={t(`students.${kind}.confirm`)}
      confirmVariant="destructive"
      isPending={removal.isPending}
      error={removal.error}
      onConfirm={removal.run}
      onCancel={onClose}>
      <BalanceLeftBanner balance={student.balance} />
    </ConfirmSheet>
  );
}
