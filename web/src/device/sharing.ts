import axios from 'axios';
import { setStringAsync } from 'expo-clipboard';

import type { MediaSaver } from '@/device/files';
import type { Sharing } from '@/device/system';

async function openShareSheet(data: ShareData): Promise<void> {
  try {
    await navigator.share(data);
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  }
}

function startDownload(url: string, fileName: string) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

const shareFile: Sharing['shareFile'] = async ({ url, fileName, mimeType }) => {
  const { data } = await axios.get<Blob>(url, { responseType: 'blob' });
  try {
    await openShareSheet({ files: [new File([data], fileName, { type: mimeType })] });
  } catch {
    // Browsers refuse some file types, and any share once a slow download has outlasted the tap.
    startDownload(url, fileName);
  }
};

export function createBrowserSharing(): Sharing {
  const canShareFiles =
    'canShare' in navigator &&
    navigator.canShare({ files: [new File([], 'photo.jpg', { type: 'image/jpeg' })] });
  return {
    async copyText(text) {
      if (!(await setStringAsync(text))) throw new Error('The browser refused clipboard access');
    },
    shareText: 'share' in navigator ? (text) => openShareSheet({ text }) : undefined,
    shareFile: canShareFiles ? shareFile : undefined,
  };
}

/** The browser's download manager streams the file to disk, and shows its progress and errors. */
export const browserSaver: MediaSaver = {
  saveRemoteMedia({ url, fileName }) {
    startDownload(url, fileName);
    return Promise.resolve(null);
  },
};
