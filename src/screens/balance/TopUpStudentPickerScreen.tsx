import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootScreenProps} from '../../navigation/routes';
import {StudentList} from '../students/components/StudentList';

export function TopUpStudentPickerScreen({
  navigation,
}: RootScreenProps<'TopUpStudentPicker'>): ReactElement {
  const {t} = useTranslation();
  return (
    <StudentList
      title={t('balance.topUp.title')}
      isPicker
      onSelect={student => navigation.navigate('TopUp', {studentId: student.id})}
    />
  );
}
