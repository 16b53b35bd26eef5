import type { Application } from '@hitohi/core/entities/application';
import { dayMarkOf } from '@hitohi/core/rules/calendar';
import { isWithin } from '@hitohi/core/time/dates';
import { japanDate } from '@hitohi/core/time/japan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useNarrow } from '../../components/growth';
import { MonthGrid } from '../../components/MonthGrid';
import { Screen } from '../../components/Screen';
import { EmptyState, FailureBanner, LoadingState } from '../../components/States';
import { useCalendar } from '../../hooks/applications/useCalendar';
import { useNow } from '../../hooks/useNow';
import type { TabProps } from '../../navigation/params';
import { Attention } from './Attention';
import { DayJobs } from './DayJobs';
import { HoursLeft } from './HoursLeft';
import { Legend } from './Legend';
import { TodaysJob } from './TodaysJob';

export function CalendarScreen({ navigation }: TabProps<'Calendar'>): ReactElement {
  const { t } = useTranslation('calendar');
  const now = useNow();
  const narrow = useNarrow();
  const today = japanDate(now);
  const { month, day, applications, showMonth, showDay } = useCalendar(today);
  const { data, error, refetch } = applications;

  const jobsOn = (date: string): Application[] =>
    data?.filter(({ job }) => job.workDate === date) ?? [];
  const openJob = (jobId: string): void => navigation.navigate('MyJob', { jobId });
  const hasJobs = data?.some(({ job }) => isWithin(job.workDate, month));

  return (
    <>
      <TodaysJob />
      <Screen kind="tab" onRefresh={refetch}>
        <Attention />
        {!data && <FailureBanner error={error} onRetry={refetch} />}
        <MonthGrid
          month={month.from}
          today={today}
          selected={{ from: day, to: day }}
          marksOn={(date) =>
            jobsOn(date).flatMap((application) => dayMarkOf(application, now) ?? [])
          }
          onMonthChange={showMonth}
          onSelect={showDay}
        />
        {hasJobs && <Legend />}
        {!isWithin(today, month) && (
          <Button
            kind="quiet"
            icon="today-outline"
            label={t('backToToday')}
            onPress={() => showDay(today)}
          />
        )}
        {!data && !error && <LoadingState />}
        {hasJobs && <DayJobs day={day} applications={jobsOn(day)} now={now} onOpen={openJob} />}
        {hasJobs === false && (
          <EmptyState icon={narrow ? undefined : 'calendar-outline'} message={t('emptyMonth')}>
            <Button
              kind="secondary"
              label={t('findJobs')}
              onPress={() => navigation.navigate('Search')}
            />
          </EmptyState>
        )}
        {data && <HoursLeft day={day} applications={data} />}
      </Screen>
    </>
  );
}
