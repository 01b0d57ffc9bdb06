import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {usePasswordGuard} from '../context/PasswordGuardContext';
import {getErrorMessage} from '../i18n/getErrorMessage';
import {LockedOutError, WrongPasswordError} from '../models/errors';

const COUNTDOWN_INTERVAL_MILLISECONDS = 500;

export interface PasswordFeedback {
  /** Positive while password entry is blocked. */
  lockoutSeconds: number;
  isLockedOut: boolean;
  /** The message for the password field. */
  fieldError: string | undefined;
  /** `error` when it is not about the password, for an `ErrorBanner`; otherwise null. */
  otherError: unknown;
}

/** Interprets the `error` of an action that verifies a password, and counts a lockout down. */
export function usePasswordFeedback(error: unknown): PasswordFeedback {
  const {t} = useTranslation();
  const guard = usePasswordGuard();
  const {data: lockoutSeconds = 0, refetch} = useQuery({
    queryKey: ['lockoutSeconds'],
    queryFn: () => guard.getLockoutSeconds(),
    refetchInterval: query => (query.state.data ? COUNTDOWN_INTERVAL_MILLISECONDS : false),
  });

  useEffect(() => {
    if (error instanceof LockedOutError) {
      void refetch();
    }
  }, [error, refetch]);

  const isWrongPassword = error instanceof WrongPasswordError;
  return {
    lockoutSeconds,
    isLockedOut: lockoutSeconds > 0,
    fieldError: isWrongPassword ? getErrorMessage(t, error) : undefined,
    otherError: isWrongPassword || error instanceof LockedOutError ? null : error,
  };
}
