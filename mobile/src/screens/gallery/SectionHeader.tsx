import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SIZES } from '@/styles/metrics';

import { useDateFormatter } from './use-date-formatter';
import type { Selection } from './use-selection';

export function SectionHeader({ date, selection }: { date: string | null; selection: Selection }) {
  const { t } = useTranslation('gallery');
  const formatDate = useDateFormatter();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="cardTitle" style={styles.title}>
        {date ? formatDate(date) : t('filters.loved')}
      </AppText>
      {!selection.isActive && (
        <Button
          isCompact
          variant="text"
          label={t('selection.start')}
          onPress={selection.startSelection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    paddingLeft: SIZES.margin,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
});
