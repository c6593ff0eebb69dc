import { StyleSheet, View } from 'react-native';

import { CardSkeleton } from '@/components/ui/Skeleton';
import { useRecaps } from '@/hooks/use-recaps';
import type { EventTabProps } from '@/screens/event-home/event-tab-props';
import { QueryTab } from '@/screens/event-home/QueryTab';

import { FilmCard } from './FilmCard';
import { RecapStatusCard } from './RecapStatusCard';

const RECAP_KINDS = ['group', 'personal'] as const;

export function RecapTab({ event, onScrollOffsetChange }: EventTabProps) {
  const query = useRecaps(event.id);
  return (
    <QueryTab
      query={query}
      onScrollOffsetChange={onScrollOffsetChange}
      skeleton={<CardSkeleton height={220} cardCount={2} />}
    >
      {(recaps) => (
        <View style={styles.cards}>
          {RECAP_KINDS.map((kind) => {
            const recap = recaps[kind];
            return (
              <View key={kind} style={styles.card}>
                {recap.status === 'ready' ? (
                  <FilmCard event={event} kind={kind} film={recap} />
                ) : (
                  <RecapStatusCard event={event} kind={kind} recap={recap} />
                )}
              </View>
            );
          })}
        </View>
      )}
    </QueryTab>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 20 },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
