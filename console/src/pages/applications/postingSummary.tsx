import type { PostingSummary } from '@hitohi/core/contract/console/applications';
import type { WorkerName } from '@hitohi/core/contract/console/workers';
import type { Language } from '@hitohi/core/enums';
import { formatDate, formatHours } from '@hitohi/core/wording/format';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { currentLanguage } from '../../i18n/language';
import { useWords } from './wording';

/** A posting that holds nonsense is shown as it is stored. */
function wordDate({ nonsense, workDate }: PostingSummary, language: Language): string {
  return nonsense === 'work_date' ? workDate : formatDate(workDate, language);
}

export function wordShift(job: PostingSummary, language: Language): string {
  return `${wordDate(job, language)} · ${formatHours(job, language)}`;
}

/** Copies share a title, so only the date tells them apart. */
export function nameJob(job: PostingSummary, language: Language): string {
  return `${wordDate(job, language)} · ${job.title}`;
}

export function nameApplication({
  worker,
  job,
}: {
  worker: WorkerName;
  job: PostingSummary;
}): string {
  return `${worker.displayName} · ${nameJob(job, currentLanguage())}`;
}

export function SlotsFilled({
  job: { slotsFilled, slotsTotal },
}: {
  job: PostingSummary;
}): ReactElement {
  const t = useWords();
  return (
    <span
      className={clsx('whitespace-nowrap', slotsFilled > slotsTotal && 'font-bold text-danger')}
    >
      {t('filled', { slotsFilled, slotsTotal })}
    </span>
  );
}
