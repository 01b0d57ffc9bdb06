import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {getLoadErrorMessage} from '../i18n/getErrorMessage';
import {EmptyState} from './EmptyState';
import {ScrollBody} from './ScrollBody';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that could not be loaded. */
export function ErrorState({error, onRetry}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(t('common.loadFailed'));
  return (
    <ScrollBody>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={getLoadErrorMessage(t, error)}
        action={{label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
      />
    </ScrollBody>
  );
}
