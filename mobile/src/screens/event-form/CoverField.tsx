import type { Event } from '@everyroll/contract/events';
import { IMAGE_MAX_EDGES } from '@everyroll/contract/images';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconWell } from '@/components/ui/IconWell';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import type { LocalFile } from '@/device/files';
import { useDevice } from '@/hooks/use-runtime';
import { showErrorToast } from '@/stores/toast-store';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

export type CoverChange =
  | { type: 'keep' }
  | { type: 'remove' }
  | { type: 'replace'; file: LocalFile; displayUri: string | null };

interface CoverFieldProps {
  event: Event | undefined;
  change: CoverChange;
  onChange: (change: CoverChange) => void;
}

export function CoverField({ event, change, onChange }: CoverFieldProps) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const { picker, files } = useDevice();
  const hasSavedCover = Boolean(event?.coverUrl ?? event?.coverModeration);
  const hasCover = change.type === 'replace' || (change.type === 'keep' && hasSavedCover);

  async function pickCover() {
    const file = await picker.pickImage({ maxEdge: IMAGE_MAX_EDGES.cover });
    if (file) onChange({ type: 'replace', file, displayUri: await files.getDisplayUri(file) });
  }

  const openPicker = () => void pickCover().catch(showErrorToast);

  if (!hasCover) {
    return (
      <Touchable onPress={openPicker} style={[styles.frame, styles.empty]}>
        <IconWell icon="image-plus-outline" tone="accent" />
        <AppText variant="rowTitle">{t('cover.add')}</AppText>
        <AppText variant="bodySmall" color="textSecondary" isCentered>
          {t('cover.hint')}
        </AppText>
      </Touchable>
    );
  }
  return (
    <View style={[styles.frame, styles.filled]}>
      {change.type === 'replace' && (
        <Image source={change.displayUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
      {change.type === 'keep' && !!event?.coverUrl && (
        <RemoteImage path={event.coverUrl} style={StyleSheet.absoluteFill} />
      )}
      <IconButton
        variant="glass"
        icon="image-edit-outline"
        label={t('cover.change')}
        onPress={openPicker}
      />
      <IconButton
        variant="glass"
        icon="trash-can-outline"
        label={t('cover.remove')}
        onPress={() => onChange({ type: hasSavedCover ? 'remove' : 'keep' })}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    padding: 16,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.block,
  },
  empty: { minHeight: 148, alignItems: 'center', justifyContent: 'center', gap: 6 },
  filled: {
    aspectRatio: 16 / 9,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 8,
  },
}));
