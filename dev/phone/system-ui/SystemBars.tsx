import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

import { getPhoneTime } from '../../stand-ins/clock';
import type { NetworkCondition, PhoneStore } from '../../stand-ins/phone-state';
import { usePolledValue } from '../use-polled-value';

export const PHONE_INSETS = { top: 54, bottom: 28, left: 0, right: 0 };

const NETWORK_ICONS: Record<NetworkCondition, IconName> = {
  wifi: 'wifi',
  cellular: 'signal-cellular-3',
  airplane: 'airplane',
  hotspot: 'access-point',
  'wifi-without-internet': 'wifi-alert',
  ethernet: 'ethernet',
  vpn: 'vpn',
  unknown: 'help-network-outline',
};

/** expo-status-bar does nothing in a browser, so the bar takes its style from what is below it. */
function isOverMedia(): boolean {
  return document
    .elementsFromPoint(8, PHONE_INSETS.top / 2)
    .some(
      (element) =>
        element instanceof HTMLImageElement ||
        getComputedStyle(element).backgroundImage !== 'none' ||
        getComputedStyle(element).backgroundColor === 'rgb(0, 0, 0)',
    );
}

export function SystemBars({ store }: { store: PhoneStore }) {
  const network = useStore(store, (state) => state.network);
  const time = usePolledValue(() => format(getPhoneTime(store), 'H:mm'));
  const color = usePolledValue(isOverMedia) ? 'onMedia' : 'text';
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.statusBar}>
        <View style={styles.indicators}>
          <AppText variant="rowTitle" color={color}>
            {time}
          </AppText>
        </View>
        <View style={styles.cameraCutout} />
        <View style={styles.indicators}>
          <Icon name={NETWORK_ICONS[network]} size={18} color={color} />
          <View style={styles.battery}>
            <Icon name="battery-80" size={24} color={color} />
          </View>
        </View>
      </View>
      <View style={styles.homeBar} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none', justifyContent: 'space-between' },
  statusBar: { height: PHONE_INSETS.top, flexDirection: 'row', alignItems: 'center' },
  indicators: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  cameraCutout: { width: 112, height: 32, borderRadius: 16, backgroundColor: '#000000' },
  battery: { transform: [{ rotate: '90deg' }] },
  homeBar: {
    alignSelf: 'center',
    width: 134,
    height: 5,
    marginBottom: 8,
    borderRadius: 3,
    backgroundColor: '#64748B',
  },
});
