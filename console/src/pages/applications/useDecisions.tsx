import { consoleApi } from '@hitohi/core/contract/console';
import type { Candidate, PostingSummary } from '@hitohi/core/contract/console/applications';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ChosenList } from '../../components/ChosenList';
import { ConfirmDialog, ReasonDialog } from '../../components/ConfirmDialog';
import { useToast } from '../../components/Toasts';
import { useWrite } from '../../data/useWrite';
import { useAction } from '../../hooks/useAction';
import { type Bulk, useBulk } from '../../hooks/useBulk';
import { useCommonWords } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { nameApplication, nameJob } from './postingSummary';
import { useWords } from './wording';

export interface Decisions {
  hire: (rows: Candidate[]) => void;
  hireOne: (row: Candidate) => void;
  reject: (rows: Candidate[]) => void;
  rejectRest: (job: PostingSummary) => void;
  cancelHire: (row: Candidate) => void;
  isBusy: boolean;
  dialogs: ReactNode;
}

interface Closable {
  onClose: () => void;
}

function RejectDialog({
  rows,
  run,
  onClose,
}: Closable & Pick<Bulk<Candidate>, 'run'> & { rows: Candidate[] }): ReactElement {
  const t = useWords();
  const language = useLanguage();
  const reject = useWrite(consoleApi.reject);
  const count = rows.length;
  return (
    <ConfirmDialog
      destructive
      title={t('rejectTitle', { count })}
      description={t('rejectBody')}
      submitLabel={t('reject')}
      onConfirm={() => run(rows, (ids) => reject({ ids }), t('rejectDone', { count }))}
      onClose={onClose}
    >
      <ChosenList
        rows={rows}
        describe={({ worker, job }) => ({
          name: worker.displayName,
          caption: nameJob(job, language),
        })}
      />
    </ConfirmDialog>
  );
}

function RejectRestDialog({
  job: { id, title },
  onClose,
}: Closable & { job: PostingSummary }): ReactElement {
  const t = useWords();
  const toast = useToast();
  const rejectRest = useWrite(consoleApi.rejectRest);
  return (
    <ConfirmDialog
      destructive
      title={t('rejectRestTitle', { title })}
      description={t('rejectRestBody')}
      submitLabel={t('rejectRest')}
      onConfirm={() => rejectRest({ id }).then((done) => toast(t('rejectDone', done)))}
      onClose={onClose}
    />
  );
}

function CancelHireDialog({
  row: { id, worker, job },
  onClose,
}: Closable & { row: Candidate }): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const toast = useToast();
  const cancel = useWrite(consoleApi.cancelHire);
  return (
    <ReasonDialog
      destructive
      title={t('cancelHireTitle', { name: worker.displayName })}
      description={t('cancelHireBody', { title: job.title })}
      hint={common('seenByCoordinators')}
      submitLabel={t('cancelHire')}
      onConfirm={(reason) => cancel({ id, reason }).then(() => toast(t('cancelHireDone')))}
      onClose={onClose}
    />
  );
}

/** The decisions on applications. Those that cannot be undone ask first. */
export function useDecisions(): Decisions {
  const t = useWords();
  const bulk = useBulk<Candidate>(nameApplication);
  const hire = useWrite(consoleApi.hire);
  const hireOne = useAction(consoleApi.hireOne, t('hireDone', { count: 1 }));
  const [question, ask] = useState<ReactNode>(null);
  const close = (): void => ask(null);
  return {
    hire: (rows) => bulk.start(rows, (ids) => hire({ ids }), t('hireDone', { count: rows.length })),
    hireOne: ({ id }) => hireOne.mutate({ id }),
    reject: (rows) => ask(<RejectDialog rows={rows} run={bulk.run} onClose={close} />),
    rejectRest: (job) => ask(<RejectRestDialog job={job} onClose={close} />),
    cancelHire: (row) => ask(<CancelHireDialog row={row} onClose={close} />),
    isBusy: bulk.isBusy || hireOne.isPending,
    dialogs: (
      <>
        {question}
        {bulk.result}
      </>
    ),
  };
}
