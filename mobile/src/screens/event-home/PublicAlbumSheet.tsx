import type { Event } from '@everyroll/contract/events';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMembershipUpdate } from '@/hooks/use-event-mutations';

import { getExposure } from './exposure';

interface PublicAlbumSheetProps {
  event: Event;
  isVisible: boolean;
  onDismiss: () => void;
}

export function PublicAlbumSheet({ event, ...sheetProps }: PublicAlbumSheetProps) {
  const { t } = useTranslation(['events', 'common']);
  const update = useMembershipUpdate(event.id);
  const pendingValue = update.isPending ? update.variables.excludedFromPublic : undefined;
  const { textKey } = getExposure(event);
  return (
    <Sheet
      {...sheetProps}
      title={t(`${textKey}.title`)}
      message={t(
        event.isPublic && event.hasWall ? 'publicAlbum.messageWithWall' : `${textKey}.message`,
      )}
      footer={
        <Button
          variant="inverse"
          label={t('common:actions.done')}
          isLoading={update.isPending}
          onPress={sheetProps.onDismiss}
        />
      }
    >
      <SwitchRow
        icon="eye-off-outline"
        title={t('publicAlbum.exclude')}
        description={t('publicAlbum.excludeDescription')}
        value={pendingValue ?? event.membership.excludedFromPublic}
        isDisabled={update.isPending}
        onChange={(excludedFromPublic) => update.mutate({ excludedFromPublic })}
      />
    </Sheet>
  );
}
