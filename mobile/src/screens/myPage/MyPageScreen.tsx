import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { useWorker } from '../../hooks/account/useWorker';
import type { TabProps } from '../../navigation/params';
import { PushHint } from '../notifications/PushHint';
import { AgencyRow } from './AgencyRow';
import { AppVersion } from './AppVersion';
import { LanguageRow } from './LanguageRow';
import { SignOutButton } from './SignOutButton';
import { WorkerIdentity } from './WorkerIdentity';

export function MyPageScreen({ navigation }: TabProps<'MyPage'>): ReactElement {
  const { t } = useTranslation('myPage');
  const worker = useWorker();
  const home =
    worker.homeLat === null ? t('homeAreaUnset') : worker.homeLabel || t('homeAreaUnnamed');

  return (
    <Screen kind="tab">
      <WorkerIdentity worker={worker} />
      <PushHint />
      <Menu title={t('pay')}>
        <MenuRow
          icon="wallet"
          label={t('weeklyPay')}
          detail={t('aboutWeeklyPay')}
          onPress={() => navigation.navigate('WeeklyPay')}
        />
        <MenuRow
          icon="bar-chart"
          label={t('earnings')}
          detail={t('aboutEarnings')}
          onPress={() => navigation.navigate('Earnings')}
        />
      </Menu>
      <Menu title={t('jobs')}>
        <MenuRow
          icon="home"
          label={t('homeArea')}
          detail={home}
          onPress={() => navigation.navigate('HomeArea')}
        />
        <MenuRow
          icon="flash"
          label={t('jobAlerts')}
          detail={t('aboutJobAlerts')}
          onPress={() => navigation.navigate('JobAlerts')}
        />
        <MenuRow
          icon="calendar"
          label={t('calendarFeed')}
          detail={t('aboutCalendarFeed')}
          onPress={() => navigation.navigate('CalendarFeed')}
        />
      </Menu>
      <Menu title={t('settings')}>
        <MenuRow
          icon="notifications"
          label={t('notificationSettings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <LanguageRow />
      </Menu>
      <Menu title={t('help')}>
        <AgencyRow />
        <MenuRow
          icon="library"
          label={t('credits')}
          onPress={() => navigation.navigate('Credits')}
        />
      </Menu>
      <SignOutButton />
      <AppVersion />
    </Screen>
  );
}
