import type {UseQueryResult} from '@tanstack/react-query';
import type {Student} from '../models/entities';
import {listStudents} from '../services/studentService';
import {useDataQuery} from './useDataQuery';

/** Every student, inactive ones included, ordered by name. */
export function useStudents(): UseQueryResult<Student[]> {
  return useDataQuery(['students'], ({db}) => listStudents(db));
}
