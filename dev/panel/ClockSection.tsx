import { DAY_MS, HOUR_MS, MINUTE_MS } from '@everyroll/contract/limits';
import { DateTimeInput } from '@everyroll/web/device/DateTimeInput';
import { getBrowserLocale } from '@everyroll/web/device/system';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';

import { usePolledValue } from '../phone/use-polled-value';
import { ActionButton, ControlRow, PanelSection } from './PanelControls';

const CLOCK_STEPS = { '+15 min': 15 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };

interface ClockSectionProps {
  clockOffsetMs: number;
  onChange: (clockOffsetMs: number) => void;
}

export function ClockSection({ clockOffsetMs, onChange }: ClockSectionProps) {
  const time = usePolledValue(() => startOfMinute(Date.now() + clockOffsetMs).getTime());
  // A typed time waits for "Set clock": a half-typed date must not trigger the server's deadlines.
  const [typedTime, setTypedTime] = useState<number | null>(null);

  function applyOffset(nextOffsetMs: number) {
    setTypedTime(null);
    onChange(nextOffsetMs);
  }

  return (
    <PanelSection title="Clock of the phones and the server">
      <DateTimeInput
        label="Clock"
        value={typedTime ?? time}
        timeZone={getBrowserLocale().timeZone}
        onChange={setTypedTime}
      />
      <ControlRow>
        {typedTime !== null && (
          <ActionButton
            label="Set clock"
            isPrimary
            onPress={() => applyOffset(typedTime - Date.now())}
          />
        )}
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
          <ActionButton
            key={label}
            label={label}
            onPress={() => applyOffset(clockOffsetMs + stepMs)}
          />
        ))}
        <ActionButton label="Real time" onPress={() => applyOffset(0)} />
      </ControlRow>
    </PanelSection>
  );
}
