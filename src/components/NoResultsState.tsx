import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

/** Shown when a search or a filter hides every row. */
export function NoResultsState({onReset}: {onReset: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage')}
      action={{label: t('common.showAll'), onPress: onReset}}
    />
  );
}
