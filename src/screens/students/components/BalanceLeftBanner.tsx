import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';

/** Warns about the money of a student who is being deactivated, or shows nothing for 0. */
export function BalanceLeftBanner({balance}: {balance: number}): ReactElement | null {
  const {t} = useTranslation();
  return balance > 0 ? (
    <Banner
      tone="warning"
      title={t('students.balanceLeftTitle', {balance})}
      message={t('students.balanceLeftMessage')}
    />
  ) : null;
}
