import type { RecapKind } from '@everyroll/contract/recaps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconWell } from '@/components/ui/IconWell';
import type { Tone } from '@/styles/colors';

const KIND_ICONS = { group: 'movie-open-outline', personal: 'account-heart-outline' } as const;

interface RecapNoticeProps {
  kind: RecapKind;
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
}

export function RecapNotice({
  kind,
  title,
  message,
  icon = KIND_ICONS[kind],
  tone = 'accent',
  children,
}: RecapNoticeProps) {
  const { t } = useTranslation('recaps');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconWell icon={icon} tone={tone} />
        <AppText role="heading" variant="kicker" color="textSecondary" style={styles.kicker}>
          {t(`${kind}.title`)}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 16 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  kicker: { flex: 1 },
  text: { gap: 4 },
});
