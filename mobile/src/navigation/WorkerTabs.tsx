import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashBoundary } from '../components/CrashBoundary';
import { useShiftReminders } from '../hooks/applications/useShiftReminders';
import { useArrivingNotices } from '../hooks/notices/useArrivingNotices';
import { useNoticeLanguage, usePushRegistration } from '../hooks/notices/useNoticeDelivery';
import { useUnreadCount } from '../hooks/notices/useNotices';
import { useNotificationTaps } from '../hooks/notices/useNotificationTaps';
import { useAgency } from '../hooks/useAgency';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { MyPageScreen } from '../screens/myPage/MyPageScreen';
import { MarkAllRead } from '../screens/notifications/MarkAllRead';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { PageHeader } from './PageHeader';
import type { TabParams } from './params';
import { ICON_OF_TAB, TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

const LARGEST_BADGE = 99;

/** The tabs stay mounted for as long as the worker is signed in, so what runs that long is here. */
export function WorkerTabs(): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadCount();
  usePushRegistration();
  useNoticeLanguage();
  useArrivingNotices();
  useNotificationTaps();
  useShiftReminders();
  useAgency();

  const badge = unread > 0 && {
    tabBarBadge: unread > LARGEST_BADGE ? `${LARGEST_BADGE}+` : unread,
    tabBarAccessibilityLabel: t('unread', { ns: 'tabs', unread }),
  };
  return (
    <Tabs.Navigator
      tabBar={(bar) => <TabBar {...bar} />}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={({ route }) => ({
        title: t(route.name, { ns: 'tabs' }),
        header: ({ options }) => (
          <PageHeader
            title={t(route.name, { ns: 'tabs' })}
            icon={ICON_OF_TAB[route.name]}
            action={options.headerRight?.({ canGoBack: false })}
          />
        ),
      })}
    >
      <Tabs.Screen name="Search" component={SearchScreen} options={{ headerShown: false }} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{ ...badge, headerRight: () => unread > 0 && <MarkAllRead /> }}
      />
      <Tabs.Screen name="MyPage" component={MyPageScreen} />
    </Tabs.Navigator>
  );
}
