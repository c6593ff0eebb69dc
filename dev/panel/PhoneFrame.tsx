import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';

import type { PhoneSetup } from '../phone/phone-setup';
import type { SimulatedPhone } from '../phone/start-phone';

const SCREEN_SIZE = { width: 390, height: 844 };
const SCREEN_RADIUS = 50;
const BEZEL_WIDTH = 12;

export const FRAME_SIZE = {
  width: SCREEN_SIZE.width + 2 * BEZEL_WIDTH,
  height: SCREEN_SIZE.height + 2 * BEZEL_WIDTH,
};

interface PhoneFrameProps {
  title: string;
  setup: PhoneSetup;
  scale: number;
  isSelected: boolean;
  onSelect: () => void;
  /** Called with the phone once its app has started, and with null when the app is killed. */
  onPhoneChange: (phone: SimulatedPhone | null) => void;
}

export function PhoneFrame({
  title,
  setup,
  scale,
  isSelected,
  onSelect,
  onPhoneChange,
}: PhoneFrameProps) {
  function connectPhone(phoneWindow: Window | null) {
    phoneWindow?.addEventListener('pointerdown', onSelect, { capture: true });
    phoneWindow?.addEventListener('pagehide', () => onPhoneChange(null));
    void phoneWindow?.simulatedPhone?.then(onPhoneChange);
  }

  return (
    <View style={styles.column}>
      <View style={{ width: FRAME_SIZE.width * scale, height: FRAME_SIZE.height * scale }}>
        <View style={[styles.frame, { transform: [{ scale }] }]}>
          <View style={[styles.sideButton, styles.volumeButton]} />
          <View style={[styles.sideButton, styles.powerButton]} />
          <iframe
            title={title}
            src={`/?phone=${setup.id}`}
            data-phone-setup={JSON.stringify(setup)}
            onLoad={(event) => connectPhone(event.currentTarget.contentWindow)}
            style={{ ...SCREEN_SIZE, border: 0, borderRadius: SCREEN_RADIUS, background: 'Canvas' }}
          />
        </View>
      </View>
      <Chip label={title} isSelected={isSelected} onPress={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: 10 },
  frame: {
    ...FRAME_SIZE,
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    transformOrigin: 'top left',
    backgroundColor: '#05070D',
    boxShadow: 'inset 0 0 0 2px #475569, 0 36px 72px -18px rgba(15, 35, 95, 0.5)',
  },
  sideButton: { position: 'absolute', width: 4, borderRadius: 2, backgroundColor: '#334155' },
  volumeButton: { left: -3, top: 170, height: 120 },
  powerButton: { right: -3, top: 220, height: 90 },
});
