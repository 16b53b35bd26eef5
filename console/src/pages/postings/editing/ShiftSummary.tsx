import { PostingInput } from '@hitohi/core/contract/console/postingFields';
import { hasPossibleHours, scheduleOf } from '@hitohi/core/rules/drafting';
import { estimatedPay } from '@hitohi/core/rules/pay';
import { scheduledMinutes } from '@hitohi/core/rules/shift';
import { formatDuration, formatShift, formatYen } from '@hitohi/core/wording/format';
import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import type { CheckedForm } from '../../../components/form/useCheckedForm';
import { useLanguage } from '../../../i18n/language';
import type { TypedPosting } from './typedPosting';
import { useWords } from './wording';

const Shift = v.pick(PostingInput, ['workDate', 'startTime', 'endTime', 'breakMinutes']);
const BOX =
  'flex min-h-9.5 flex-wrap items-center justify-between gap-x-2 rounded-control px-3 py-1.5 text-caption';

/** The shift and its pay as a worker will read them, while they are being typed. */
export function ShiftSummary({ form }: { form: CheckedForm<TypedPosting> }): ReactElement {
  const t = useWords();
  const language = useLanguage();
  const typed = useStore(form.store, ({ values }) => values);
  const read = v.safeParse(Shift, typed);
  if (!read.success || !hasPossibleHours(read.output)) {
    return <p className={`${BOX} bg-surface text-muted`}>{t('hoursHint')}</p>;
  }
  const shift = { ...read.output, ...scheduleOf(read.output) };
  const wage = v.safeParse(PostingInput.entries.hourlyWage, typed.hourlyWage);
  return (
    <p className={`${BOX} bg-accent-tint`}>
      <span>
        {formatShift(shift, language)} · {formatDuration(scheduledMinutes(shift), language)}
      </span>
      {wage.success && (
        <b className="shrink-0 text-body text-accent">
          {formatYen(estimatedPay({ ...shift, hourlyWage: wage.output }))}
        </b>
      )}
    </p>
  );
}
