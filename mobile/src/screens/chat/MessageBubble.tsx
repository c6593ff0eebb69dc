import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/use-formatters';
import type { TimelineEntry } from '@/services/chat/chat-timeline';
import { TONES } from '@/styles/colors';
import { SIZES } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

const AVATAR_SIZE = 32;

interface MessageBubbleProps {
  entry: TimelineEntry;
  timeZone: string;
  isOwn: boolean;
  /** The first of several consecutive messages from one sender shows their name and avatar. */
  startsGroup: boolean;
  avatarUrl: string | null;
  onPress: () => void;
}

function getBubbleColors({ pending }: TimelineEntry, isOwn: boolean) {
  if (pending) return pending.failureMessage ? TONES.danger : TONES.accent;
  return isOwn
    ? ({ background: 'accent', foreground: 'onAccent' } as const)
    : ({ background: 'placeholder', foreground: 'text' } as const);
}

export function MessageBubble({
  entry,
  timeZone,
  isOwn,
  startsGroup,
  avatarUrl,
  onPress,
}: MessageBubbleProps) {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const { formatTime } = useFormatters(timeZone);
  const { background, foreground } = getBubbleColors(entry, isOwn);
  const { text, message, pending } = entry;
  const sender = !isOwn && message ? message.senderName : t('you');
  const status = pending
    ? t(pending.failureMessage ? 'failed' : 'pending')
    : formatTime(entry.timestamp);
  const showsSender = startsGroup && !isOwn;
  return (
    <View style={[styles.row, isOwn && styles.ownRow, startsGroup && styles.groupStart]}>
      <View style={styles.avatar}>
        {showsSender && <Avatar user={{ displayName: sender, avatarUrl }} size={AVATAR_SIZE} />}
      </View>
      <Touchable
        aria-label={t('bubbleLabel', { sender, text, status })}
        onPress={onPress}
        onLongPress={onPress}
        style={[styles.bubble, { backgroundColor: colors[background] }]}
      >
        {showsSender && (
          <AppText variant="label" color="accentText" numberOfLines={1}>
            {sender}
          </AppText>
        )}
        <View style={styles.content}>
          <AppText color={foreground} style={styles.text}>
            {text}
          </AppText>
          <AppText
            variant="caption"
            color={isOwn ? foreground : 'textSecondary'}
            style={styles.status}
          >
            {status}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, paddingTop: 3 },
  ownRow: { justifyContent: 'flex-end' },
  groupStart: { paddingTop: 12 },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    maxWidth: '80%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 22,
  },
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  text: { flexShrink: 1 },
  status: { marginLeft: 'auto' },
});
