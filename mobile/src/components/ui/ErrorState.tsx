import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/error-messages';
import { NetworkError } from '@/services/api/api-error';

import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  /** A banner, for when only one part of a screen has failed. */
  isInline?: boolean;
  /** Further buttons. */
  children?: ReactNode;
}

/** Takes the place of content that failed to load, whether offline or by an error. */
export function ErrorState({ error, onRetry, isInline, children }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  const Container = isInline ? Banner : EmptyState;
  return (
    <Container
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'errors.networkTitle' : 'errors.unexpectedTitle')}
      message={getErrorMessage(error)}
    >
      <Button
        isCompact={isInline}
        variant={isInline ? 'canvas' : 'secondary'}
        label={t('actions.retry')}
        onPress={onRetry}
      />
      {children}
    </Container>
  );
}
