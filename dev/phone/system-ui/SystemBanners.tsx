import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconWell } from '@/components/ui/IconWell';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import type { SystemRequest } from '../../stand-ins/phone-state';
import type { SimulatedPhone } from '../start-phone';
import { usePolledValue } from '../use-polled-value';
import { PHONE_INSETS } from './SystemBars';

const BANNER_DURATION_MS = 6000;

const REQUEST_TITLES: Record<SystemRequest['type'], string> = {
  'copy-text': 'Copied. Tap to copy on this computer too',
  'share-text': 'Share sheet. Tap to copy',
  'share-file': 'Share sheet',
  'open-url': 'Tap to open in a new tab',
  'open-settings': 'Change permissions in the panel',
};

interface BannerProps {
  icon: IconName;
  title: string;
  body: string;
  onPress: () => void;
}

function Banner({ icon, title, body, onPress }: BannerProps) {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;

  function handlePress() {
    setIsVisible(false);
    onPress();
  }

  return (
    <Touchable onPress={handlePress} style={styles.banner}>
      <IconWell icon={icon} tone="accent" />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="bodySmall" color="textSecondary" numberOfLines={3}>
          {body}
        </AppText>
      </View>
    </Touchable>
  );
}

function completeRequest({ type, value }: SystemRequest) {
  if (type === 'open-url') window.open(value, '_blank', 'noopener');
  if (type === 'copy-text' || type === 'share-text') void navigator.clipboard.writeText(value);
}

/** Shows the latest notification, and the latest thing that the app handed to the system. */
export function SystemBanners({ phone: { store, controls } }: { phone: SimulatedPhone }) {
  const notification = usePolledValue(() => controls.listNotifications().at(-1));
  // A notification from before a reload has already had its banner.
  const [notificationAtMount] = useState(notification);
  const requests = useStore(store, (state) => state.systemRequests);
  const request = requests.at(-1);
  return (
    <>
      {notification && notification !== notificationAtMount && (
        <Banner
          key={notification.id + notification.body}
          icon="bell-outline"
          title={notification.title}
          body={notification.body}
          onPress={() => controls.tapNotification(notification.id)}
        />
      )}
      {request && (
        <Banner
          key={requests.length}
          icon="cellphone"
          title={REQUEST_TITLES[request.type]}
          body={request.value}
          onPress={() => completeRequest(request)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    position: 'absolute',
    top: PHONE_INSETS.top,
    left: 10,
    right: 10,
    padding: 14,
    gap: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.banner,
    backgroundColor: colors.block,
    boxShadow: '0 12px 40px rgba(2, 6, 23, 0.28)',
  },
  text: { flex: 1 },
}));
