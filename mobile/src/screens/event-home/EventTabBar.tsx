import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CountBadge } from '@/components/ui/CountBadge';
import { Touchable } from '@/components/ui/Touchable';
import { useDevice } from '@/hooks/use-runtime';
import { RADII, READABLE_COLUMN, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

export const EVENT_TABS = ['gallery', 'subEvents', 'chat', 'recap'] as const;
export type EventTab = (typeof EVENT_TABS)[number];

/** The window width that the four labels fill at the default text size. */
const UNSCALED_BAR_WIDTH = 320;

interface EventTabBarProps {
  selectedTab: EventTab;
  unreadMessageCount: number;
  onSelect: (tab: EventTab) => void;
}

export function EventTabBar({ selectedTab, unreadMessageCount, onSelect }: EventTabBarProps) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const { haptics } = useDevice();
  const { width } = useWindowDimensions();
  const maxFontScale = clamp(width / UNSCALED_BAR_WIDTH, 1, MAX_OVERLAY_FONT_SCALE);

  function selectTab(tab: EventTab) {
    haptics?.playFeedback('selection');
    onSelect(tab);
  }

  return (
    <View style={styles.sheetTop}>
      <View role="tablist" style={styles.tabList}>
        {EVENT_TABS.map((tab) => {
          const isSelected = tab === selectedTab;
          const count = tab === 'chat' && !isSelected ? unreadMessageCount : 0;
          const label = t(`home.tabs.${tab}`);
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isSelected}
              aria-label={count > 0 ? t('home.unreadChat', { count }) : label}
              onPress={() => selectTab(tab)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'accentText' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale}
              >
                {label}
              </AppText>
              <View style={styles.badge}>
                <CountBadge count={count} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheetTop: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.canvas,
  },
  tabList: { ...READABLE_COLUMN, flexDirection: 'row', padding: 14, paddingBottom: 8 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedTab: { backgroundColor: colors.accentTint },
  badge: { position: 'absolute', top: -6, right: -2 },
}));
