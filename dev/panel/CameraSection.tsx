import { DateTimeInput } from '@everyroll/web/device/DateTimeInput';
import { openMediaDialog, subscribeToFileDrops } from '@everyroll/web/media/file-selection';
import { detectMediaKind } from '@everyroll/web/media/media-kind';
import { useMutation } from '@tanstack/react-query';
import { isSameMinute } from 'date-fns/isSameMinute';
import { useEffect, useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';

import type { CaptureOptions } from '../phone/phone-controls';
import type { SimulatedPhone } from '../phone/start-phone';
import { LastCaptureStatus } from './LastCaptureStatus';
import {
  ActionButton,
  ControlRow,
  ErrorText,
  PanelSection,
  SegmentedControl,
} from './PanelControls';

function CameraRoll({ phone }: { phone: SimulatedPhone }) {
  const assets = useStore(phone.store, (state) => state.assets);
  return (
    <>
      {assets.length > 0 && (
        <ScrollView horizontal contentContainerStyle={styles.roll}>
          {[...assets].reverse().map(({ id, kind, displayUri }) => (
            <Touchable
              key={id}
              aria-label={`Delete ${kind} ${id}`}
              onPress={() => phone.controls.deleteAsset(id)}
            >
              <Image source={{ uri: displayUri }} style={styles.thumbnail} />
            </Touchable>
          ))}
        </ScrollView>
      )}
      <AppText variant="caption" color="textCaption">
        {assets.length} in the camera roll. Drop files here to add them; click one to delete it.
      </AppText>
    </>
  );
}

export function CameraSection({ phone }: { phone: SimulatedPhone }) {
  const { clock, locale } = phone.runtime.device;
  const [chosenTime, setChosenTime] = useState<number>();
  const [lastAssetId, setLastAssetId] = useState<string>();

  async function captureAsset(options: CaptureOptions) {
    // The input has no seconds, so the current minute could precede a consent given within it.
    const isNow = chosenTime === undefined || isSameMinute(chosenTime, clock.getTime());
    const capturedAt = isNow ? clock.getTime() : chosenTime;
    setLastAssetId(await phone.controls.captureAsset({ ...options, capturedAt }));
  }

  // Any file is accepted, so that the app's handling of a corrupt photo can be tried.
  const { mutate: addFiles, error } = useMutation({
    async mutationFn(files: File[]) {
      for (const file of files)
        await captureAsset({ content: file, kind: detectMediaKind(file) ?? 'photo' });
    },
  });
  useEffect(() => subscribeToFileDrops(addFiles), [addFiles]);

  return (
    <PanelSection title="System camera">
      <ControlRow>
        <ActionButton
          icon="camera-outline"
          label="Take a photo"
          isPrimary
          onPress={() => captureAsset({})}
        />
        <ActionButton
          icon="video-outline"
          label="Take a video"
          onPress={() => captureAsset({ kind: 'video' })}
        />
        <ActionButton
          icon="cellphone-screenshot"
          label="Screenshot"
          onPress={() => captureAsset({ origin: 'screenshot' })}
        />
        <ActionButton
          icon="tray-arrow-down"
          label="Save from another app"
          onPress={() => captureAsset({ origin: 'other-app' })}
        />
        <ActionButton
          icon="folder-outline"
          label="Add files"
          onPress={async () => addFiles(await openMediaDialog())}
        />
      </ControlRow>
      <ControlRow label="Taken">
        <SegmentedControl
          label="Taken"
          options={[
            ['now', 'Now'],
            ['chosen', 'At a chosen time'],
          ]}
          value={chosenTime === undefined ? 'now' : 'chosen'}
          onChange={(value) => setChosenTime(value === 'now' ? undefined : clock.getTime())}
        />
      </ControlRow>
      {chosenTime !== undefined && (
        <DateTimeInput
          label="Capture time"
          value={chosenTime}
          timeZone={locale.timeZone}
          onChange={setChosenTime}
        />
      )}
      <CameraRoll phone={phone} />
      {lastAssetId !== undefined && <LastCaptureStatus phone={phone} assetId={lastAssetId} />}
      <ErrorText error={error} />
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  roll: { gap: 6 },
  thumbnail: { width: 56, height: 56, borderRadius: 14 },
});
