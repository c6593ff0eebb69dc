import { SUB_EVENT_THUMBNAIL_COUNT, type SubEvent } from '@everyroll/contract/sub-events';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

const CARD_PADDING = 16;

interface SubEventCardProps {
  subEvent: SubEvent;
  /** Counted from 1. */
  ordinal: number;
  timeZone: string;
  onOpen: () => void;
  onEdit?: () => void;
}

export function SubEventCard({ subEvent, ordinal, timeZone, onOpen, onEdit }: SubEventCardProps) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { formatRange, formatNumber } = useFormatters(timeZone);
  const { name, mediaCount, thumbnails } = subEvent;
  return (
    <View>
      <Touchable onPress={onOpen}>
        <Card style={styles.card}>
          <View style={[styles.header, isTextLarge && styles.wrappedHeader]}>
            <View style={styles.disc}>
              <AppText variant="rowTitle" color="onAccent" allowFontScaling={false}>
                {formatNumber(ordinal)}
              </AppText>
            </View>
            <View
              style={[
                styles.text,
                isTextLarge ? styles.fullWidthText : onEdit && styles.textBesideButton,
              ]}
            >
              <AppText variant="cardTitle">{name}</AppText>
              <AppText variant="bodySmall" color="textSecondary">
                {formatRange(subEvent)}
              </AppText>
              <AppText variant="label" color="accentText">
                {t('itemCount', { count: mediaCount })}
              </AppText>
            </View>
          </View>
          {thumbnails.length > 0 && (
            <View style={styles.thumbnails}>
              {range(SUB_EVENT_THUMBNAIL_COUNT).map((index) => {
                const item = thumbnails[index];
                return (
                  <View key={index} style={styles.thumbnail}>
                    {item && (
                      <RemoteImage
                        path={item.thumbUrl}
                        thumbhash={item.thumbhash}
                        style={StyleSheet.absoluteFill}
                      />
                    )}
                  </View>
                );
              })}
            </View>
          )}
        </Card>
      </Touchable>
      {onEdit && (
        <View style={styles.editButton}>
          <IconButton
            icon="pencil-outline"
            label={t('subEvents.edit', { name })}
            onPress={onEdit}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: CARD_PADDING },
  header: { flexDirection: 'row', gap: 12 },
  wrappedHeader: { flexWrap: 'wrap' },
  disc: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  text: { flex: 1, gap: 2 },
  textBesideButton: { marginRight: SIZES.touchTarget + 8 },
  fullWidthText: { minWidth: '100%' },
  thumbnails: { flexDirection: 'row', gap: 8 },
  thumbnail: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: RADII.field,
    overflow: 'hidden',
    backgroundColor: colors.placeholder,
  },
  editButton: { position: 'absolute', top: CARD_PADDING, right: CARD_PADDING },
}));
