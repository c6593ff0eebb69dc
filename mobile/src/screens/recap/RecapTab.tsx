import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useRecaps } from '@/hooks/use-recaps';
import type { EventTabProps } from '@/screens/event-home/event-tab-props';
import { RADII, READABLE_COLUMN, SIZES } from '@/styles/metrics';

import { FilmCard } from './FilmCard';
import { RecapStatusCard } from './RecapStatusCard';

const RECAP_KINDS = ['group', 'personal'] as const;

export function RecapTab({ event, onScrollOffsetChange }: EventTabProps) {
  const query = useRecaps(event.id);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      // A keyboard must be able to scroll the cards even while they have no buttons.
      tabIndex={0}
      onScroll={({ nativeEvent }) => onScrollOffsetChange(nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      refreshControl={<RefreshControl {...pullToRefresh} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 24 }]}
    >
      <QueryView query={query} skeleton={<Skeleton blockCount={2} blockStyle={styles.skeleton} />}>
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
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...READABLE_COLUMN, paddingHorizontal: SIZES.margin, paddingTop: 8 },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 20 },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  skeleton: { height: 220, borderRadius: RADII.card },
});
