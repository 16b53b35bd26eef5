import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { ApplyConfirmScreen } from '../screens/applyConfirm/ApplyConfirmScreen';
import { JobAlertsScreen } from '../screens/jobAlerts/JobAlertsScreen';
import { NewAlertScreen } from '../screens/jobAlerts/NewAlertScreen';
import { JobDetailScreen } from '../screens/jobDetail/JobDetailScreen';
import { HomeAreaScreen } from '../screens/places/HomeAreaScreen';
import { Pages } from './navigators';

export function findScreens(t: TFunction): ReactElement {
  return (
    <Pages.Group>
      <Pages.Screen
        name="JobDetail"
        component={JobDetailScreen}
        getId={({ params }) => params.jobId}
        options={{ title: t('title', { ns: 'jobDetail' }) }}
      />
      <Pages.Screen
        name="ApplyConfirm"
        component={ApplyConfirmScreen}
        options={{ title: t('title', { ns: 'applyConfirm' }) }}
      />
      <Pages.Screen
        name="HomeArea"
        component={HomeAreaScreen}
        options={{ title: t('home', { ns: 'location' }) }}
      />
      <Pages.Screen
        name="JobAlerts"
        component={JobAlertsScreen}
        options={{ title: t('title', { ns: 'jobAlerts' }) }}
      />
      <Pages.Screen
        name="NewAlert"
        component={NewAlertScreen}
        options={{ title: t('new', { ns: 'jobAlerts' }) }}
      />
    </Pages.Group>
  );
}
