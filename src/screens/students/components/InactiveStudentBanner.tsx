import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {Banner} from '../../../components/Banner';
import type {Student} from '../../../models/entities';
import {useRootNavigation} from '../../../navigation/useRootNavigation';

/** Shows nothing for an active student. */
export function InactiveStudentBanner({student}: {student: Student}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  if (student.active) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('students.detail.inactiveTitle')}
      message={t('students.detail.inactiveMessage')}
      trailing={
        <AppButton
          label={t('students.detail.inactiveAction')}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('StudentForm', {studentId: student.id})}
        />
      }
    />
  );
}
