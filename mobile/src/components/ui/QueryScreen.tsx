import type { ReactNode } from 'react';

import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { BackHeader } from './BackHeader';
import { OfflineBanner } from './OfflineBanner';
import { PageTitle } from './PageTitle';
import { QueryView, type QueryViewProps } from './QueryView';
import { Screen } from './Screen';

interface QueryScreenProps<Data> extends QueryViewProps<Data> {
  title: string;
  subtitle?: string;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
}

/** A titled screen that shows one query, with pull to refresh and all of the query's states. */
export function QueryScreen<Data>({
  title,
  subtitle,
  actions,
  ...viewProps
}: QueryScreenProps<Data>) {
  const { data, refetch } = viewProps.query;
  return (
    <Screen header={<BackHeader>{actions}</BackHeader>} pullToRefresh={usePullToRefresh(refetch)}>
      <PageTitle title={title} subtitle={subtitle} />
      {data !== undefined && <OfflineBanner />}
      <QueryView {...viewProps} />
    </Screen>
  );
}
