import type { Application } from '@hitohi/core/entities/application';
import { dayMarkOf } from '@hitohi/core/rules/calendar';
import { awaitsAcknowledgement } from '@hitohi/core/rules/terms';
import { formatDate } from '@hitohi/core/wording/format';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { latestPerJob } from '../../data/applications/applications';
import { useApplications } from '../../hooks/applications/useApplications';
import { useReportQueue } from '../../hooks/reports/useReportQueue';
import { useLanguage } from '../../i18n/language';

const TONES = { refused: 'red', reportPending: 'orange', termsChanged: 'sky' } as const;

interface Props {
  now: Date;
  onOpen: (jobId: string) => void;
}

/** What waits for the worker, in whichever month: the earliest job of each kind. */
export function Attention({ now, onOpen }: Props): ReactElement {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const applications = latestPerJob(useApplications().data ?? []);
  const refused = useReportQueue().items.filter(({ refusal }) => refusal !== null);

  const banner = (
    kind: keyof typeof TONES,
    applies: (application: Application) => boolean,
  ): ReactNode => {
    const job = applications.find(applies)?.job;
    if (!job) return null;
    const message = t(kind, { date: formatDate(job.workDate, language) });
    return <Banner tone={TONES[kind]} message={message} onPress={() => onOpen(job.id)} />;
  };

  return (
    <>
      {banner('refused', ({ id }) => refused.some(({ applicationId }) => applicationId === id))}
      {banner('reportPending', (application) => dayMarkOf(application, now) === 'report_pending')}
      {banner('termsChanged', awaitsAcknowledgement)}
    </>
  );
}
