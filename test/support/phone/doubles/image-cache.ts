// A double of expo-image's cache functions, after ImageModule.swift and ExpoImageModule.kt.
import { Directory, File, Paths, writeCacheFile } from './file-system';
import { AppState, Platform } from './react-native';

const DIRECTORY_NAME = 'image cache';

export function addCachedImage(cacheKey: string) {
  writeCacheFile(`${DIRECTORY_NAME}/${cacheKey}`, 'pixels');
}

export const Image = {
  /** Resolves to a path, not to a URI. */
  async getCachePathAsync(cacheKey: string) {
    const file = new File(Paths.cache, DIRECTORY_NAME, cacheKey);
    return file.exists ? file.path : null;
  },
  clearMemoryCache: async () => true,
  async clearDiskCache() {
    // Android needs an activity, which a background start lacks.
    if (Platform.OS === 'android' && AppState.currentState === 'background') return false;
    new Directory(Paths.cache, DIRECTORY_NAME).delete();
    return true;
  },
};
