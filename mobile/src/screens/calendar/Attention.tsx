import type { Application } from '@hitohi/core/entities/application';
import { dayMarkOf } from '@hitohi/core/rules/calendar';
import { awaitsAcknowledgement } from '@hitohi/core/rules/terms';
import { formatDate } from '@hitohi/core/wording/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { latestPerJob } from '../../data/applications/applications';
import { isReport, isUnsent, type QueueItem } from '../../data/reports/queueItem';
import { useApplications } from '../../hooks/applications/useApplications';
import { useReportQueue } from '../../hooks/reports/useReportQueue';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n/language';
import { BACK_IF_OPEN, type Navigation } from '../../navigation/params';

const TONES = {
  refused: 'red',
  unsent: 'orange',
  reportPending: 'orange',
  termsChanged: 'sky',
} as const;

/** What waits for the worker, in whichever month: the earliest job of each kind. */
export function Attention({ reportsOnly }: { reportsOnly?: boolean }): ReactElement {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation<Navigation>();
  const now = useNow();
  const language = useLanguage();
  const applications = latestPerJob(useApplications().data ?? []);
  const { items } = useReportQueue();
  const queues =
    (matches: (item: QueueItem) => boolean) =>
    ({ id }: Application) =>
      items.some((item) => item.applicationId === id && matches(item));

  const banner = (
    kind: keyof typeof TONES,
    applies: (application: Application) => boolean,
  ): ReactNode => {
    const job = applications.find(applies)?.job;
    if (!job) return null;
    const message = t(kind, { date: formatDate(job.workDate, language) });
    return (
      <Banner
        tone={TONES[kind]}
        message={message}
        onPress={() => navigation.navigate('MyJob', { jobId: job.id }, BACK_IF_OPEN)}
      />
    );
  };

  return (
    <>
      {banner(
        'refused',
        queues((item) => !isUnsent(item)),
      )}
      {banner(
        'unsent',
        queues((item) => isUnsent(item) && isReport(item)),
      )}
      {banner('reportPending', (application) => dayMarkOf(application, now) === 'report_pending')}
      {!reportsOnly && banner('termsChanged', awaitsAcknowledgement)}
    </>
  );
}
