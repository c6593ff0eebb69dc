import { countBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/use-runtime';
import type { StatusGroup } from '@/services/auto-send/queue/item-status';
import type { QueueEntry } from '@/services/auto-send/queue/queue-entries';

const GROUP_ORDER: StatusGroup[] = [
  'sent',
  'sending',
  'wifi',
  'waiting',
  'review',
  'problem',
  'kept',
];

/** Returns a line such as "84 sent, 3 waiting for Wi-Fi, 12 stayed on this phone". */
export function useReceiptSummary(entries: QueueEntry[]): string {
  const { t } = useTranslation('uploads');
  const { library } = useDevice();
  const counts = countBy(entries, ({ group }) => group);
  return GROUP_ORDER.filter((group) => group in counts)
    .map((group) =>
      t(`summary.${group === 'kept' && !library ? 'keptOnDevice' : group}`, {
        count: counts[group],
      }),
    )
    .join(t('summarySeparator'));
}
