import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { BackHeader } from './BackHeader';
import { OfflineBanner } from './OfflineBanner';
import { PageTitle } from './PageTitle';
import { QueryView, type QueryViewProps } from './QueryView';
import { Screen } from './Screen';

/** A titled screen that shows one query, with pull to refresh and all of the query's states. */
export function QueryScreen<Data>({
  title,
  subtitle,
  ...viewProps
}: QueryViewProps<Data> & { title: string; subtitle?: string }) {
  const { data, refetch } = viewProps.query;
  return (
    <Screen header={<BackHeader />} pullToRefresh={usePullToRefresh(refetch)}>
      <PageTitle title={title} subtitle={subtitle} />
      {data !== undefined && <OfflineBanner />}
      <QueryView {...viewProps} />
    </Screen>
  );
}
