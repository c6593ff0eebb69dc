import type { Event } from '@everyroll/contract/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { Screen } from '@/components/ui/Screen';
import { useEvent } from '@/hooks/use-events';
import { useRootNavigation } from '@/navigation/root-stack';
import { hasErrorStatus } from '@/services/api/api-error';

function UnavailableEvent() {
  const { t } = useTranslation('events');
  const navigation = useRootNavigation();
  return (
    <Screen header={<BackHeader />}>
      <EmptyState
        icon="calendar-remove-outline"
        title={t('home.unavailableTitle')}
        message={t('home.unavailableMessage')}
      >
        <Button
          variant="inverse"
          label={t('home.backToEvents')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Events' })}
        />
        <Button
          variant="secondary"
          label={t('menu.ownItems')}
          onPress={() => navigation.navigate('OwnMedia', {})}
        />
      </EmptyState>
    </Screen>
  );
}

interface EventLoaderProps {
  eventId: string;
  /** Renders the whole screen. */
  children: (event: Event) => ReactNode;
}

/** Shows a screen once its event is loaded. A 404 takes precedence over cached data. */
export function EventLoader({ eventId, children }: EventLoaderProps) {
  const query = useEvent(eventId);
  if (hasErrorStatus(query.error, 404)) return <UnavailableEvent />;
  return query.data ? children(query.data) : <LoadingScreen query={query} />;
}
