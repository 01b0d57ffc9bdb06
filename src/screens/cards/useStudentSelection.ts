import {useMemo, useState} from 'react';
import type {Student} from '../../models/entities';

export type Preselection = readonly number[] | 'all';

export interface StudentSelection {
  /** Active students, after any that were preselected by id, which may be inactive. */
  candidates: Student[];
  selectedStudents: Student[];
  isSelected: (student: Student) => boolean;
  setSelected: (students: readonly Student[], isSelected: boolean) => void;
}

function listCandidates(students: readonly Student[], preselection: Preselection): Student[] {
  const preselectedIds = new Set(preselection === 'all' ? [] : preselection);
  return [
    ...students.filter(student => preselectedIds.has(student.id)),
    ...students.filter(student => student.active && !preselectedIds.has(student.id)),
  ];
}

export function useStudentSelection(
  students: readonly Student[],
  preselection: Preselection,
): StudentSelection {
  const candidates = useMemo(
    () => listCandidates(students, preselection),
    [students, preselection],
  );
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<number>>(
    () => new Set(preselection === 'all' ? candidates.map(student => student.id) : preselection),
  );
  const isSelected = (student: Student): boolean => selectedIds.has(student.id);

  function setSelected(changedStudents: readonly Student[], shouldSelect: boolean): void {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      changedStudents.forEach(({id}) => (shouldSelect ? nextIds.add(id) : nextIds.delete(id)));
      return nextIds;
    });
  }

  return {candidates, selectedStudents: candidates.filter(isSelected), isSelected, setSelected};
}
