import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SOFT_SHADOW } from '@/styles/metrics';
import { createStylesHook, useColors } from '@/styles/theme';

import type { PhoneSetup } from '../phone/phone-setup';
import type { SimulatedPhone } from '../phone/start-phone';
import { SAMPLE_ACCOUNTS } from '../sample-accounts';
import type { SimulatorStatus } from '../simulator-status';
import { createPermissions } from '../stand-ins/phone-state';
import { CameraSection } from './CameraSection';
import { ClockSection } from './ClockSection';
import { InviteSection } from './InviteSection';
import { ActionButton, ControlRow } from './PanelControls';
import { FRAME_SIZE, PhoneFrame } from './PhoneFrame';
import { AccountSection, AppSection, NetworkSection, PermissionsSection } from './PhoneSections';

const PANEL_WIDTH = 480;
const GAP = 24;
const CAPTION_HEIGHT = 44;
const PHONE_OWNERS = [SAMPLE_ACCOUNTS.Maya, SAMPLE_ACCOUNTS.Priya];

function createSetups(status: SimulatorStatus): PhoneSetup[] {
  return PHONE_OWNERS.map((initialCredentials, index) => ({
    id: `${status.datasetId}-${index}`,
    serverUrl: status.serverUrl,
    hasSystemUi: true,
    initialCredentials,
    initialState: {
      clockOffsetMs: status.clockOffsetMs,
      permissions: { ...createPermissions('undetermined'), notifications: 'granted' },
      promptAnswer: 'ask',
    },
  }));
}

interface SimulatorProps {
  status: SimulatorStatus;
  onClockChange: (clockOffsetMs: number) => void;
}

export function Simulator({ status, onClockChange }: SimulatorProps) {
  const styles = useStyles();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const [phoneCount, setPhoneCount] = useState(1);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [phones, setPhones] = useState<Record<number, SimulatedPhone | null>>({});
  const phone = phones[selectedIndex];
  const { clockOffsetMs } = status;

  useEffect(() => {
    for (const runningPhone of Object.values(phones))
      runningPhone?.store.setState({ clockOffsetMs });
  }, [phones, clockOffsetMs]);

  function toggleSecondPhone() {
    const nextCount = phoneCount === 1 ? 2 : 1;
    setPhones({ ...phones, 1: null });
    setPhoneCount(nextCount);
    setSelectedIndex(nextCount - 1);
  }

  const widthPerPhone = (width - PANEL_WIDTH - 2 * GAP) / phoneCount - 2 * GAP;
  const availableHeight = height - 2 * GAP - CAPTION_HEIGHT;
  const scale = Math.max(
    0.4,
    Math.min(1, widthPerPhone / FRAME_SIZE.width, availableHeight / FRAME_SIZE.height),
  );

  return (
    <LinearGradient colors={[colors.accentTint, colors.block]} style={styles.page}>
      <View role="main" style={styles.phones}>
        {createSetups(status)
          .slice(0, phoneCount)
          .map((setup, index) => (
            <PhoneFrame
              key={setup.id}
              title={`Phone ${index + 1}`}
              setup={setup}
              scale={scale}
              isSelected={index === selectedIndex}
              onSelect={() => setSelectedIndex(index)}
              onPhoneChange={(nextPhone) =>
                setPhones((current) => ({ ...current, [index]: nextPhone }))
              }
            />
          ))}
      </View>
      <ScrollView
        role="complementary"
        aria-label="Panel"
        style={styles.panel}
        contentContainerStyle={styles.panelContent}
      >
        <AppText role="heading" variant="title">
          Everyroll simulator
        </AppText>
        <ControlRow>
          <ActionButton
            icon="cellphone"
            label={phoneCount === 1 ? 'Open a second phone' : 'Close the second phone'}
            onPress={toggleSecondPhone}
          />
          <ActionButton
            icon="email-outline"
            label="Mail inbox"
            onPress={() => void window.open(status.inboxUrl)}
          />
        </ControlRow>
        <ClockSection clockOffsetMs={clockOffsetMs} onChange={onClockChange} />
        {phone && (
          <>
            <AccountSection phone={phone} title={`Phone ${selectedIndex + 1} is signed in as`} />
            <CameraSection key={phone.setup.id} phone={phone} />
            <NetworkSection phone={phone} />
            <AppSection phone={phone} />
            <PermissionsSection phone={phone} />
            <InviteSection phone={phone} invites={status.invites} />
          </>
        )}
      </ScrollView>
    </LinearGradient>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, flexDirection: 'row', padding: GAP },
  phones: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2 * GAP,
  },
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    width: PANEL_WIDTH,
    borderRadius: RADII.card,
    backgroundColor: colors.sheet,
    boxShadow: SOFT_SHADOW,
  },
  panelContent: { padding: GAP, gap: 18 },
}));
