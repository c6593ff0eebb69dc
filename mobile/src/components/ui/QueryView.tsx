import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

export interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
  /** The query is only one part of its screen, so its error is a banner. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, even if stale; without data, its error or loading state. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  isInline,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return (
      <ErrorState isInline={isInline} error={query.error} onRetry={() => void query.refetch()} />
    );
  return skeleton;
}
