import type { Application } from '@hitohi/core/entities/application';
import { findClash } from '@hitohi/core/rules/apply';
import { slotsLeft } from '@hitohi/core/rules/posting';
import type { ToneName } from '@hitohi/core/theme';
import { formatDistance } from '@hitohi/core/wording/format';
import { STANDING_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobCard } from '../../components/JobCard';
import type { FoundJob } from '../../hooks/search/useJobSearch';
import { useLanguage } from '../../i18n/language';
import { isNearlyFull } from './slots';

interface Props {
  job: FoundJob;
  applications: readonly Application[] | undefined;
  onOpen: (jobId: string) => void;
}

export function ResultRow({ job, applications = [], onOpen }: Props): ReactElement {
  const { t } = useTranslation('search');
  const language = useLanguage();

  /** The one thing most worth knowing before opening the job. */
  function remark(): { badge: string; badgeTone: ToneName } | null {
    const own = applications.find(
      ({ jobId, status }) => jobId === job.id && status !== 'withdrawn',
    );
    if (own) {
      const label = STANDING_LABELS[own.status === 'pending' ? 'applied' : own.status];
      return { badge: label[language], badgeTone: label.tone };
    }
    if (findClash(job, applications)) return { badge: t('clashes'), badgeTone: 'slate' };
    return isNearlyFull(job)
      ? { badge: t('slotsLeft', { count: slotsLeft(job) }), badgeTone: 'orange' }
      : null;
  }

  return (
    <JobCard
      id={job.id}
      title={job.title}
      category={job.category}
      date={job.workDate}
      startTime={job.startTime}
      endTime={job.endTime}
      hourlyWage={job.hourlyWage}
      place={job.distanceKm === undefined ? job.siteName : formatDistance(job.distanceKm)}
      onOpen={onOpen}
      {...remark()}
    />
  );
}
