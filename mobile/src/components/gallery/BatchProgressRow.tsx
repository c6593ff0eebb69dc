import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { BatchProgress } from '@/hooks/use-media-batch';

interface BatchProgressRowProps {
  progress: BatchProgress;
  onCancel: () => void;
}

/** For dark backgrounds: the action bar and the viewer. */
export function BatchProgressRow({ progress, onCancel }: BatchProgressRowProps) {
  const { t } = useTranslation('gallery');
  const { type, itemCount, fraction } = progress;
  const position = Math.min(itemCount, Math.floor(fraction * itemCount) + 1);
  const label = t(`progress.${type}`, { position, total: itemCount });
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="label" color="onMedia">
          {label}
        </AppText>
        <ProgressBar isOnMedia fraction={fraction} label={label} />
      </View>
      <Button isCompact variant="glass" label={t('selection.stop')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  progress: { flex: 1, gap: 8 },
});
