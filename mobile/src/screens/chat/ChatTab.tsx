import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type FlatList } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { useChatTimeline } from '@/hooks/use-chat';
import type { EventTabProps } from '@/screens/event-home/event-tab-props';
import type { TimelineEntry } from '@/services/chat/chat-timeline';
import { READABLE_COLUMN, SIZES } from '@/styles/metrics';

import { ChatComposer } from './ChatComposer';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageList } from './MessageList';

export function ChatTab({ event }: EventTabProps) {
  const { t } = useTranslation('chat');
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const { entries, historyQuery } = useChatTimeline(event.id);

  function loadEarlierMessages() {
    if (historyQuery.hasNextPage && !historyQuery.isFetching) void historyQuery.fetchNextPage();
  }

  const earlierButton = (
    <Button
      isCompact
      variant="text"
      label={t('loadEarlier')}
      isLoading={historyQuery.isFetchingNextPage}
      onPress={loadEarlierMessages}
    />
  );
  return (
    <>
      {entries.length > 0 ? (
        <MessageList
          ref={listRef}
          event={event}
          entries={entries}
          header={historyQuery.hasNextPage ? earlierButton : null}
          onOldestReached={loadEarlierMessages}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.status}>
          <QueryView query={historyQuery} skeleton={<ChatSkeleton />}>
            {() => (
              <EmptyState icon="chat-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
            )}
          </QueryView>
        </ScrollView>
      )}
      <ChatComposer
        eventId={event.id}
        onSend={() => listRef.current?.scrollToOffset({ offset: 0 })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { ...READABLE_COLUMN, flexGrow: 1, justifyContent: 'center', padding: SIZES.margin },
});
