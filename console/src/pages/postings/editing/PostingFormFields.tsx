import { JOB_CATEGORIES } from '@hitohi/core/enums';
import { CATEGORY_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { SelectField, TextAreaField, TextField } from '../../../components/form/fields';
import { FieldRow } from '../../../components/form/Form';
import type { CheckedForm } from '../../../components/form/useCheckedForm';
import { useFieldLabels } from '../../../i18n/fields';
import { useLanguage } from '../../../i18n/language';
import { ShiftSummary } from './ShiftSummary';
import { SiteField } from './SiteField';
import type { TypedPosting } from './typedPosting';
import { useWords } from './wording';

interface InForm {
  form: CheckedForm<TypedPosting>;
}

export function PostingFormFields({ form }: InForm): ReactElement {
  const t = useWords();
  const labelOf = useFieldLabels();
  const language = useLanguage();
  const categories = JOB_CATEGORIES.map((value) => ({
    value,
    label: CATEGORY_LABELS[value][language],
  }));
  const field = (name: keyof TypedPosting): InForm & { name: typeof name; label: string } => ({
    form,
    name,
    label: labelOf(name),
  });

  return (
    <div className="grid grid-cols-1 gap-x-6 gap-y-4 md:grid-cols-2">
      <div className="flex flex-col gap-4">
        <TextField {...field('title')} />
        <FieldRow>
          <SelectField {...field('category')} options={categories} />
          <TextField {...field('slotsTotal')} inputMode="numeric" />
        </FieldRow>
        <FieldRow>
          <TextField {...field('workDate')} type="date" max="2999-12-31" />
          <TextField {...field('meetingTime')} optional />
        </FieldRow>
        <FieldRow>
          <TextField {...field('startTime')} />
          <TextField {...field('endTime')} />
          <TextField {...field('breakMinutes')} inputMode="numeric" />
        </FieldRow>
        <FieldRow>
          <TextField {...field('hourlyWage')} inputMode="numeric" placeholder="¥" />
          <TextField {...field('travelAllowance')} inputMode="numeric" placeholder="¥" optional />
        </FieldRow>
        <ShiftSummary form={form} />
        <TextField
          {...field('applyDeadline')}
          type="datetime-local"
          max="2999-12-31T23:59"
          hint={t('deadlineHint')}
          optional
        />
      </div>
      <div className="flex flex-col gap-4">
        <SiteField form={form} />
        <TextField {...field('meetingPoint')} optional />
        <FieldRow>
          <TextField {...field('siteContact')} optional />
          <TextField {...field('sitePhone')} type="tel" optional />
        </FieldRow>
        <TextAreaField {...field('description')} optional />
        <FieldRow>
          <TextAreaField {...field('dressCode')} rows={2} optional />
          <TextAreaField {...field('bring')} rows={2} optional />
        </FieldRow>
        <TextField {...field('code')} optional />
      </div>
    </div>
  );
}
