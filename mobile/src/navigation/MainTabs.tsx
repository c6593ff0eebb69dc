import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { EventsScreen } from '@/screens/events/EventsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { UploadQueueScreen } from '@/screens/uploads/UploadQueueScreen';
import { RADII, READABLE_COLUMN } from '@/styles/metrics';
import { useColors } from '@/styles/theme';
import { FONT_FAMILIES } from '@/styles/typography';

import type { TabRoutes } from './root-stack';
import { useNotificationRouting } from './use-notification-routing';
import { usePendingInviteRouting } from './use-invite-links';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_HEIGHT = 58;
const TAB_BAR_PADDING = 10;

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} color={focused ? 'accentText' : 'textSecondary'} />
    ),
  };
}

export function MainTabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, TAB_BAR_PADDING);
  usePendingInviteRouting();
  useNotificationRouting();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarActiveBackgroundColor: colors.accentTint,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarItemStyle: styles.tab,
        tabBarStyle: [
          styles.tabBar,
          { height: TAB_BAR_PADDING + TAB_HEIGHT + paddingBottom, paddingBottom },
        ],
      }}
    >
      <Tabs.Screen
        name="Events"
        component={EventsScreen}
        options={createTabOptions(t('tabs.events'), 'image-multiple-outline')}
      />
      <Tabs.Screen
        name="Uploads"
        component={UploadQueueScreen}
        options={createTabOptions(t('tabs.uploads'), 'cloud-upload-outline')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), 'account-circle-outline')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    ...READABLE_COLUMN,
    paddingTop: TAB_BAR_PADDING,
    paddingHorizontal: 16,
    borderTopWidth: 0,
    elevation: 0,
  },
  tab: { marginHorizontal: 4, borderRadius: RADII.banner, overflow: 'hidden' },
  label: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontWeight: 'normal',
    fontSize: 12,
    lineHeight: 16,
  },
});
