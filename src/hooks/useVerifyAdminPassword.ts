import {useServiceContext} from '../context/DataContext';
import {usePasswordGuard} from '../context/PasswordGuardContext';
import {getPasswordCredentials} from '../services/passwordService';

/** Returns a function that rejects unless given the admin password. It opens no session. */
export function useVerifyAdminPassword(): (password: string) => Promise<void> {
  const {db} = useServiceContext();
  const guard = usePasswordGuard();
  return async password => guard.verifyPassword(await getPasswordCredentials(db), password);
}
