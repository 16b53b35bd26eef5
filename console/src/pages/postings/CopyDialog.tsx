import { consoleApi } from '@hitohi/core/contract/console';
import { Copying } from '@hitohi/core/contract/console/postings';
import { monthOf, plusMonths } from '@hitohi/core/time/dates';
import { japanDate } from '@hitohi/core/time/japan';
import { useField } from '@tanstack/react-form';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormDialog } from '../../components/form/FormDialog';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { useToast } from '../../components/Toasts';
import { useWrite } from '../../data/useWrite';
import type { PostingDialogProps } from './editing/PostingDialogs';
import { MonthPicker } from './MonthPicker';
import { useWords } from './wording';

const NONE_CHOSEN: { dates: string[] } = { dates: [] };

export function CopyDialog({
  posting: { id, workDate },
  onClose,
}: PostingDialogProps): ReactElement {
  const t = useWords();
  const toast = useToast();
  const copy = useWrite(consoleApi.copyPosting);
  const [today] = useState(() => japanDate(new Date()));
  const [month, setMonth] = useState(monthOf(workDate > today ? workDate : today).from);
  const form = useCheckedForm({
    initial: NONE_CHOSEN,
    schema: Copying,
    submit: async ({ dates }) => {
      await copy({ id, dates });
      toast(t('copied', { count: dates.length }));
      onClose();
    },
  });
  const { state, handleChange } = useField({ form, name: 'dates' });
  const count = state.value.length;
  const [error]: unknown[] = state.meta.errors;

  return (
    <FormDialog
      form={form}
      width="medium"
      title={t('copy')}
      description={t('copyBody')}
      submitLabel={count > 0 ? t('copyConfirm', { count }) : t('copyNone')}
      onClose={onClose}
    >
      <div className="relative grid gap-x-6 gap-y-2 sm:grid-cols-2">
        <div className="absolute inset-x-0 top-0 flex justify-between">
          <Button
            icon={ChevronLeft}
            aria-label={t('earlierMonth')}
            disabled={month <= today}
            onClick={() => setMonth(plusMonths(month, -1))}
          />
          <Button
            icon={ChevronRight}
            aria-label={t('laterMonth')}
            onClick={() => setMonth(plusMonths(month, 1))}
          />
        </div>
        {[month, plusMonths(month, 1)].map((shown) => (
          <MonthPicker
            key={shown}
            month={shown}
            earliest={today}
            marked={workDate}
            chosen={state.value}
            onChange={handleChange}
          />
        ))}
      </div>
      {typeof error === 'string' && <Banner tone="red">{error}</Banner>}
    </FormDialog>
  );
}
