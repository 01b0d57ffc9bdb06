import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ErrorState} from './ErrorState';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';
import {ListSkeleton} from './Skeleton';

interface QueryScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** Returns the whole `Screen`, whose header and footer can then depend on the data. */
  children: (data: Data) => ReactElement;
}

/** Unlike `QueryContent`, a failed reload keeps the content mounted, and with it the typed text. */
export function QueryScreen<Data>({title, query, children}: QueryScreenProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <ListSkeleton />
      )}
    </Screen>
  );
}
