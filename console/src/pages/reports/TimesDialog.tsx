import { consoleApi } from '@hitohi/core/contract/console';
import { TimesForm, type Timesheet } from '@hitohi/core/contract/console/reports';
import { payFor } from '@hitohi/core/rules/pay';
import { objectToTimes, workedMinutes } from '@hitohi/core/rules/report';
import { datedTimes } from '@hitohi/core/rules/review';
import { japanDate, japanTime } from '@hitohi/core/time/japan';
import { formatDate, formatDuration, formatShift, formatYen } from '@hitohi/core/wording/format';
import { formatWorkedTimes } from '@hitohi/core/wording/worked';
import { useStore } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';
import * as v from 'valibot';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextAreaField, TextField } from '../../components/form/fields';
import { FieldRow } from '../../components/form/Form';
import { FormDialog } from '../../components/form/FormDialog';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { useToast } from '../../components/Toasts';
import { useRead } from '../../data/useRead';
import { useWrite } from '../../data/useWrite';
import { useCommonWords } from '../../i18n/common';
import { useFieldLabels } from '../../i18n/fields';
import { useLanguage } from '../../i18n/language';
import { TappedCell } from './TimeCells';
import { useWords } from './wording';

const TimesAlone = v.omit(TimesForm, ['reason']);

function asTyped({ job, report }: Timesheet): Record<keyof typeof TimesForm.entries, string> {
  const times = report?.approval ?? report;
  return {
    actualStart: times ? japanTime(times.actualStart) : job.startTime,
    actualEnd: times ? japanTime(times.actualEnd) : job.endTime,
    breakMinutes: String((times ?? job).breakMinutes),
    reason: '',
  };
}

interface TimesDialogProps {
  opened: Timesheet;
  onClose: () => void;
}

/** Amends a report, or files one. A change meanwhile must be seen before it can be overridden. */
export function TimesDialog({ opened, onClose }: TimesDialogProps): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const fields = useFieldLabels();
  const language = useLanguage();
  const toast = useToast();
  const enter = useWrite(consoleApi.enterTimes);
  const [seen, setSeen] = useState(opened);
  const { id, job, version } = seen;
  const latest = useRead(consoleApi.getTimesheet, { id }).data?.timesheet ?? seen;
  const deed = seen.report ? 'amend' : 'file';
  const name = seen.worker.displayName;

  const form = useCheckedForm({
    initial: asTyped(opened),
    schema: TimesForm,
    object: (typed) => objectToTimes(job, datedTimes(job, typed), new Date()),
    submit: async (typed) => {
      await enter({ id, version, ...typed });
      toast(t(`${deed}Done`, { name }));
      onClose();
    },
  });
  const isSaving = useStore(form.store, (state) => state.isSubmitting);
  const typed = v.safeParse(
    TimesAlone,
    useStore(form.store, (state) => state.values),
  );
  const times = typed.success ? datedTimes(job, typed.output) : null;
  const news = !isSaving && latest.version !== version && latest.report;

  return (
    <FormDialog
      form={form}
      title={t(`${deed}Title`, { name })}
      description={`${job.title} · ${formatShift(job, language)}`}
      submitLabel={t(`${deed}Confirm`)}
      onClose={onClose}
    >
      {news && (
        <Banner tone="orange" action={<Button onClick={() => setSeen(latest)}>{t('seen')}</Button>}>
          {t('changedMeanwhile', { times: formatWorkedTimes(news.approval ?? news, language) })}
        </Banner>
      )}
      <p className="flex flex-wrap items-baseline gap-x-2">
        <span className="text-caption text-muted">{t('tapped')}</span>
        <TappedCell sheet={latest} />
      </p>
      <FieldRow>
        {(['actualStart', 'actualEnd'] as const).map((field) => (
          <TextField
            key={field}
            form={form}
            name={field}
            label={fields(field)}
            hint={formatDate(times ? japanDate(times[field]) : job.workDate, language)}
          />
        ))}
        <TextField
          form={form}
          name="breakMinutes"
          label={fields('breakMinutes')}
          inputMode="numeric"
        />
      </FieldRow>
      <output className="rounded-control border bg-surface px-3 py-2 font-bold">
        {times
          ? t('outcome', {
              time: formatDuration(workedMinutes(times), language),
              pay: formatYen(payFor(job.hourlyWage, workedMinutes(times))),
            })
          : '—'}
      </output>
      <TextAreaField
        form={form}
        name="reason"
        label={common('reason')}
        hint={common('seenByWorker')}
      />
    </FormDialog>
  );
}
