import type { GalleryItem } from '@everyroll/contract/gallery';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportMediaSheet } from '@/components/inbox/ReportMediaSheet';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

function ReportButton({ item }: { item: GalleryItem }) {
  const { t } = useTranslation('gallery');
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <IconButton
        variant="glassLight"
        icon="flag-outline"
        label={t('viewer.report')}
        onPress={() => setIsReporting(true)}
      />
      <ReportMediaSheet
        item={item}
        isVisible={isReporting}
        onDismiss={() => setIsReporting(false)}
      />
    </>
  );
}

interface ViewerTopBarProps {
  item: GalleryItem;
  /** Absent when a single item is viewed. */
  counter?: { position: number; total: number };
  canReport: boolean;
  onClose: () => void;
}

export function ViewerTopBar({ item, counter, canReport, onClose }: ViewerTopBarProps) {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <IconButton
        variant="glassLight"
        icon="chevron-left"
        label={t('viewer.close')}
        onPress={onClose}
      />
      {counter && (
        <View style={styles.counter}>
          <AppText variant="label" color="onMedia" aria-live="polite">
            {t('position', counter)}
          </AppText>
        </View>
      )}
      <View style={styles.trailing}>{canReport && <ReportButton key={item.id} item={item} />}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  counter: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.glassLight,
  },
  trailing: { width: SIZES.touchTarget },
}));
