import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useFaceStatus } from '@/hooks/use-faces';
import { useRootNavigation } from '@/navigation/root-stack';

export function FaceSettingsRow() {
  const { t } = useTranslation('faces');
  const navigation = useRootNavigation();
  const { isEnabled, canEnroll, enrolledAt } = useFaceStatus();
  const switchDescription = t(isEnabled ? 'row.on' : 'row.off');
  return (
    <ListRow
      icon="face-recognition"
      title={t('title')}
      description={canEnroll && enrolledAt === null ? t('row.notEnrolled') : switchDescription}
      onPress={() => navigation.navigate('FaceSettings')}
    />
  );
}
