import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../i18n/getErrorMessage';
import {Banner} from './Banner';

/** Shows the failure of an action, or nothing while `error` is null. */
export function ErrorBanner({error}: {error: unknown}): ReactElement | null {
  const {t} = useTranslation();
  return error ? <Banner tone="danger" message={getErrorMessage(t, error)} /> : null;
}
