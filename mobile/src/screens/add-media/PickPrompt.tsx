import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDevice } from '@/hooks/use-runtime';

export function PickPrompt() {
  const { t } = useTranslation('uploads');
  const { picker } = useDevice();
  return (
    <Card style={styles.card}>
      <EmptyState
        icon="image-multiple-outline"
        title={t(picker.subscribeToDrops ? 'add.dropTitle' : 'add.pickTitle')}
        message={t('add.pickMessage')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 0, paddingVertical: 12 } });
