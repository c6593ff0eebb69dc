import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import type { Camera, CameraHandle } from '@/device/camera';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useServices } from '@/hooks/use-runtime';
import type { Embedding } from '@/services/faces/pipeline/embeddings';
import { MAX_SELFIE_COUNT, MIN_SELFIE_COUNT } from '@/services/faces/selfie-check';
import { showToast } from '@/stores/toast-store';

import { SelfieViewfinder } from './SelfieViewfinder';

const POSES = ['front', 'left', 'right', 'smile', 'glasses'] as const;

export function SelfieCapture({ camera, onEnrolled }: { camera: Camera; onEnrolled: () => void }) {
  const { t } = useTranslation(['faces', 'camera', 'common']);
  const { faces, device } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [embeddings, setEmbeddings] = useState<Embedding[]>([]);
  const { allowNavigation } = useDiscardGuard(embeddings.length > 0);

  // A `gcTime` of 0 keeps the mutation cache from holding the embeddings after this screen closes.
  const capture = useMutation({
    gcTime: 0,
    async mutationFn() {
      if (!cameraRef.current) throw new Error('The camera preview is not mounted');
      const result = await faces.analyzeSelfie(await cameraRef.current.takePhoto(), embeddings);
      if (result.problem === null) setEmbeddings([...embeddings, result.embedding]);
      device.haptics?.playFeedback(result.problem === null ? 'success' : 'error');
      return result.problem;
    },
  });
  const enrollment = useMutation({
    gcTime: 0,
    mutationFn: () => faces.enrollFace(embeddings),
    meta: { showsOwnError: true },
  });

  function handleEnrolled() {
    allowNavigation();
    showToast(t('selfie.done'));
    onEnrolled();
  }

  function restartCapture() {
    setEmbeddings([]);
    capture.reset();
  }

  if (cameraStatus === 'failed') {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t('camera:failure.title')}
        message={t('camera.failedMessage')}
      >
        <Button label={t('common:actions.retry')} onPress={() => setCameraStatus('starting')} />
      </EmptyState>
    );
  }

  const selfieCount = embeddings.length;
  const hasEnoughSelfies = selfieCount >= MIN_SELFIE_COUNT;
  const total = hasEnoughSelfies ? MAX_SELFIE_COUNT : MIN_SELFIE_COUNT;
  const problem = capture.data;
  return (
    <>
      <View aria-live="polite" style={styles.heading}>
        <AppText variant="kicker" color="accentText" isCentered>
          {t('selfie.counter', { number: Math.min(selfieCount + 1, total), total })}
        </AppText>
        <AppText role="heading" variant="title" isCentered>
          {t(`selfie.poses.${POSES[selfieCount] ?? 'complete'}`)}
        </AppText>
      </View>
      <SelfieViewfinder completedCount={selfieCount} segmentCount={total}>
        <camera.Preview
          ref={cameraRef}
          facing="front"
          onReady={() => setCameraStatus('ready')}
          onError={() => setCameraStatus('failed')}
        />
      </SelfieViewfinder>
      <View aria-live="polite">
        {problem ? (
          <Banner
            tone="warning"
            icon="camera-retake-outline"
            message={t(`selfie.problems.${problem}`)}
          >
            {problem === 'differentPerson' && (
              <Button
                isCompact
                variant="inverse"
                label={t('selfie.restart')}
                onPress={restartCapture}
              />
            )}
          </Banner>
        ) : (
          <AppText variant="bodySmall" color="textSecondary" isCentered>
            {t(hasEnoughSelfies ? 'selfie.optionalHint' : 'selfie.requiredHint')}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        <ErrorBanner error={enrollment.error} />
        {selfieCount < MAX_SELFIE_COUNT && (
          <Button
            icon="camera-outline"
            variant={hasEnoughSelfies ? 'secondary' : 'primary'}
            label={t(hasEnoughSelfies ? 'selfie.takeAnother' : 'selfie.take')}
            isDisabled={cameraStatus !== 'ready' || enrollment.isPending}
            isLoading={capture.isPending}
            onPress={() => capture.mutate()}
          />
        )}
        {hasEnoughSelfies && (
          <Button
            label={t('selfie.finish')}
            isDisabled={capture.isPending}
            isLoading={enrollment.isPending}
            onPress={() => enrollment.mutate(undefined, { onSuccess: handleEnrolled })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  actions: { marginTop: 'auto', gap: 10 },
});
