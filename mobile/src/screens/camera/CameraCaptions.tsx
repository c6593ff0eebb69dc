import type { Event } from '@everyroll/contract/events';
import { getEventStatus } from '@everyroll/contract/rules/event-window';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useEventConsent } from '@/hooks/use-auto-send';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatPlaybackTime } from '@/i18n/formatters';
import type { ColorName } from '@/styles/colors';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

const REFRESH_INTERVAL_MS = 500;

function Caption(props: { icon: IconName; iconColor?: ColorName; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      <Icon name={props.icon} size={18} color={props.iconColor ?? 'onMedia'} />
      <AppText
        variant="label"
        color="onMedia"
        maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        numberOfLines={3}
        style={styles.text}
      >
        {props.text}
      </AppText>
    </View>
  );
}

interface CameraCaptionsProps {
  event: Event;
  recordingStartedAt: number | null;
  isMuted: boolean;
}

/** Says where the next shot goes, and how long the recording has run. */
export function CameraCaptions({ event, recordingStartedAt, isMuted }: CameraCaptionsProps) {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const { wifiOnly } = useEventConsent(event).preferences;
  const status = getEventStatus(event, recordingStartedAt ?? now);
  const isLive = status === 'live';
  return (
    <View style={styles.captions}>
      {recordingStartedAt !== null && (
        <Caption
          icon="record"
          iconColor="dangerOnMedia"
          text={formatPlaybackTime(Math.max(0, Math.floor((now - recordingStartedAt) / 1000)))}
        />
      )}
      {isMuted && <Caption icon="microphone-off" text={t('muted')} />}
      <Caption
        icon={isLive ? 'cloud-upload-outline' : 'lock-outline'}
        text={t(`destination.${isLive && wifiOnly ? 'wifi' : status}`, { title: event.title })}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  captions: { alignItems: 'center', gap: 8, pointerEvents: 'none' },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.banner,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    backgroundColor: colors.glass,
  },
  text: { flexShrink: 1 },
}));
