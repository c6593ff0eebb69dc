import type { IconName } from '@/components/ui/Icon';
import type { StatusGroup } from '@/services/auto-send/queue/item-status';
import type { ColorName } from '@/styles/colors';

export const GROUP_APPEARANCES: Record<StatusGroup, { icon: IconName; color: ColorName }> = {
  sent: { icon: 'check', color: 'successText' },
  sending: { icon: 'cloud-upload-outline', color: 'accentText' },
  wifi: { icon: 'wifi', color: 'warningText' },
  waiting: { icon: 'clock-outline', color: 'warningText' },
  review: { icon: 'eye-outline', color: 'accentText' },
  problem: { icon: 'alert-circle-outline', color: 'dangerText' },
  kept: { icon: 'lock-outline', color: 'textCaption' },
};
