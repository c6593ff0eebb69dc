import { readFile } from 'node:fs/promises';

import { pick } from 'es-toolkit';

import { resolveFile } from '@/device/phone/file-store';
import { createPhoneDevice } from '@/device/phone/phone-device';

import { nativeAuthentication, SecurityLevel } from '../doubles/authentication';
import { nativeCamera } from '../doubles/camera';
import { DateTimePickerAndroid, selectNativeTime } from '../doubles/date-time-picker';
import { buildSettings } from '../doubles/device-settings';
import { writeCacheFile } from '../doubles/file-system';
import { nativePicker } from '../doubles/image-picker';
import { addNativeAsset, nativeLibrary } from '../doubles/media-library';
import { createNetInfoState, setNetInfoState } from '../doubles/netinfo';
import { nativeNotifications, tapNativeNotification } from '../doubles/notifications';
import { Platform, setAppState } from '../doubles/react-native';
import { nativeServices } from '../doubles/system-services';
import {
  DEFAULT_SERVER_URL,
  type LaunchOptions,
  type PhoneControls,
  type TestPhone,
} from './test-phone';

export const PLATFORMS = ['ios', 'android'] as const;

const NETINFO_STATES = {
  wifi: createNetInfoState('wifi', true),
  'wifi-without-internet': createNetInfoState('wifi', false),
  hotspot: createNetInfoState('wifi', true, true),
  cellular: createNetInfoState('cellular', true),
  ethernet: createNetInfoState('ethernet', true),
  vpn: createNetInfoState('vpn', true),
  airplane: createNetInfoState('none', null),
  unknown: createNetInfoState('unknown', null),
};

const nativeControls: PhoneControls = {
  setPermission(name, status) {
    if (name === 'library') nativeLibrary.access = status;
    else if (name === 'notifications') nativeNotifications.permission = status;
    else nativeCamera.permissions[name] = status;
  },
  setForeground(isForeground) {
    if (Platform.OS === 'ios') setAppState('inactive');
    setAppState(isForeground ? 'active' : 'background');
  },
  setNetwork: (condition) => setNetInfoState(NETINFO_STATES[condition]),
  setOwnerCheckResult(result) {
    nativeAuthentication.isCancelled = result === 'failure';
    if (result === 'unavailable') nativeAuthentication.securityLevel = SecurityLevel.NONE;
  },
  openLink: (url) => nativeServices.urlListeners.forEach((listener) => listener({ url })),
  listSystemRequests: () => nativeServices.requests,
  tapNotification: tapNativeNotification,
  countNotifications: () => ({
    delivered: nativeNotifications.delivered.size,
    scheduled: nativeNotifications.scheduled.size,
  }),
  addAsset: ({ kind = 'photo', ...fields } = {}) => addNativeAsset({ ...fields, mediaType: kind }),
  addCapturedFile: async (file) =>
    writeCacheFile(`Camera/${file.name}`, new Uint8Array(await file.arrayBuffer())),
  readFile: (file) => readFile(new URL(resolveFile(file).uri)),
  selectFiles(files) {
    nativePicker.selection = files;
  },
  selectTime(input, hour, minute) {
    if (Platform.OS === 'android') {
      const buttons = input.findAllByType('Pressable');
      buttons.find(({ props }) => props['aria-label'].includes('time'))?.props.onPress();
    }
    const props = DateTimePickerAndroid.dialogProps ?? input.findByType('DateTimePicker').props;
    selectNativeTime(props, hour, minute);
  },
  showQrCode(text) {
    nativeCamera.qrCodeText = text;
  },
  occupyCamera() {
    nativeCamera.isBusy = true;
  },
  getCameraSettings: () => pick(nativeCamera.props, ['facing', 'flash']),
};

/** The device that the phone entry creates, over the doubles of its libraries. */
export function startNativePhone(
  platform: (typeof PLATFORMS)[number],
  { serverUrl = DEFAULT_SERVER_URL, launchUrl }: LaunchOptions = {},
): TestPhone {
  Platform.OS = platform;
  buildSettings.serverUrl = serverUrl;
  nativeServices.initialUrl = launchUrl ?? null;
  // A spread would evaluate the `locale` getter only once.
  return Object.assign(createPhoneDevice(), nativeControls);
}
