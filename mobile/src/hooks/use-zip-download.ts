import { exportEndpoints, type ExportScope } from '@everyroll/contract/exports';
import { useMutation } from '@tanstack/react-query';
import { round } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/stores/confirmation-store';
import { showToast } from '@/stores/toast-store';

import { useServices } from './use-runtime';

const MEGABYTE = 1000 ** 2;
const GIGABYTE = 1000 ** 3;
const CONFIRMATION_THRESHOLD_BYTES = 200 * MEGABYTE;

/** Hands a ZIP to the browser, whose download manager keeps going while the app is closed. */
export function useZipDownload(eventId: string) {
  const { t } = useTranslation('sharing');
  const { api, device } = useServices();

  function confirmSize(bytes: number): Promise<boolean> {
    const size =
      bytes < GIGABYTE
        ? t('download.megabytes', { size: round(bytes / MEGABYTE) })
        : t('download.gigabytes', { size: round(bytes / GIGABYTE, 1) });
    return confirmAction({
      title: t('download.largeTitle', { size }),
      message: t('download.largeMessage'),
      confirmLabel: t('download.largeConfirm'),
    });
  }

  return useMutation({
    /** Resolves to false if the user declines a large download. */
    async mutationFn(scope: ExportScope) {
      const request = { params: { id: eventId }, body: scope };
      const archive = await api.callEndpoint(exportEndpoints.createExport, request);
      const { bytes, fileName, itemCount } = archive;
      if (bytes >= CONFIRMATION_THRESHOLD_BYTES && !(await confirmSize(bytes))) return false;
      const url = api.resolveUrl(archive.url);
      // With a photo library, the saver writes there, and a library cannot hold a ZIP.
      if (device.library) await device.links.openUrl(url);
      else await device.saver.saveRemoteMedia({ url, fileName });
      showToast(t('download.started', { count: itemCount }));
      return true;
    },
  });
}
