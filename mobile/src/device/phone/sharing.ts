import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/device/system';

import { createTemporaryDirectory } from './temporary-files';

export const phoneSharing: Required<Sharing> = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  // The copy stays until the next start: an Android app reads it after the share sheet has closed.
  async shareFile({ url, fileName, mimeType }) {
    const file = await File.downloadFileAsync(url, new File(createTemporaryDirectory(), fileName));
    await shareAsync(file.uri, { mimeType });
  },
};
