import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';

interface Decision {
  label: string;
  onPress: () => void;
}

interface InboxCardProps {
  kicker: string;
  title: string;
  note?: string;
  /** The item or message in question. */
  children: ReactNode;
  approval: Decision;
  refusal: Decision;
}

export function InboxCard({ kicker, title, note, children, approval, refusal }: InboxCardProps) {
  const { t } = useTranslation('inbox');
  return (
    <Card style={styles.card}>
      <AppText variant="kicker" color="textSecondary" numberOfLines={2}>
        {kicker}
      </AppText>
      {children}
      <AppText variant="rowTitle">{title}</AppText>
      {!!note && <AppText color="textSecondary">{t('entry.note', { note })}</AppText>}
      <View style={styles.decisions}>
        <Button isCompact variant="inverse" style={styles.decision} {...approval} />
        <Button isCompact variant="danger" style={styles.decision} {...refusal} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
  decisions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  decision: { flexGrow: 1, flexBasis: 110 },
});
