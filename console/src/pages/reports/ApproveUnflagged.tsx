import { consoleApi } from '@hitohi/core/contract/console';
import type { Timesheet } from '@hitohi/core/contract/console/reports';
import { useMutation } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import { CheckCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChosenList } from '../../components/ChosenList';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useToast } from '../../components/Toasts';
import { call } from '../../data/api';
import { usePages } from '../../data/usePages';
import { useLanguage } from '../../i18n/language';
import { nameJob } from '../applications/postingSummary';
import { WorkedCell } from './TimeCells';
import { useApproval } from './useApproval';
import { useWords } from './wording';

type Filters = Record<'date' | 'q', string>;

/** From every page, not only those that are on screen. */
async function readUnflagged(filters: Filters, after = ''): Promise<Timesheet[]> {
  const { items, next } = await call(consoleApi.listTimesheets, { ...filters, after });
  const unflagged = items.filter(({ flags, job }) => flags.length === 0 && !job.nonsense);
  return next ? [...unflagged, ...(await readUnflagged(filters, next))] : unflagged;
}

/** A comment raises no flag, so those that have one come first, where they are read. */
function Times({ sheets }: { sheets: Timesheet[] }): ReactElement {
  const language = useLanguage();
  return (
    <ChosenList
      rows={partition(sheets, ({ report }) => Boolean(report?.comment)).flat()}
      describe={({ worker, job, report }) => ({
        name: worker.displayName,
        caption: nameJob(job, language),
        aside: <WorkedCell times={report} />,
        quote: report?.comment,
      })}
    />
  );
}

export function ApproveUnflagged(filters: Filters): ReactElement {
  const t = useWords();
  const toast = useToast();
  const approval = useApproval();
  const waiting = usePages(consoleApi.listTimesheets, { ...filters, group: 'waiting' }).data;
  const reading = useMutation({
    mutationFn: () => readUnflagged(filters),
    onSuccess: (found) => found.length === 0 && toast(t('allFlagged'), 'failure'),
    onError: (error) => toast(error.message, 'failure'),
  });
  const sheets = reading.data ?? [];

  return (
    <>
      <Button
        look="primary"
        icon={CheckCheck}
        disabled={!waiting?.length}
        busy={reading.isPending}
        onClick={() => reading.mutate()}
      >
        {t('approveAll')}
      </Button>
      {sheets.length > 0 && (
        <ConfirmDialog
          title={t('approveAllTitle', { count: sheets.length })}
          description={t('approveAllBody')}
          submitLabel={t('approve')}
          onConfirm={() => approval.run(sheets)}
          onClose={reading.reset}
        >
          <Times sheets={sheets} />
        </ConfirmDialog>
      )}
      {approval.result}
    </>
  );
}
