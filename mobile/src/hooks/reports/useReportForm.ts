import type { Application } from '@hitohi/core/entities/application';
import { useState } from 'react';
import { type CheckedForm, useCheckedForm } from '../../components/form/useCheckedForm';
import { refusedReport } from '../../data/reports/queueItem';
import { prefillReport, reportSchema, type TypedReport } from '../../data/reports/reportForm';
import { useDraft } from '../forms/useDraft';
import { useAppData } from '../useAppData';
import { useReportQueue } from './useReportQueue';

interface ReportForm {
  form: CheckedForm<TypedReport>;
  /** Why the server would not take the report that the form was filled from. */
  refusal: string | null;
}

/** Submitting puts the report in the queue, so it needs no connection. */
export function useReportForm({ id, job, report }: Application, onQueued: () => void): ReportForm {
  const { now } = useAppData();
  const { items, add } = useReportQueue();
  const refused = refusedReport(id, items);
  const [initial] = useState(() => prefillReport(job, refused?.entry ?? report));

  const form = useCheckedForm({
    initial,
    schema: reportSchema(job, now),
    submit: (entry) => add(id, entry).then(onQueued),
  });
  useDraft(`report/${id}`, form);
  return { form, refusal: refused?.refusal ?? null };
}
