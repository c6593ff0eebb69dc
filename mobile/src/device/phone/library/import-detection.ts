import { modelName } from 'expo-device';

import type { ByteSource } from '@/device/file-metadata/byte-source';
import { readExifTags } from '@/device/file-metadata/exif-tags';
import { listMovieBoxes, readMetadataText } from '@/device/file-metadata/movie-boxes';

const APPLE_MODEL_KEY = 'com.apple.quicktime.model';

/** Sources differ in the case of a name and in how they spell "(2nd generation)". */
function normalizeModelName(name: string): string {
  return name.replace(/\(.*\)|\s/g, '').toLowerCase();
}

function isOwnModel(cameraModel: string): boolean {
  if (modelName?.startsWith('iPhone ')) {
    return normalizeModelName(cameraModel) === normalizeModelName(modelName);
  }
  // The library names a newer iPhone like `iPhone19,1`, and iPad names have several spellings.
  return cameraModel.startsWith(modelName?.startsWith('iPad') ? 'iPad' : 'iPhone');
}

/**
 * True if the metadata shows that this iOS device's camera did not write `file`. The library does
 * not mark assets from AirDrop or "Save Image", but the camera names its model in every file.
 */
export async function isImportedFile(file: ByteSource): Promise<boolean> {
  const movieBoxes = await listMovieBoxes(file);
  if (movieBoxes.length > 0) {
    const cameraModel = await readMetadataText(movieBoxes, APPLE_MODEL_KEY);
    // The render of an edited video is not guaranteed to keep the model.
    return cameraModel !== null && !isOwnModel(cameraModel);
  }
  const { Model: cameraModel } = await readExifTags(file, 'Model');
  return cameraModel === undefined || !isOwnModel(cameraModel);
}
