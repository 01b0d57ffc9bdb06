import type {UseQueryResult} from '@tanstack/react-query';
import type {Student} from '../models/entities';
import {getStudent} from '../services/studentService';
import {useDataQuery} from './useDataQuery';

export function useStudent(studentId: number): UseQueryResult<Student> {
  return useDataQuery(['student', studentId], ({db}) => getStudent(db, studentId));
}
