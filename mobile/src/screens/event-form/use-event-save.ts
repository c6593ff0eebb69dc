import { eventEndpoints, type Event, type EventFields } from '@everyroll/contract/events';
import { imageEndpoints } from '@everyroll/contract/images';
import { useMutation } from '@tanstack/react-query';
import { pick, pickBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-runtime';
import { getErrorMessage } from '@/i18n/error-messages';
import { queryKeys } from '@/services/api/query-keys';
import { cacheEvent } from '@/services/events/event-cache';
import { confirmAction } from '@/stores/confirmation-store';
import { showToast } from '@/stores/toast-store';

import type { CoverChange } from './CoverField';

/** The mutation resolves to the saved event, or to null if the host declines to hide items. */
export function useEventSave(eventId: string | undefined, initialFields: EventFields) {
  const { t } = useTranslation('events');
  const { api, device, queryClient, autoSend } = useServices();

  async function confirmWindow(id: string, window: Pick<EventFields, 'startAt' | 'endAt'>) {
    const { hiddenCount } = await api.callEndpoint(eventEndpoints.previewWindowChange, {
      params: { id },
      query: window,
    });
    if (hiddenCount === 0) return true;
    return confirmAction({
      title: t('form.hideTitle', { count: hiddenCount }),
      message: t('form.hideMessage'),
      confirmLabel: t('form.hideConfirm'),
    });
  }

  async function updateEvent(id: string, fields: EventFields): Promise<Event | null> {
    const params = { id };
    // Unchanged fields are left out, so that this save cannot revert another host's edit.
    const changes = pickBy(fields, (value, name) => value !== initialFields[name]);
    if (!changes.startAt && !changes.endAt) {
      return api.callEndpoint(eventEndpoints.updateEvent, { params, body: changes });
    }
    // Both bounds are sent, because the editor consents to exactly the window that they saw.
    const window = pick(fields, ['startAt', 'endAt']);
    if (!(await confirmWindow(id, window))) return null;
    const event = await api.callEndpoint(eventEndpoints.updateEvent, {
      params,
      body: { ...changes, ...window },
    });
    await autoSend.acceptWindow(event);
    return event;
  }

  async function saveCover(id: string, change: CoverChange) {
    if (change.type === 'keep') return;
    const params = { id };
    try {
      if (change.type === 'remove') await api.callEndpoint(imageEndpoints.deleteCover, { params });
      else await api.uploadFile(imageEndpoints.uploadCover, { params, file: change.file });
      void queryClient.invalidateQueries({ queryKey: queryKeys.getResourceKey(id, 'details') });
      void queryClient.invalidateQueries({ queryKey: queryKeys.eventList });
    } catch (error) {
      // The event exists by now, so failing the whole save would invite a duplicate.
      showToast(t('cover.uploadFailed', { reason: getErrorMessage(error) }));
    }
    if (change.type === 'replace') void device.files.deleteFile(change.file);
  }

  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn({ fields, coverChange }: { fields: EventFields; coverChange: CoverChange }) {
      const event = eventId
        ? await updateEvent(eventId, fields)
        : await api.callEndpoint(eventEndpoints.createEvent, { body: fields });
      if (!event) return null;
      cacheEvent(queryClient, event);
      await saveCover(event.id, coverChange);
      return event;
    },
  });
}
