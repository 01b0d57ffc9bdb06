import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ClassFilter} from '../../../components/ClassFilter';
import {SearchListScreen, type SelectionProps} from '../../../components/SearchListScreen';
import {useDataQuery} from '../../../hooks/useDataQuery';
import {useStudents} from '../../../hooks/useStudents';
import type {Student} from '../../../models/entities';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {resolveCard} from '../../../services/cardService';
import {getTotalBalance} from '../../../services/studentService';
import {createStudentIndex, filterStudents} from '../../../utils/search';
import {StudentRow} from './StudentRow';
import {TotalBalanceCard} from './TotalBalanceCard';

export function StudentList(selectionProps: SelectionProps<Student>): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const query = useStudents();
  const {data: totalBalance} = useDataQuery(['totalBalance'], ({db}) => getTotalBalance(db));
  const [className, setClassName] = useState<string | null>(null);
  const index = useMemo(() => createStudentIndex(query.data ?? []), [query.data]);

  return (
    <SearchListScreen
      {...selectionProps}
      query={query}
      searchPlaceholder={t('students.searchPlaceholder')}
      findMatches={searchText => filterStudents(index, {query: searchText, className})}
      summary={
        !selectionProps.isPicker &&
        totalBalance !== undefined && (
          <TotalBalanceCard totalBalance={totalBalance} studentCount={index.length} />
        )
      }
      filters={<ClassFilter value={className} onChange={setClassName} />}
      onResetFilters={() => setClassName(null)}
      renderRow={(student, onPress) => <StudentRow student={student} onPress={onPress} />}
      scanIcon="qr-code-outline"
      lookup={{
        title: t('students.scanCard'),
        hint: t('students.scanHint'),
        codeKinds: ['qr'],
        findItem: resolveCard,
        notFoundMessage: t('errors.notFound.student'),
      }}
      emptyState={{
        icon: 'people-outline',
        title: t('students.emptyTitle'),
        message: t('students.emptyMessage'),
      }}
      addAction={{label: t('students.add'), onPress: () => navigation.navigate('StudentForm')}}
    />
  );
}
