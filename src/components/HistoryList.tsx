import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../hooks/useFormatter';
import {useToday} from '../hooks/useToday';
import {getDay} from '../utils/calendar';
import {QueryContent} from './QueryContent';
import {RowList, type RowListProps} from './RowList';

interface HistoryListProps<Item> extends Pick<
  RowListProps<Item>,
  'renderRow' | 'header' | 'emptyState'
> {
  query: UseInfiniteQueryResult<Item[]>;
}

/** The rows of a `usePagedQuery`, grouped by day and loaded as the user scrolls. */
export function HistoryList<Item extends {id: number; createdAt: string}>({
  query,
  ...listProps
}: HistoryListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const today = useToday();

  function getSectionTitle(item: Item): string {
    const day = getDay(item.createdAt);
    return day === today ? t('common.today') : formatDay(day, 'long');
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <QueryContent query={query}>
      {items => (
        <RowList
          items={items}
          getSectionTitle={getSectionTitle}
          onEndReached={loadNextPage}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}
