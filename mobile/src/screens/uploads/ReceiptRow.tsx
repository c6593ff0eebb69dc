import { StyleSheet, View } from 'react-native';

import { GROUP_APPEARANCES } from '@/components/auto-send/group-appearances';
import { ItemThumbnail } from '@/components/auto-send/ItemThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import type { QueueEntry } from '@/services/auto-send/queue/queue-entries';
import { RADII, READABLE_COLUMN, SIZES } from '@/styles/metrics';

import { useEntryText } from './use-entry-text';

export function ReceiptRow({ entry, onPress }: { entry: QueueEntry; onPress: () => void }) {
  const { title, reason, details } = useEntryText(entry);
  const isTextLarge = useIsTextLarge();
  const { icon, color } = GROUP_APPEARANCES[entry.group];
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <ItemThumbnail item={entry.item} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {entry.group === 'problem' && (
          <AppText variant="bodySmall" color="dangerText" numberOfLines={2}>
            {reason}
          </AppText>
        )}
        <AppText variant="bodySmall" color="textCaption" numberOfLines={isTextLarge ? 2 : 1}>
          {details}
        </AppText>
      </View>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...READABLE_COLUMN,
    paddingHorizontal: SIZES.margin,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  thumbnail: { width: 56, height: 56, borderRadius: RADII.field },
  text: { flex: 1, gap: 2 },
});
