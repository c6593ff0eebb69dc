import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDevice } from '@/hooks/use-runtime';

export function PickPrompt({ onPick }: { onPick: () => void }) {
  const { t } = useTranslation('uploads');
  const { picker } = useDevice();
  return (
    <Card style={styles.card}>
      <EmptyState
        icon="image-multiple-outline"
        title={t(picker.subscribeToDrops ? 'add.dropTitle' : 'add.pickTitle')}
        message={t('add.pickMessage')}
      >
        <Button label={t('add.choose')} onPress={onPick} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
