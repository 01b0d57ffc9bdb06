import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useDataQuery} from '../../hooks/useDataQuery';
import type {Student} from '../../models/entities';
import {resolveCard} from '../../services/cardService';
import {getStudent} from '../../services/studentService';

/** A scanned card, or a student whose number the admin typed. */
export type Payer = {cardPayload: string} | {studentId: number};

/** Reloads after a `paymentError`, which can mean that the balance on screen was outdated. */
export function usePayingStudent(payer: Payer, paymentError: unknown): UseQueryResult<Student> {
  const query = useDataQuery(['payingStudent', payer], context =>
    'cardPayload' in payer
      ? resolveCard(context, payer.cardPayload)
      : getStudent(context.db, payer.studentId),
  );
  const {refetch} = query;
  useEffect(() => {
    if (paymentError) {
      void refetch();
    }
  }, [paymentError, refetch]);
  return query;
}
