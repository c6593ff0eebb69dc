import { parseInviteLink } from '@everyroll/contract/rules/invite-code';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CameraAccessButton } from '@/components/camera/CameraAccessButton';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import type { Camera } from '@/device/camera';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useDevice } from '@/hooks/use-runtime';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

interface QrScannerProps {
  camera: Camera;
  onInviteCode: (code: string) => void;
}

export function QrScanner({ camera, onInviteCode }: QrScannerProps) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const { haptics } = useDevice();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useCameraPermission(camera);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  function handleQrCode(text: string) {
    const code = parseInviteLink(text);
    if (!code) return setHasSeenOtherCode(true);
    haptics?.playFeedback('success');
    onInviteCode(code);
  }

  if (hasCameraFailed) return <Banner icon="camera-off-outline" message={t('join.cameraFailed')} />;
  if (permission && permission.status !== 'granted') {
    return (
      <Banner icon="camera-off-outline" message={t('join.cameraDenied')}>
        <CameraAccessButton isCompact permission={permission} onRequest={requestPermission} />
      </Banner>
    );
  }
  return (
    <View style={[styles.viewfinder, { height: Math.max(height * 0.38, 220) }]}>
      <View style={StyleSheet.absoluteFill}>
        {permission && isFocused && (
          <camera.Preview
            facing="back"
            onQrCode={handleQrCode}
            onError={() => setHasCameraFailed(true)}
          />
        )}
      </View>
      <View style={styles.target} />
      <Chip tone="glass" label={t(hasSeenOtherCode ? 'join.unknownQrCode' : 'join.scanHint')} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    borderRadius: RADII.hero,
    overflow: 'hidden',
    backgroundColor: colors.actionBar,
  },
  target: {
    height: '62%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: RADII.banner,
    borderColor: colors.onMedia,
  },
}));
