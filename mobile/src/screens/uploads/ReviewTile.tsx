import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemThumbnail } from '@/components/auto-send/ItemThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/use-formatters';
import type { UploadItem } from '@/services/auto-send/storage/upload-item';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

interface ReviewTileProps {
  item: UploadItem;
  timeZone: string;
  isSelected: boolean;
  onToggle: () => void;
}

export function ReviewTile({ item, timeZone, isSelected, onToggle }: ReviewTileProps) {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const { formatDateTime } = useFormatters(timeZone);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t(`transfer.${item.kind}`, { time: formatDateTime(item.capturedAt) })}
      onPress={() => onToggle()}
      style={styles.tile}
    >
      <ItemThumbnail item={item} style={[styles.thumbnail, !isSelected && styles.excluded]} />
      <View style={[styles.mark, isSelected && styles.selectedMark]}>
        <Icon name={isSelected ? 'check-bold' : 'lock-outline'} size={16} color="onMedia" />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { aspectRatio: 1, padding: 1 },
  thumbnail: { flex: 1 },
  excluded: { opacity: 0.35 },
  mark: {
    position: 'absolute',
    top: 8,
    right: 8,
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.glass,
  },
  selectedMark: { backgroundColor: colors.accent },
}));
