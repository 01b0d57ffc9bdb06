import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {StudentAvatar} from '../../../components/StudentAvatar';
import {useFormatter} from '../../../hooks/useFormatter';
import {describeStudent} from '../../../i18n/describeStudent';
import type {Student} from '../../../models/entities';

interface StudentRowProps {
  student: Student;
  onPress?: () => void;
}

export function StudentRow({student, onPress}: StudentRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatRupiah} = useFormatter();
  const color = student.active ? 'text' : 'neutral';
  return (
    <ListRow
      leading={<StudentAvatar name={student.name} size={40} />}
      title={student.name}
      titleColor={color}
      subtitle={describeStudent(t, student)}
      value={formatRupiah(student.balance)}
      valueColor={color}
      valueCaption={student.active ? undefined : t('common.inactive')}
      onPress={onPress}
    />
  );
}
