import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.95;

/** Writes an upright copy without metadata to the cache. The other side keeps the aspect ratio. */
export async function saveResizedJpeg(
  uri: string,
  size: { width: number } | { height: number },
): Promise<File> {
  const context = ImageManipulator.manipulate(uri).resize(size);
  const image = await context.renderAsync().finally(() => context.release());
  const result = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return new File(result.uri);
}
