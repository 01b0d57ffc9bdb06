import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {ClassFilter} from '../../../components/ClassFilter';
import {NoResultsState} from '../../../components/NoResultsState';
import {RowGroup} from '../../../components/RowGroup';
import {RowList} from '../../../components/RowList';
import {describeStudent} from '../../../i18n/describeStudent';
import type {Student} from '../../../models/entities';
import {createStudentIndex, filterStudents} from '../../../utils/search';
import type {StudentSelection} from '../useStudentSelection';
import {CheckboxRow} from './CheckboxRow';

interface StudentChecklistProps {
  selection: StudentSelection;
  query: string;
  onClearQuery: () => void;
  /** Scrolls with the list, above its filter. */
  preview: ReactNode;
}

/** A selection outlasts the search and the class filter, so that several classes can be combined. */
export function StudentChecklist({
  selection,
  query,
  onClearQuery,
  preview,
}: StudentChecklistProps): ReactElement {
  const {t} = useTranslation();
  const {candidates, isSelected, setSelected} = selection;
  const [className, setClassName] = useState<string | null>(null);
  const index = useMemo(() => createStudentIndex(candidates), [candidates]);
  const students = useMemo(
    () => filterStudents(index, {query, className}),
    [index, query, className],
  );

  function getSelectAllLabel(): string {
    if (query.trim() !== '') {
      return t('cards.selectResults');
    }
    return className === null ? t('cards.selectAll') : t('cards.selectClass', {className});
  }

  function resetFilters(): void {
    setClassName(null);
    onClearQuery();
  }

  function renderRow(student: Student): ReactElement {
    return (
      <CheckboxRow
        title={student.name}
        subtitle={describeStudent(t, student)}
        trailing={!student.active && <Badge label={t('common.inactive')} tone="neutral" />}
        isChecked={isSelected(student)}
        onChange={isChecked => setSelected([student], isChecked)}
      />
    );
  }

  const header = (
    <>
      {preview}
      <ClassFilter value={className} onChange={setClassName} />
      {students.length > 1 && (
        <RowGroup>
          <CheckboxRow
            title={getSelectAllLabel()}
            subtitle={t('cards.studentCount', {count: students.length})}
            isChecked={students.every(isSelected)}
            onChange={isChecked => setSelected(students, isChecked)}
          />
        </RowGroup>
      )}
    </>
  );

  return (
    <RowList
      // Remounts the list, so that a search shows its first match however far it was scrolled.
      key={query === '' ? 'all' : 'search'}
      items={students}
      renderRow={renderRow}
      header={header}
      emptyState={<NoResultsState onReset={resetFilters} />}
    />
  );
}
