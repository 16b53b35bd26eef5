import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { EarningsScreen } from '../screens/earnings/EarningsScreen';
import { MyJobScreen } from '../screens/myJob/MyJobScreen';
import { WeeklyPayScreen } from '../screens/weeklyPay/WeeklyPayScreen';
import { WorkReportScreen } from '../screens/workReport/WorkReportScreen';
import { Pages } from './navigators';

export function workScreens(t: TFunction): ReactElement {
  return (
    <Pages.Group>
      <Pages.Screen
        name="MyJob"
        component={MyJobScreen}
        getId={({ params }) => params.jobId}
        options={{ title: t('title', { ns: 'myJob' }) }}
      />
      <Pages.Screen
        name="WorkReport"
        component={WorkReportScreen}
        getId={({ params }) => params.jobId}
        options={{ title: t('title', { ns: 'workReport' }) }}
      />
      <Pages.Screen
        name="WeeklyPay"
        component={WeeklyPayScreen}
        options={{ title: t('title', { ns: 'weeklyPay' }) }}
      />
      <Pages.Screen
        name="Earnings"
        component={EarningsScreen}
        options={{ title: t('title', { ns: 'earnings' }) }}
      />
    </Pages.Group>
  );
}
