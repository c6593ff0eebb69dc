import { inboxEndpoints } from '@everyroll/contract/inbox';
import type { Media } from '@everyroll/contract/media';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-runtime';

import { ReportSheet } from './ReportSheet';

interface ReportMediaSheetProps {
  item: Media;
  isVisible: boolean;
  onDismiss: () => void;
}

export function ReportMediaSheet({ item, isVisible, onDismiss }: ReportMediaSheetProps) {
  const { t } = useTranslation('inbox');
  const { api } = useServices();
  return (
    <ReportSheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t('report.mediaTitle')}

      reasons={['shows-me', 'inappropriate']}
      sendReport={(body) =>
        api.callEndpoint(inboxEndpoints.reportMedia, { params: { id: item.id }, body })
      }
    />
  );
}
