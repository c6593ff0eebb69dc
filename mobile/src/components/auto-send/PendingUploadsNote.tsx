import type { Event } from '@everyroll/contract/events';
import { pendingUploadEndpoints } from '@everyroll/contract/pending-uploads';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/hooks/use-runtime';
import { queryKeys } from '@/services/api/query-keys';

/** Says how much is still to come from members' phones. Renders nothing if nothing is. */
export function PendingUploadsNote({ event }: { event: Event }) {
  const { t } = useTranslation('autoSend');
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.getResourceKey(event.id, 'pendingUploads'),
    queryFn: () =>
      api.callEndpoint(pendingUploadEndpoints.getPendingUploads, { params: { id: event.id } }),
  });
  if (!data?.itemCount) return null;

  const devices = t('pending.devices', { count: data.deviceCount });
  return (
    <View style={styles.note}>
      <Icon name="cellphone-arrow-down" size={18} color="accentText" />
      <AppText variant="bodySmall" color="textSecondary" style={styles.text}>
        {t('pending.items', { count: data.itemCount, devices })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6, gap: 8 },
  text: { flexShrink: 1 },
});
