import { buildPath } from '@everyroll/contract/endpoint';
import { mediaEndpoints } from '@everyroll/contract/media';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Image, type ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/hooks/use-runtime';
import { getItemKey, type UploadItem } from '@/services/auto-send/storage/upload-item';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

/** Prefers the picture on this device, and uses the server's once the app's copy is deleted. */
function useThumbnailSource({ displayUri, file, mediaId, outcome }: UploadItem) {
  const { api, device } = useServices();
  const { data: fileUri } = useQuery({
    queryKey: ['fileDisplayUri', file?.uri],
    queryFn: file ? () => device.files.getDisplayUri(file) : skipToken,
    staleTime: 'static',
    gcTime: 0,
  });
  const localUri = displayUri ?? fileUri;
  const hasServerThumbnail = outcome === 'visible' || outcome === 'hidden' || outcome === 'blocked';
  return useMemo((): ImageSource | null => {
    if (localUri) return { uri: localUri };
    if (!mediaId || !hasServerThumbnail) return null;
    const path = buildPath(mediaEndpoints.getThumbnail.path, { id: mediaId });
    return { uri: api.resolveUrl(path), headers: api.authHeaders, cacheKey: path };
  }, [api, localUri, mediaId, hasServerThumbnail]);
}

interface ItemThumbnailProps {
  item: UploadItem;
  /** Sets the size and corner radius. */
  style: StyleProp<ViewStyle>;
}

/** Decorative: the surrounding control carries the accessible name. */
export function ItemThumbnail({ item, style }: ItemThumbnailProps) {
  const styles = useStyles();
  const source = useThumbnailSource(item);
  const isVideo = item.kind === 'video';
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name={isVideo ? 'video-outline' : 'image-outline'} color="textCaption" />
      {source && (
        <Image
          source={source}
          recyclingKey={getItemKey(item)}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {source && isVideo && (
        <View style={styles.videoBadge}>
          <Icon name="play" size={14} color="onMedia" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.placeholder,
    pointerEvents: 'none',
  },
  videoBadge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.glass,
  },
}));
