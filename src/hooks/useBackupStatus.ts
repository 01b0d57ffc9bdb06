import type {UseQueryResult} from '@tanstack/react-query';
import {getBackupStatus, type BackupStatus} from '../services/backup/backupStatus';
import {useDataQuery} from './useDataQuery';
import {useToday} from './useToday';

/** The day is part of the key, so that the age advances on a screen that stays open overnight. */
export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useDataQuery(['backupStatus', useToday()], ({db, clock}) => getBackupStatus(db, clock), {
    keepsPreviousData: true,
  });
}
