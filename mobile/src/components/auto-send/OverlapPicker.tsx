import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import type { EventOverlap } from '@/services/auto-send/consent/consent-state';
import {
  OVERLAP_CHOICES,
  type OverlapChoice,
} from '@/services/auto-send/consent/consent-transitions';

interface OverlapPickerProps {
  eventTitle: string;
  overlaps: EventOverlap[];
  value: OverlapChoice;
  onChange: (choice: OverlapChoice) => void;
}

export function OverlapPicker({ eventTitle, overlaps, value, onChange }: OverlapPickerProps) {
  const { t } = useTranslation('autoSend');
  const names = {
    title: eventTitle,
    titles: overlaps.map(({ event }) => event.title).join(t('overlap.separator')),
  };
  return (
    <Banner
      tone="warning"
      icon="calendar-multiple"
      title={t('overlap.title', names)}
      message={t(`overlap.${value}Message`, names)}
    >
      {OVERLAP_CHOICES.map((choice) => (
        <Chip
          key={choice}
          label={t(`overlap.${choice}`, names)}
          isSelected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </Banner>
  );
}
