import type { Media } from '@everyroll/contract/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/gallery/MediaThumbnail';
import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { useRootNavigation } from '@/navigation/root-stack';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

/** A blocked item is neither fetched nor shown until the host asks for it. */
export function InboxPicture({ item }: { item: Media }) {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const navigation = useRootNavigation();
  const [isRevealed, setIsRevealed] = useState(item.moderation !== 'blocked');
  if (!isRevealed) {
    return (
      <View style={styles.frame}>
        <Button
          isCompact
          variant="text"
          icon="eye-outline"
          label={t('entry.reveal')}
          onPress={() => setIsRevealed(true)}
        />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('entry.open')}
      onPress={() =>
        navigation.navigate('MediaViewer', { eventId: item.eventId, mediaId: item.id })
      }
      style={styles.frame}
    >
      <MediaThumbnail
        item={{ ...item, thumbUrl: item.previewUrl }}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    aspectRatio: 3 / 2,
    borderRadius: RADII.banner,
    overflow: 'hidden',
    backgroundColor: colors.placeholder,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
