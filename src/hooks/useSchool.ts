import type {UseQueryResult} from '@tanstack/react-query';
import type {School} from '../models/entities';
import {getSchool} from '../services/schoolService';
import {useDataQuery} from './useDataQuery';

export function useSchool(): UseQueryResult<School> {
  return useDataQuery(['school'], ({db}) => getSchool(db));
}
