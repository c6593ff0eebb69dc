import type { Event } from '@everyroll/contract/events';
import { KeyboardAvoidingView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConsentGate } from '@/components/auto-send/ConsentGate';
import { EventLoader } from '@/components/events/EventLoader';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { useUnreadMessageCount } from '@/hooks/use-chat';
import type { ScreenProps } from '@/navigation/root-stack';
import { ChatTab } from '@/screens/chat/ChatTab';
import { GalleryTab } from '@/screens/gallery/GalleryTab';
import { RecapTab } from '@/screens/recap/RecapTab';
import { SubEventsTab } from '@/screens/sub-events/SubEventsTab';
import { createStylesHook } from '@/styles/theme';

import { CollapsibleCover } from './CollapsibleCover';
import { EventActions } from './EventActions';
import { EventNotices } from './EventNotices';
import { EVENT_TABS, EventTabBar, type EventTab } from './EventTabBar';
import { useCoverCollapse } from './use-cover-collapse';

interface EventHomeProps {
  event: Event;
  tab: EventTab;
  onSelectTab: (tab: EventTab) => void;
}

function EventHome({ event, tab, onSelectTab }: EventHomeProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const cover = useCoverCollapse(tab === 'chat');
  const unreadMessageCount = useUnreadMessageCount(event.id);
  const tabProps = { event, onScrollOffsetChange: cover.handleScrollOffsetChange };

  function showCover() {
    if (tab === 'chat') onSelectTab('gallery');
    cover.expandCover();
  }

  return (
    // The tabs pad for the home bar, and the keyboard covers that padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.canvas}
    >
      <LightStatusBar />
      <GestureDetector gesture={cover.dragGesture}>
        <View collapsable={false}>
          <CollapsibleCover event={event} isCollapsed={cover.isCollapsed} onExpand={showCover}>
            <EventActions event={event} isCompact={cover.isCollapsed} />
          </CollapsibleCover>
          <EventTabBar
            selectedTab={tab}
            unreadMessageCount={unreadMessageCount}
            onSelect={onSelectTab}
          />
          {/* Notices can leave the tab no height to scroll, so dragging them collapses the cover too. */}
          <SafeAreaView edges={['left', 'right']} style={cover.areNoticesHidden && styles.hidden}>
            <EventNotices event={event} />
          </SafeAreaView>
        </View>
      </GestureDetector>
      <SafeAreaView edges={['left', 'right']} style={styles.canvas}>
        {tab === 'gallery' && <GalleryTab {...tabProps} onCollapseCover={cover.collapseCover} />}
        {tab === 'subEvents' && (
          <SubEventsTab {...tabProps} onShowGallery={() => onSelectTab('gallery')} />
        )}
        {tab === 'chat' && <ChatTab {...tabProps} />}
        {tab === 'recap' && <RecapTab {...tabProps} />}
      </SafeAreaView>
      <ConsentGate event={event} />
    </KeyboardAvoidingView>
  );
}

export function EventHomeScreen({ route, navigation }: ScreenProps<'EventHome'>) {
  // In the browser, the parameter comes from the URL and can hold any text.
  const selectedTab = EVENT_TABS.find((tab) => tab === route.params.tab) ?? 'gallery';
  return (
    <EventLoader eventId={route.params.eventId}>
      {(event) => (
        <EventHome
          key={event.id}
          event={event}
          tab={selectedTab}
          onSelectTab={(tab) => navigation.setParams({ tab })}
        />
      )}
    </EventLoader>
  );
}

const useStyles = createStylesHook((colors) => ({
  canvas: { flex: 1, backgroundColor: colors.canvas },
  // In a browser, unmounting the view under the pointer would leave the drag unfinished.
  hidden: { display: 'none' },
}));
