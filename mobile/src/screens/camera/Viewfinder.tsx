import type { Event } from '@everyroll/contract/events';
import type { MediaKind } from '@everyroll/contract/media';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import type { Camera, CameraHandle } from '@/device/camera';
import { showErrorToast } from '@/stores/toast-store';
import { RADII, READABLE_COLUMN, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { CameraCaptions } from './CameraCaptions';
import { LastShotButton } from './LastShotButton';
import { ModeSwitch } from './ModeSwitch';
import { ShutterButton } from './ShutterButton';
import { useCapture } from './use-capture';

const FLASH_MODES = {
  off: { icon: 'flash-off-outline', nextMode: 'auto' },
  auto: { icon: 'flash-auto', nextMode: 'on' },
  on: { icon: 'flash-outline', nextMode: 'off' },
} as const;

interface ViewfinderProps {
  event: Event;
  camera: Camera;
  onClose: () => void;
  onError: () => void;
}

export function Viewfinder({ event, camera, onClose, onError }: ViewfinderProps) {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const cameraRef = useRef<CameraHandle>(null);
  const { state, takePhoto, startRecording, stopRecording } = useCapture(event, cameraRef);
  const [mode, setMode] = useState<MediaKind>('photo');
  const [facing, setFacing] = useState<'front' | 'back'>('back');
  const [flash, setFlash] = useState<keyof typeof FLASH_MODES>('off');
  const [hasMicrophone, setHasMicrophone] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const isBusy = state.status !== 'idle';
  // Unmounting the preview would discard a capture that is under way.
  const hasPreview = isFocused || isBusy;
  if (!hasPreview && isReady) setIsReady(false);
  const shutterAppearance = state.status === 'recording' ? 'recording' : mode;
  const shutterHandlers = { photo: takePhoto, video: startRecording, recording: stopRecording };

  async function selectMode(nextMode: MediaKind) {
    if (nextMode === 'video') {
      setHasMicrophone((await camera.requestMicrophonePermission()).status === 'granted');
    }
    setMode(nextMode);
  }

  return (
    <SafeAreaView style={[styles.stage, isLandscape && styles.landscapeStage]}>
      <LightStatusBar />
      <View style={styles.frame}>
        <View style={[StyleSheet.absoluteFill, state.status === 'exposing' && styles.exposing]}>
          {hasPreview && (
            <camera.Preview
              ref={cameraRef}
              facing={facing}
              mode={mode}
              flash={flash}
              isMuted={!hasMicrophone}
              onReady={() => setIsReady(true)}
              onError={onError}
            />
          )}
        </View>
        <View style={styles.row}>
          <IconButton
            variant="glass"
            icon="close"
            label={t('close')}
            isDisabled={isBusy}
            onPress={onClose}
          />
          <IconButton
            variant="glass"
            icon={FLASH_MODES[flash].icon}
            label={t(`flash.${flash}`)}
            onPress={() => setFlash(FLASH_MODES[flash].nextMode)}
          />
        </View>
        <CameraCaptions
          event={event}
          recordingStartedAt={state.status === 'recording' ? state.startedAt : null}
          isMuted={mode === 'video' && !hasMicrophone}
        />
      </View>
      <View style={isLandscape ? styles.sideControls : styles.controls}>
        <ModeSwitch
          value={mode}
          isDisabled={isBusy}
          onChange={(nextMode) => void selectMode(nextMode).catch(showErrorToast)}
        />
        <View style={isLandscape ? styles.column : styles.row}>
          <LastShotButton eventId={event.id} isDisabled={isBusy} />
          <ShutterButton
            appearance={shutterAppearance}
            isDisabled={!isReady || state.status === 'exposing'}
            onPress={shutterHandlers[shutterAppearance]}
          />
          <IconButton
            variant="glassLight"
            icon="camera-flip-outline"
            size={SIZES.button}
            label={t('flip')}
            isDisabled={isBusy}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
  landscapeStage: { flexDirection: 'row' },
  frame: {
    flex: 1,
    padding: 16,
    borderRadius: RADII.card,
    overflow: 'hidden',
    justifyContent: 'space-between',
  },
  exposing: { opacity: 0.5 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  column: {
    flex: 1,
    maxHeight: 400,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  sideControls: { padding: 12, justifyContent: 'center' },
  controls: { ...READABLE_COLUMN, paddingHorizontal: 32, paddingVertical: 14, gap: 14 },
}));
