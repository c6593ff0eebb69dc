import type { Event } from '@everyroll/contract/events';
import { useState, type ReactElement, type Ref } from 'react';
import { FlatList, Keyboard, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { useMembers } from '@/hooks/use-events';
import { useFormatters } from '@/hooks/use-formatters';
import type { TimelineEntry } from '@/services/chat/chat-timeline';
import { READABLE_COLUMN } from '@/styles/metrics';

import { DaySeparator } from './DaySeparator';
import { MessageBubble } from './MessageBubble';
import { MessageMenu } from './MessageMenu';

/** New messages scroll into view only while the reader is this close to the newest one. */
const POSITION_MAINTENANCE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  ref: Ref<FlatList<TimelineEntry>>;
  event: Event;
  entries: TimelineEntry[];
  /** Shown above the oldest message. */
  header: ReactElement | null;
  onOldestReached: () => void;
}

export function MessageList({ ref, event, entries, header, onOldestReached }: MessageListProps) {
  const { timeZone, membership } = event;
  const { formatDate } = useFormatters(timeZone);
  const { data: members } = useMembers(event.id);
  const [menu, setMenu] = useState<{ entry: TimelineEntry; isVisible: boolean }>();
  const newestFirst = [...entries].reverse();

  function openMenu(entry: TimelineEntry) {
    Keyboard.dismiss();
    setMenu({ entry, isVisible: true });
  }

  function renderEntry({ item: entry, index }: ListRenderItemInfo<TimelineEntry>) {
    const previousEntry = newestFirst[index + 1];
    const startsDay =
      !previousEntry || formatDate(previousEntry.timestamp) !== formatDate(entry.timestamp);
    return (
      <View>
        {startsDay && <DaySeparator timestamp={entry.timestamp} timeZone={timeZone} />}
        <MessageBubble
          entry={entry}
          timeZone={timeZone}
          isOwn={entry.senderId === membership.userId}
          startsGroup={startsDay || previousEntry.senderId !== entry.senderId}
          avatarUrl={members?.find(({ id }) => id === entry.senderId)?.avatarUrl ?? null}
          onPress={() => openMenu(entry)}
        />
      </View>
    );
  }

  return (
    <>
      {/* An inverted list stays anchored to the newest message when the keyboard resizes it. */}
      <FlatList
        ref={ref}
        inverted
        data={newestFirst}
        renderItem={renderEntry}
        initialNumToRender={20}
        ListFooterComponent={header}
        onEndReached={onOldestReached}
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
        contentContainerStyle={styles.content}
      />
      {menu && (
        <MessageMenu
          event={event}
          {...menu}
          onDismiss={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...READABLE_COLUMN, paddingHorizontal: 12, paddingVertical: 8 },
});
