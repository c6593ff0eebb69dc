import { openFileDialog } from '@everyroll/web/media/file-selection';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { SimulatedPhone } from '../phone/start-phone';
import { usePolledValue } from '../phone/use-polled-value';
import { SAMPLE_ACCOUNTS, SAMPLE_NAMES, SAMPLE_PASSWORD } from '../sample-accounts';
import type { NetworkCondition, PermissionName, PermissionStatus } from '../stand-ins/phone-state';
import {
  ActionButton,
  ControlRow,
  ErrorText,
  PanelSection,
  SegmentedControl,
} from './PanelControls';

const NETWORK_OPTIONS: [NetworkCondition, string][] = [
  ['wifi', 'Wi-Fi'],
  ['cellular', 'Cellular'],
  ['airplane', 'Airplane'],
  ['hotspot', 'Hotspot'],
  ['wifi-without-internet', 'No internet'],
];
const PERMISSION_LABELS: [PermissionName, string][] = [
  ['library', 'Photo library'],
  ['camera', 'Camera'],
  ['microphone', 'Microphone'],
  ['notifications', 'Notifications'],
];
const PERMISSION_OPTIONS: [PermissionStatus, string][] = [
  ['undetermined', 'Ask'],
  ['granted', 'Grant'],
  ['limited', 'Limit'],
  ['denied', 'Deny'],
];

interface SectionProps {
  phone: SimulatedPhone;
}

export function AccountSection({ phone, title }: SectionProps & { title: string }) {
  const session = useStore(phone.runtime.sessionStore);
  const signIn = useMutation({
    mutationFn: (email: string) => phone.controls.signIn({ email, password: SAMPLE_PASSWORD }),
  });
  return (
    <PanelSection title={title}>
      <SegmentedControl
        label="Account"
        options={SAMPLE_NAMES.map((name) => [SAMPLE_ACCOUNTS[name].email, name])}
        value={session.status === 'signed-in' ? session.services.initialAccount.email : null}
        onChange={signIn.mutate}
      />
      <ErrorText error={signIn.error} />
    </PanelSection>
  );
}

export function NetworkSection({ phone: { store } }: SectionProps) {
  return (
    <PanelSection title="Network">
      <SegmentedControl
        label="Network"
        options={NETWORK_OPTIONS}
        value={useStore(store, (state) => state.network)}
        onChange={(network) => store.setState({ network })}
      />
    </PanelSection>
  );
}

export function PermissionsSection({ phone }: SectionProps) {
  const permissions = useStore(phone.store, (state) => state.permissions);

  /** A user leaves the app for the system settings, and the app reads permissions on its return. */
  function changePermission(name: PermissionName, status: PermissionStatus) {
    const { isForeground } = phone.store.getState();
    phone.store.setState({ isForeground: false });
    phone.controls.setPermission(name, status);
    phone.store.setState({ isForeground });
  }

  return (
    <PanelSection title="Permissions">
      {PERMISSION_LABELS.map(([name, label]) => (
        <ControlRow key={name} label={label}>
          <SegmentedControl
            label={label}
            options={PERMISSION_OPTIONS.filter(
              ([status]) => status !== 'limited' || name === 'library',
            )}
            value={permissions[name]}
            onChange={(status) => changePermission(name, status)}
          />
        </ControlRow>
      ))}
    </PanelSection>
  );
}

export function AppSection({ phone: { store, controls, restartApp } }: SectionProps) {
  const isForeground = useStore(store, (state) => state.isForeground);
  const hasCameraSubject = useStore(store, (state) => !!(state.cameraImageUri ?? state.qrCodeText));
  const notification = usePolledValue(() => controls.listNotifications().at(-1));

  function runBackgroundWindow() {
    store.setState({ isForeground: false });
    return controls.runBackgroundWindow();
  }

  async function toggleCameraSubject() {
    if (hasCameraSubject) return store.setState({ cameraImageUri: null, qrCodeText: null });
    const [file] = await openFileDialog({ accept: 'image/*', multiple: false });
    if (file) await controls.setCameraImage(file);
  }

  return (
    <PanelSection title="App">
      <ControlRow>
        <ActionButton
          icon={isForeground ? 'home-outline' : 'play-outline'}
          label={isForeground ? 'Send to background' : 'Resume'}
          onPress={() => store.setState({ isForeground: !isForeground })}
        />
        <ActionButton
          icon="timer-sand"
          label="Run a background window"
          onPress={runBackgroundWindow}
        />
        <ActionButton icon="restart" label="Kill and restart" onPress={restartApp} />
        <ActionButton
          icon="image-filter-center-focus"
          label={
            hasCameraSubject ? 'Clear the in-app camera’s view' : 'Show the in-app camera a picture'
          }
          onPress={toggleCameraSubject}
        />
        {notification && (
          <ActionButton
            icon="bell-outline"
            label={`Tap “${notification.title}”`}
            onPress={() => controls.tapNotification(notification.id)}
          />
        )}
      </ControlRow>
    </PanelSection>
  );
}
