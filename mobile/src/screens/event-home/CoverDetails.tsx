import type { Event } from '@everyroll/contract/events';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AutoSendChip } from '@/components/auto-send/AutoSendChip';
import { CoverScrim } from '@/components/events/CoverScrim';
import { EventHeadline } from '@/components/events/EventHeadline';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useEventSummary } from '@/hooks/use-event-summary';
import { useMembers } from '@/hooks/use-events';
import { useIsWindowShort } from '@/hooks/use-is-window-short';
import { useRootNavigation } from '@/navigation/root-stack';
import { RADII, SIZES } from '@/styles/metrics';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

import { PublicAlbumChip } from './PublicAlbumChip';

const AVATAR_COUNT = 3;

function MembersRow({ event }: { event: Event }) {
  const { t } = useTranslation('events');
  const navigation = useRootNavigation();
  const eventId = event.id;
  const { data: members = [] } = useMembers(eventId);
  const memberCountLabel = t('memberCount', { count: event.memberCount });

  return (
    <View style={[styles.row, styles.wrapping]}>
      <Touchable
        aria-label={memberCountLabel}
        onPress={() => navigation.navigate('Members', { eventId })}
        style={[styles.row, styles.members]}
      >
        <View style={styles.avatars}>
          {members.slice(0, AVATAR_COUNT).map((member) => (
            <Avatar key={member.id} user={member} size={26} />
          ))}
        </View>
        <AppText variant="label" color="onMedia" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
          {memberCountLabel}
        </AppText>
      </Touchable>
      <AppText variant="label" color="onMedia" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
        {t('itemCount', { count: event.mediaCount })}
      </AppText>
    </View>
  );
}

/** In a short window, the details take fewer lines so that the photos stay on the screen. */
export function CoverDetails({ event }: { event: Event }) {
  const { t } = useTranslation('events');
  const navigation = useRootNavigation();
  const isWindowShort = useIsWindowShort();
  const eventId = event.id;
  const summary = useEventSummary(event);
  return (
    <View style={[styles.details, isWindowShort && styles.compact]}>
      <CoverScrim />
      <View style={styles.row}>
        <View style={styles.headline}>
          <EventHeadline event={event} {...(isWindowShort && { maxTitleLineCount: 2, summary })} />
        </View>
        {event.recapStatus === 'ready' && (
          <IconButton
            variant="primary"
            icon="play"
            size={SIZES.button}
            label={t('home.playRecap')}
            onPress={() => navigation.navigate('RecapPlayer', { eventId, kind: 'group' })}
          />
        )}
      </View>
      {!isWindowShort && <MembersRow event={event} />}
      <View style={[styles.row, styles.wrapping]}>
        <AutoSendChip event={event} />
        {(event.isPublic || event.hasWall) && <PublicAlbumChip event={event} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SIZES.margin, paddingTop: 4, paddingBottom: RADII.sheet + 14 },
  compact: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  wrapping: { flexWrap: 'wrap' },
  headline: { flex: 1 },
  members: { minHeight: SIZES.touchTarget, paddingRight: 8 },
  avatars: { flexDirection: 'row', gap: 2 },
});
