import {useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {usePolling} from '../hooks/usePolling';
import {getClockReading, isSessionExpired, type ClockReading} from '../services/adminSession';
import {createRequiredContext} from './createRequiredContext';
import {useDataStore} from './DataContext';
import {usePlatform} from './PlatformContext';

const EXPIRY_POLL_INTERVAL_MILLISECONDS = 1_000;

interface AdminSession {
  isUnlocked: boolean;
  /** Call only after the password has been verified. */
  unlockSession: () => void;
  lockSession: () => void;
  /** Records use of an admin screen. Returns false when the session is locked or has expired. */
  extendSession: () => boolean;
}

const [AdminSessionContext, useAdminSession] =
  createRequiredContext<AdminSession>('AdminSessionContext');

export {useAdminSession};

export function AdminSessionProvider({children}: {children: ReactNode}): ReactElement {
  const {clock} = usePlatform();
  const {state} = useDataStore();
  // The admin who finishes the wizard has just chosen the password, and is not asked for it again.
  const [isUnlocked, setIsUnlocked] = useState(state.status === 'ready' && !!state.isNewInstall);
  const lastActivityRef = useRef<ClockReading | null>(isUnlocked ? getClockReading(clock) : null);

  const unlockSession = useCallback(() => {
    lastActivityRef.current = getClockReading(clock);
    setIsUnlocked(true);
  }, [clock]);

  const lockSession = useCallback(() => {
    lastActivityRef.current = null;
    setIsUnlocked(false);
  }, []);

  const lockExpiredSession = useCallback(() => {
    if (lastActivityRef.current && isSessionExpired(lastActivityRef.current, clock)) {
      lockSession();
    }
  }, [clock, lockSession]);

  const extendSession = useCallback(() => {
    lockExpiredSession();
    if (lastActivityRef.current === null) {
      return false;
    }
    lastActivityRef.current = getClockReading(clock);
    return true;
  }, [clock, lockExpiredSession]);

  usePolling(lockExpiredSession, EXPIRY_POLL_INTERVAL_MILLISECONDS);

  const session = useMemo(
    () => ({isUnlocked, unlockSession, lockSession, extendSession}),
    [isUnlocked, unlockSession, lockSession, extendSession],
  );
  return <AdminSessionContext value={session}>{children}</AdminSessionContext>;
}
