import { useMutation } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useConsentState, useQueueEntries } from '@/hooks/use-auto-send';
import { useServices } from '@/hooks/use-runtime';
import { selectResumableEntries } from '@/services/auto-send/queue/queue-entries';

import { ThumbnailRow } from './ThumbnailRow';

interface ResumeChoicesProps {
  /** Null for the pause that covers all events. */
  eventId: string | null;
  onResumed: () => void;
}

/** Shows what a pause has held, and ends the pause by sending it or keeping it private. */
export function ResumeChoices({ eventId, onResumed }: ResumeChoicesProps) {
  const { t } = useTranslation('autoSend');
  const { autoSend } = useServices();
  const entries = selectResumableEntries(useQueueEntries(), useConsentState(), eventId);
  const items = uniqBy(entries, ({ item }) => item.assetId).map(({ item }) => item);
  const count = items.length;
  const resumption = useMutation({
    mutationFn: (keepsPrivate: boolean) => autoSend.resumeSending(eventId, { keepsPrivate }),
    onSuccess: onResumed,
  });

  return (
    <View style={styles.choices}>
      {count > 0 && (
        <>
          <AppText variant="rowTitle">{t('resume.held', { count })}</AppText>
          <ThumbnailRow items={items} />
        </>
      )}
      <Button
        icon="play"
        label={count > 0 ? t('resume.send', { count }) : t('resume.resume')}
        isDisabled={resumption.isPending}
        onPress={() => resumption.mutate(false)}
        style={styles.firstButton}
      />
      {count > 0 && (
        <Button
          variant="secondary"
          icon="lock-outline"
          label={t('resume.keepPrivate')}
          isDisabled={resumption.isPending}
          onPress={() => resumption.mutate(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: 12 }, firstButton: { marginTop: 8 } });
