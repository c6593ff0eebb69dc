import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/stores/toast-store';

import { useDevice } from './use-runtime';

export function useClipboard() {
  const { t } = useTranslation();
  const { sharing, haptics } = useDevice();

  function copyText(text: string, confirmation: string) {
    sharing.copyText(text).then(() => {
      haptics?.playFeedback('success');
      showToast(confirmation);
    }, showErrorToast);
  }

  return { copyText, copyLink: (url: string) => copyText(url, t('linkCopied')) };
}
