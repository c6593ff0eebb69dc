import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/use-runtime';
import type { QueueEntry } from '@/services/auto-send/queue/queue-entries';
import { showErrorToast } from '@/stores/toast-store';

import { GROUP_APPEARANCES } from './group-appearances';

function getKeys(entries: QueueEntry[]): string[] {
  return entries.map(({ key }) => key);
}

/** One banner for each reason why some of `entries` are not moving, with its remedy. */
export function QueueBanners({ entries }: { entries: QueueEntry[] }) {
  const { t } = useTranslation('uploads');
  const { autoSend } = useServices();
  const wifiEntries = entries.filter(({ group }) => group === 'wifi');
  const waitingEntries = entries.filter(({ group }) => group === 'waiting');
  const failedEntries = entries.filter(({ status }) => status === 'failed');
  const [wifiEntry] = wifiEntries;
  const [waitingEntry] = waitingEntries;
  return (
    <>
      {wifiEntry && (
        <Banner
          icon={GROUP_APPEARANCES.wifi.icon}
          title={t('banner.wifi', { count: wifiEntries.length })}
          message={t(`status.${wifiEntry.status}.reason`)}
        >
          <Button
            isCompact
            label={t('actions.sendAllNow')}
            onPress={() => void autoSend.sendItemsNow(getKeys(wifiEntries)).catch(showErrorToast)}
          />
        </Banner>
      )}
      {waitingEntry && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('banner.waiting', { count: waitingEntries.length })}
          message={t(`status.${waitingEntry.status}.reason`)}
        />
      )}
      {failedEntries.length > 0 && (
        <Banner
          tone="danger"
          icon={GROUP_APPEARANCES.problem.icon}
          title={t('banner.failed', { count: failedEntries.length })}
        >
          <Button
            isCompact
            variant="inverse"
            label={t('actions.retryAll')}
            onPress={() => void autoSend.retryItems(getKeys(failedEntries)).catch(showErrorToast)}
          />
        </Banner>
      )}
    </>
  );
}
