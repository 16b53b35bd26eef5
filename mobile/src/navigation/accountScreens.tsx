import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { CalendarFeedScreen } from '../screens/calendarFeed/CalendarFeedScreen';
import { CreditsScreen } from '../screens/credits/CreditsScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { Pages } from './navigators';

export function accountScreens(t: TFunction): ReactElement {
  return (
    <Pages.Group>
      <Pages.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
        options={{ title: t('notificationSettings', { ns: 'myPage' }) }}
      />
      <Pages.Screen
        name="CalendarFeed"
        component={CalendarFeedScreen}
        options={{ title: t('calendarFeed', { ns: 'myPage' }) }}
      />
      <Pages.Screen
        name="Credits"
        component={CreditsScreen}
        options={{ title: t('credits', { ns: 'myPage' }) }}
      />
    </Pages.Group>
  );
}
