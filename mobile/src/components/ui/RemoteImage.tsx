import { Image, type ImageProps } from 'expo-image';

import { useRuntime } from '@/hooks/use-runtime';

interface RemoteImageProps extends Omit<ImageProps, 'source' | 'placeholder'> {
  /** A server path, usually signed. Its cache key is the path without the query string. */
  path: string;
  thumbhash?: string | null;
}

/** Decorative unless it is given an `accessibilityLabel`. */
export function RemoteImage({ path, thumbhash, contentFit = 'cover', ...props }: RemoteImageProps) {
  const { publicApi } = useRuntime();
  const [cacheKey] = path.split('?');
  return (
    <Image
      source={{ uri: publicApi.resolveUrl(path), cacheKey }}
      recyclingKey={cacheKey}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit={contentFit}
      contentFit={contentFit}
      cachePolicy="memory-disk"
      accessibilityLabel=""
      {...props}
    />
  );
}
