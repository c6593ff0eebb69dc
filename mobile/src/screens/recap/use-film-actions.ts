import type { Event } from '@everyroll/contract/events';
import type { ReadyRecap, RecapKind } from '@everyroll/contract/recaps';
import { SAVED_FILE_PREFIX } from '@everyroll/contract/rules/media-formats';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDevice, useServices } from '@/hooks/use-runtime';
import { getSaveErrorMessage } from '@/i18n/error-messages';
import { showToast } from '@/stores/toast-store';

/** Keeps a name of four-byte characters within the 255 bytes that file systems allow. */
const MAX_FILE_NAME_LENGTH = 60;

export interface FilmProps {
  event: Event;
  kind: RecapKind;
  film: ReadyRecap;
}

/** The prefix keeps auto-send from taking a saved film for a new video. */
function createFileName(description: string): string {
  const words = description.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const name = [...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('');
  return `${SAVED_FILE_PREFIX}${name}.mp4`;
}

/** `share` is null where the device cannot share files. */
export function useFilmActions({ event, kind, film }: FilmProps) {
  const { t } = useTranslation('recaps');
  const { sharing, haptics } = useDevice();
  const { api, autoSend } = useServices();
  const file = {
    url: api.resolveUrl(film.videoUrl),
    fileName: createFileName(t(`${kind}.fileName`, { title: event.title })),
  };

  const save = useMutation({
    mutationFn: () => autoSend.saveDownload(file),
    meta: { showsOwnError: true },
    onSuccess() {
      haptics?.playFeedback('success');
      showToast(t('saved'));
    },
    onError: (error) => showToast(getSaveErrorMessage(error)),
  });
  const share = useMutation({
    mutationFn: async () => sharing.shareFile?.({ ...file, mimeType: 'video/mp4' }),
  });
  return { save, share: sharing.shareFile ? share : null };
}
