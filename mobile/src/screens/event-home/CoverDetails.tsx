import type { Event } from '@everyroll/contract/events';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AutoSendChip } from '@/components/auto-send/AutoSendChip';
import { CoverScrim } from '@/components/events/CoverScrim';
import { EventHeadline } from '@/components/events/EventHeadline';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useMembers } from '@/hooks/use-events';
import { useRootNavigation } from '@/navigation/root-stack';
import { RADII, SIZES } from '@/styles/metrics';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

import { PublicAlbumChip } from './PublicAlbumChip';

const AVATAR_COUNT = 3;
/** In a shorter window, a long title would push the photos off the screen. */
const MIN_FULL_TITLE_WINDOW_HEIGHT = 760;

export function CoverDetails({ event }: { event: Event }) {
  const { t } = useTranslation('events');
  const navigation = useRootNavigation();
  const { height, fontScale } = useWindowDimensions();
  const isWindowShort = height / fontScale < MIN_FULL_TITLE_WINDOW_HEIGHT;
  const eventId = event.id;
  const { data: members = [] } = useMembers(eventId);
  const memberCountLabel = t('memberCount', { count: event.memberCount });
  return (
    <View style={styles.details}>
      <CoverScrim />
      <View style={styles.row}>
        <View style={styles.headline}>
          <EventHeadline event={event} maxTitleLineCount={isWindowShort ? 2 : undefined} />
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
      <View style={[styles.row, styles.wrapping]}>
        <AutoSendChip event={event} />
        {(event.isPublic || event.hasWall) && <PublicAlbumChip event={event} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SIZES.margin, paddingTop: 4, paddingBottom: RADII.sheet + 14 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  wrapping: { flexWrap: 'wrap' },
  headline: { flex: 1 },
  members: { minHeight: SIZES.touchTarget, paddingRight: 8 },
  avatars: { flexDirection: 'row', gap: 2 },
});
