import { inboxEndpoints } from '@everyroll/contract/inbox';
import type { Media } from '@everyroll/contract/media';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/use-runtime';

import { ReportFields } from './ReportFields';

interface ReportMediaSheetProps {
  item: Media;
  isVisible: boolean;
  onDismiss: () => void;
}

export function ReportMediaSheet({ item, isVisible, onDismiss }: ReportMediaSheetProps) {
  const { t } = useTranslation('inbox');
  const { api } = useServices();
  return (
    <Sheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t('report.mediaTitle')}
      message={t('report.explanation')}
    >
      <ReportFields
        reasons={['shows-me', 'inappropriate']}
        sendReport={(body) =>
          api.callEndpoint(inboxEndpoints.reportMedia, { params: { id: item.id }, body })
        }
        onSent={onDismiss}
      />
    </Sheet>
  );
}
