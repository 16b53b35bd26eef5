import { CallFailure } from '@hitohi/core/client/failure';
import { workerApi } from '@hitohi/core/contract/worker';
import { ApplyForm } from '@hitohi/core/contract/worker/applications';
import type { JobPosting } from '@hitohi/core/entities/job';
import { termsOf } from '@hitohi/core/rules/terms';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type CheckedForm, useCheckedForm } from '../../components/form/useCheckedForm';
import { showToast } from '../../components/Toasts';
import { useDraft } from '../../hooks/forms/useDraft';
import { useSend } from '../../hooks/useSend';

/** On this form it means that an earlier try got through, though its reply was lost. */
export function isAlreadyApplied({ code }: { code: string }): boolean {
  return code === 'already_applied';
}

export function useApplicationForm(
  job: JobPosting,
  onApplied: () => void,
): CheckedForm<{ confirmed: boolean; message: string }> {
  const { t } = useTranslation('applyConfirm');
  const apply = useSend(workerApi.applyToJob);
  const seenTerms = termsOf(job);
  const form = useCheckedForm({
    initial: { confirmed: false, message: '' },
    schema: ApplyForm,
    async submit(answers) {
      await apply.mutateAsync({ id: job.id, ...answers, seenTerms }).catch((failure: unknown) => {
        if (!(failure instanceof CallFailure && isAlreadyApplied(failure))) throw failure;
      });
      showToast(t('sent'));
      onApplied();
    },
  });

  // A tick agrees to the terms that were on screen, so new terms need a new one.
  const wording = JSON.stringify(seenTerms);
  useEffect(() => {
    if (form.getFieldValue('confirmed')) form.setFieldValue('confirmed', false);
  }, [form, wording]);
  useDraft(`apply/${job.id}`, form);
  return form;
}
