import { DAY_MS, MINUTE_MS } from '@everyroll/contract/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-formatters';

export function DaySeparator({ timestamp, timeZone }: { timestamp: number; timeZone: string }) {
  const { t } = useTranslation('chat');
  const { formatDate } = useFormatters(timeZone);
  const currentTime = useCurrentTime(MINUTE_MS);
  const date = formatDate(timestamp);
  const relativeNames = {
    [formatDate(currentTime - DAY_MS)]: t('yesterday'),
    [formatDate(currentTime)]: t('today'),
  };
  return (
    <AppText
      role="heading"
      variant="kicker"
      color="textCaption"
      isCentered
      style={styles.separator}
    >
      {relativeNames[date] ?? date}
    </AppText>
  );
}

const styles = StyleSheet.create({ separator: { marginTop: 20, marginBottom: 4 } });
