import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { EmptyState, FailureBanner, NotLoaded } from '../../components/States';
import { useWeeklyPay } from '../../hooks/pay/useWeeklyPay';
import { useOnline } from '../../hooks/useOnline';
import { Attention } from '../calendar/Attention';
import { LimitCard } from './LimitCard';
import { PayRequests } from './PayRequests';
import { RequestForm } from './RequestForm';
import { WeekShifts } from './WeekShifts';

export function WeeklyPayScreen(): ReactElement {
  const { t } = useTranslation('weeklyPay');
  const online = useOnline();
  const { data: pay, error, refetch } = useWeeklyPay();

  if (!pay) {
    return (
      <Screen>
        {!online && <EmptyState icon="cloud-offline-outline" message={t('needsConnection')} />}
        {online && <NotLoaded error={error} onRetry={refetch} />}
      </Screen>
    );
  }
  return (
    <Screen onRefresh={refetch}>
      {online && <FailureBanner error={error} onRetry={refetch} />}
      {pay.eligible && <LimitCard pay={pay} />}
      {pay.eligible && <Attention reportsOnly />}
      <RequestForm pay={pay} onRequested={refetch} />
      {pay.eligible && <WeekShifts shifts={pay.shifts} />}
      <PayRequests title={t('history')} requests={pay.requests} />
    </Screen>
  );
}
