import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/error-messages';
import { NetworkError } from '@/services/api/api-error';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Takes the place of content that failed to load, whether offline or by an error. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'errors.networkTitle' : 'errors.unexpectedTitle')}
      message={getErrorMessage(error)}
    >
      <Button variant="secondary" label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
