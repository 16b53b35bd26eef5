import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AboveKeyboard } from '../components/AboveKeyboard';
import { CrashBoundary } from '../components/CrashBoundary';
import { Toasts } from '../components/Toasts';
import { useSession } from '../hooks/account/useSession';
import { ApplyConfirmScreen } from '../screens/applyConfirm/ApplyConfirmScreen';
import { CalendarFeedScreen } from '../screens/calendarFeed/CalendarFeedScreen';
import { CreditsScreen } from '../screens/credits/CreditsScreen';
import { EarningsScreen } from '../screens/earnings/EarningsScreen';
import { AlertedJobsScreen } from '../screens/jobAlerts/AlertedJobsScreen';
import { JobAlertsScreen } from '../screens/jobAlerts/JobAlertsScreen';
import { NewAlertScreen } from '../screens/jobAlerts/NewAlertScreen';
import { JobDetailScreen } from '../screens/jobDetail/JobDetailScreen';
import { MyJobScreen } from '../screens/myJob/MyJobScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { HomeAreaScreen } from '../screens/places/HomeAreaScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { WeeklyPayScreen } from '../screens/weeklyPay/WeeklyPayScreen';
import { WorkReportScreen } from '../screens/workReport/WorkReportScreen';
import { useColours, useScheme } from '../theme';
import { PageHeader } from './PageHeader';
import type { StackParams } from './params';
import { WorkerTabs } from './WorkerTabs';

const Pages = createNativeStackNavigator<StackParams>();

/** Each job gets a screen of its own, so that opening another replaces nothing that was typed. */
const byJob = ({ params }: { params: { jobId: string } }): string => params.jobId;

function useNavigationTheme(): Theme {
  const dark = useScheme() === 'dark';
  const { page, surface } = useColours();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: page, card: surface },
    }),
    [dark, page, surface],
  );
}

function header({ options, back, navigation }: NativeStackHeaderProps): ReactElement {
  return (
    <PageHeader
      title={options.title ?? ''}
      onBack={back && (() => navigation.goBack())}
      action={options.headerRight?.({ canGoBack: back !== undefined })}
    />
  );
}

/** Which screens exist follows the session, so signing out leaves none of the worker's behind. */
export function WorkerPages(): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Pages.Navigator
        screenOptions={{ header }}
        screenLayout={({ children, navigation }) => (
          <CrashBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
            <AboveKeyboard>{children}</AboveKeyboard>
          </CrashBoundary>
        )}
      >
        {account ? (
          <>
            <Pages.Screen
              name="Tabs"
              component={WorkerTabs}
              options={{ headerShown: false }}
              // The keyboard covers the tab bar instead of lifting it.
              layout={({ children }) => children}
            />
            <Pages.Screen
              name="JobDetail"
              component={JobDetailScreen}
              getId={byJob}
              options={{ title: t('title', { ns: 'jobDetail' }) }}
            />
            <Pages.Screen
              name="ApplyConfirm"
              component={ApplyConfirmScreen}
              getId={byJob}
              options={{ title: t('title', { ns: 'applyConfirm' }) }}
            />
            <Pages.Screen
              name="MyJob"
              component={MyJobScreen}
              getId={byJob}
              options={{ title: t('title', { ns: 'myJob' }) }}
            />
            <Pages.Screen
              name="WorkReport"
              component={WorkReportScreen}
              getId={byJob}
              options={{ title: t('title', { ns: 'workReport' }) }}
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
            <Pages.Screen
              name="AlertedJobs"
              component={AlertedJobsScreen}
              options={{ title: t('newJobs', { ns: 'jobAlerts' }) }}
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
          </>
        ) : (
          <Pages.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
        )}
      </Pages.Navigator>
      <Toasts />
    </NavigationContainer>
  );
}
