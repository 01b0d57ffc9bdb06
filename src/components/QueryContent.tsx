import type {ReactNode} from 'react';
import {ErrorState} from './ErrorState';
import {ListSkeleton} from './Skeleton';

interface QueryContentProps<Data> {
  query: {data: Data | undefined; error: unknown; refetch: () => unknown};
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading state, its error with a retry, or its data. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return query.data === undefined ? skeleton : children(query.data);
}
