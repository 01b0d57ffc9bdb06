import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootScreenProps} from '../../navigation/routes';
import {StudentList} from './components/StudentList';

export function StudentsScreen({navigation}: RootScreenProps<'Students'>): ReactElement {
  const {t} = useTranslation();
  return (
    <StudentList
      title={t('students.title')}
      onSelect={student => navigation.navigate('StudentDetail', {studentId: student.id})}
    />
  );
}
