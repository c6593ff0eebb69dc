import { BackHeader } from './BackHeader';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScreenSkeleton } from './Skeleton';

interface LoadingScreenProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
}

/** Takes the place of a whole screen while its query has no data. */
export function LoadingScreen({ query: { error, refetch } }: LoadingScreenProps) {
  return (
    <Screen header={<BackHeader />}>
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <ScreenSkeleton />}
    </Screen>
  );
}
