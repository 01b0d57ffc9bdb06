import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {Banner} from './Banner';

/** Counts a password lockout down, or shows nothing while `seconds` is 0. */
export function LockoutBanner({seconds}: {seconds: number}): ReactElement | null {
  const {t} = useTranslation();
  const title = seconds > 0 ? t('auth.lockedOutTitle') : undefined;
  // Only the title is announced: the message changes every second.
  useAnnouncement(title);
  if (title === undefined) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="time"
      title={title}
      message={t('auth.lockedOutMessage', {count: seconds})}
    />
  );
}
