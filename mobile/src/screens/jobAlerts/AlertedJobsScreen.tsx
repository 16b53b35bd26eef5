import { workerApi } from '@hitohi/core/contract/worker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { EmptyState, NotLoaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useApplications } from '../../hooks/applications/useApplications';
import { useRead } from '../../hooks/useRead';
import { BACK_IF_OPEN, type ScreenProps } from '../../navigation/params';
import { ResultRow } from '../search/ResultRow';

/** The jobs of one notice. A search would lose them among older ones, and miss any past 31 days. */
export function AlertedJobsScreen({ navigation, route }: ScreenProps<'AlertedJobs'>): ReactElement {
  const { t } = useTranslation('jobAlerts');
  const { data, error, refetch } = useRead(workerApi.listAlertedJobs, {
    id: route.params.noticeId,
  });
  const applications = useApplications().data;
  if (!data) {
    return (
      <Screen>
        <NotLoaded error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const open = (jobId: string): void => navigation.navigate('JobDetail', { jobId }, BACK_IF_OPEN);
  const toAlerts = (
    <Button
      kind="secondary"
      label={t('openAlerts')}
      onPress={() => navigation.navigate('JobAlerts', undefined, BACK_IF_OPEN)}
    />
  );
  if (data.jobs.length === 0) {
    return (
      <Screen onRefresh={refetch}>
        <EmptyState icon="flash-outline" message={t('noneOpen')}>
          {toAlerts}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen onRefresh={refetch} footer={data.truncated && toAlerts}>
      <Text ink="muted">{t(data.truncated ? 'onlyNearest' : 'stillOpen')}</Text>
      {data.jobs.map((job) => (
        <ResultRow key={job.id} job={job} applications={applications} onOpen={open} />
      ))}
    </Screen>
  );
}
