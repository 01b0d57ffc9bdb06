import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';

export function PasswordRecoveryWarning(): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner tone="warning" title={t('setup.recoveryTitle')} message={t('setup.recoveryMessage')} />
  );
}
