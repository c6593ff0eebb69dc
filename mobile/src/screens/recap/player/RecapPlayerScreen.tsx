import { useState } from 'react';

import { EventLoader } from '@/components/events/EventLoader';
import { Spinner } from '@/components/ui/Spinner';
import { StageScreen } from '@/components/ui/StageScreen';
import { useRecaps } from '@/hooks/use-recaps';
import type { ScreenProps } from '@/navigation/root-stack';

import { FilmPlayer } from './FilmPlayer';
import { PlaybackProblem } from './PlaybackProblem';

export function RecapPlayerScreen({ route }: ScreenProps<'RecapPlayer'>) {
  const { eventId } = route.params;
  // In a browser, the parameter comes from the URL.
  const kind = route.params.kind === 'personal' ? 'personal' : 'group';
  const query = useRecaps(eventId);
  const recap = query.data?.[kind];
  const [reloadCount, setReloadCount] = useState(0);

  function reloadFilm() {
    void query.refetch().then(() => setReloadCount((count) => count + 1));
  }

  return (
    <EventLoader eventId={eventId}>
      {(event) =>
        recap?.status === 'ready' ? (
          <FilmPlayer
            key={reloadCount}
            event={event}
            kind={kind}
            film={recap}
            onReload={reloadFilm}
          />
        ) : (
          <StageScreen title={event.title}>
            {query.isPending ? (
              <Spinner color="onMedia" />
            ) : (
              <PlaybackProblem problem={recap ? 'unavailable' : 'failed'} onRetry={reloadFilm} />
            )}
          </StageScreen>
        )
      }
    </EventLoader>
  );
}
