import type { InvitePreview } from '@everyroll/contract/invites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenSkeleton } from '@/components/ui/Skeleton';
import { useInvitePreview } from '@/hooks/use-events';
import { getErrorMessage } from '@/i18n/error-messages';
import { hasErrorStatus } from '@/services/api/api-error';

interface InviteLoaderProps {
  code: string;
  /** The button that leaves an invite that cannot be shown. */
  dismissal: { label: string; onPress: () => void };
  children: (preview: InvitePreview) => ReactNode;
}

/** Shows an invite once its preview is loaded. A 404 takes precedence over cached data. */
export function InviteLoader({ code, dismissal, children }: InviteLoaderProps) {
  const { t } = useTranslation('events');
  const { data: preview, error, refetch } = useInvitePreview(code);

  if (hasErrorStatus(error, 404)) {
    return (
      <EmptyState
        tone="warning"
        icon="link-variant-off"
        title={t('join.invalidTitle')}
        message={getErrorMessage(error)}
      >
        <Button variant="inverse" {...dismissal} />
      </EmptyState>
    );
  }
  if (preview) return children(preview);
  if (error) {
    return (
      <ErrorState error={error} onRetry={() => void refetch()}>
        <Button isCompact variant="text" {...dismissal} />
      </ErrorState>
    );
  }
  return <ScreenSkeleton />;
}
