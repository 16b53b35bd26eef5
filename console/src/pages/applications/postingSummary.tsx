import type { PostingSummary } from '@hitohi/core/contract/console/applications';
import type { Language } from '@hitohi/core/enums';
import { formatDate, formatHours } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { useWords } from './wording';

/** A posting that holds nonsense is shown as it is stored. */
export function wordShift(job: PostingSummary, language: Language): string {
  const date = job.nonsense === 'work_date' ? job.workDate : formatDate(job.workDate, language);
  return `${date} · ${formatHours(job, language)}`;
}

export function SlotsFilled({
  job: { slotsFilled, slotsTotal },
}: {
  job: PostingSummary;
}): ReactElement {
  const t = useWords();
  return (
    <span className={slotsFilled > slotsTotal ? 'font-bold text-danger' : undefined}>
      {t('filled', { slotsFilled, slotsTotal })}
    </span>
  );
}
