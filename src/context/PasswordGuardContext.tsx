import {useState, type ReactElement, type ReactNode} from 'react';
import type {Db} from '../database/db';
import {createPasswordGuard, type PasswordGuard} from '../services/passwordService';
import {createRequiredContext} from './createRequiredContext';
import {usePlatform} from './PlatformContext';

const [PasswordGuardContext, usePasswordGuard] =
  createRequiredContext<PasswordGuard>('PasswordGuardContext');

export {usePasswordGuard};

interface PasswordGuardProviderProps {
  deviceDb: Db;
  children: ReactNode;
}

/** One guard, and so one lockout, serves every password prompt. */
export function PasswordGuardProvider({
  deviceDb,
  children,
}: PasswordGuardProviderProps): ReactElement {
  const {clock, crypto} = usePlatform();
  const [guard] = useState(() => createPasswordGuard({deviceDb, clock, crypto}));
  return <PasswordGuardContext value={guard}>{children}</PasswordGuardContext>;
}
