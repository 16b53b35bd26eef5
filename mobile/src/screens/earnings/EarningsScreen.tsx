import { workerApi } from '@hitohi/core/contract/worker';
import { earningsIn } from '@hitohi/core/rules/earnings';
import { monthOf } from '@hitohi/core/time/dates';
import { japanDate } from '@hitohi/core/time/japan';
import { formatDate } from '@hitohi/core/wording/format';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthStepper } from '../../components/MonthStepper';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { EmptyState, FailureBanner, NotLoaded } from '../../components/States';
import { useApplicationsCovering } from '../../hooks/applications/useApplications';
import { useLiveEvents } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useRead } from '../../hooks/useRead';
import { useLanguage } from '../../i18n/language';
import type { ScreenProps } from '../../navigation/params';
import { PayRequests } from '../weeklyPay/PayRequests';
import { MonthTotals } from './MonthTotals';
import { ShiftStatement } from './ShiftStatement';

export function EarningsScreen({ navigation }: ScreenProps<'Earnings'>): ReactElement {
  const { t } = useTranslation('earnings');
  const language = useLanguage();
  const online = useOnline();
  const today = japanDate(useNow());
  const [shown, setShown] = useState(today);
  const month = monthOf(shown);

  const { data, error, refetch } = useApplicationsCovering(month);
  const advances = useRead(workerApi.listPayRequests, { ...month });
  useLiveEvents(({ type }) => type === 'notice' && void advances.refetch());
  const earnings = data && earningsIn(month, data);
  const requests = advances.data?.requests ?? [];

  return (
    <Screen onRefresh={() => Promise.all([refetch(), advances.refetch()])}>
      <MonthStepper month={shown} latest={today} onMonthChange={setShown} />
      {!earnings && <NotLoaded error={error} onRetry={refetch} />}
      {earnings?.shifts.length === 0 && (
        <EmptyState icon="bar-chart-outline" message={t('empty')} />
      )}
      {earnings && earnings.shifts.length > 0 && (
        <>
          <MonthTotals month={month} earnings={earnings} requests={requests} />
          <Section title={t('shiftList')}>
            {earnings.shifts.map((shift) => (
              <ShiftStatement
                key={shift.job.id}
                title={shift.job.title}
                subtitle={formatDate(shift.job.workDate, language)}
                shift={shift}
                onPress={() => navigation.navigate('MyJob', { jobId: shift.job.id })}
              />
            ))}
          </Section>
        </>
      )}
      {earnings && online && <FailureBanner error={advances.error} onRetry={advances.refetch} />}
      <PayRequests title={t('advances')} requests={requests} />
    </Screen>
  );
}
