import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { i18n } from '@/i18n/i18n';
import type { AutoSendService } from '@/services/auto-send/auto-send-service';
import type { ItemStatus } from '@/services/auto-send/queue/item-status';

import type { SimulatedPhone } from '../phone/start-phone';

const UNLISTED_TEXT =
  'The app ignores it. It reads only the hours of events with auto-send on, and only what the library permission covers.';
const REVIEW_TEXT =
  'Held for review, as after a late join: its time is earlier than the moment auto-send was switched on. Choose a later time, or set the clock before joining.';

function describeStatus(status: ItemStatus): string {
  if (status === 'unreviewed') return REVIEW_TEXT;
  return `${i18n.t(`uploads:status.${status}.title`)}. ${i18n.t(`uploads:status.${status}.reason`)}`;
}

function AssetStatus({ autoSend, assetId }: { autoSend: AutoSendService; assetId: string }) {
  const status = useStore(
    autoSend.queueStore,
    ({ entries }) => entries.find(({ item }) => item.assetId === assetId)?.status,
  );
  return (
    <AppText role="status" variant="bodySmall">
      Last capture: {status ? describeStatus(status) : UNLISTED_TEXT}
    </AppText>
  );
}

/** Says what the app did with a capture, since doing nothing is often the right result. */
export function LastCaptureStatus({ phone, assetId }: { phone: SimulatedPhone; assetId: string }) {
  const session = useStore(phone.runtime.sessionStore);
  if (session.status !== 'signed-in') return null;
  return <AssetStatus autoSend={session.services.autoSend} assetId={assetId} />;
}
