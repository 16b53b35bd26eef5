import { consoleApi } from '@hitohi/core/contract/console';
import type { Candidate } from '@hitohi/core/contract/console/applications';
import type { PostingFile } from '@hitohi/core/contract/console/postings';
import { objectToRejectingRest } from '@hitohi/core/rules/hiring';
import { slotsLeft } from '@hitohi/core/rules/posting';
import { differenceBy } from 'es-toolkit';
import { UsersRound } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Paged } from '../../../components/States';
import { type Column, Table } from '../../../components/Table';
import { chained, usePages } from '../../../data/usePages';
import { useSelection } from '../../../hooks/useSelection';
import { CancelHireButton, DecisionBar } from '../../applications/DecisionButtons';
import { useCandidateColumns } from '../../applications/useCandidateColumns';
import { useDecisions } from '../../applications/useDecisions';
import { useWords as useDecisionWords } from '../../applications/wording';
import { Recruiting } from './Recruiting';
import { useWords } from './wording';

function EndedApplications({ id }: { id: string }): ReactNode {
  const t = useWords();
  const pages = usePages(consoleApi.listApplicants, { id, group: 'ended' });
  const columns = useCandidateColumns();
  if (!pages.data?.length) return null;
  return (
    <details>
      <summary>{t('ended')}</summary>
      <Paged pages={pages} empty="">
        {(rows) => <Table label={t('ended')} columns={columns} rows={rows} />}
      </Paged>
    </details>
  );
}

export function ApplicantsTab({ posting }: PostingFile): ReactElement {
  const t = useWords();
  const rejectRest = useDecisionWords()('rejectRest');
  const pages = usePages(consoleApi.listApplicants, { id: posting.id });
  const hires = usePages(consoleApi.listHires, { id: posting.id });
  const waiting = differenceBy(pages.data ?? [], hires.data ?? [], ({ id }) => id);
  const selection = useSelection(waiting, ({ worker }) => worker.displayName);
  const decide = useDecisions();
  const readAt = new Date(pages.dataUpdatedAt);

  function receiptOf({ id }: Candidate): string | undefined {
    const hire = posting.preWorkDetails ? hires.data?.find((one) => one.id === id) : undefined;
    return hire && t(hire.detailsReadAt ? 'detailsRead' : 'detailsUnread');
  }
  const columns: Column<Candidate>[] = [
    ...useCandidateColumns(receiptOf),
    { align: 'end', cell: (row) => <CancelHireButton row={row} decide={decide} /> },
  ];

  return (
    <>
      {!posting.nonsense && posting.status !== 'cancelled' && (
        <Recruiting posting={posting} now={readAt} />
      )}
      {posting.waiting > 0 && !posting.nonsense && !objectToRejectingRest(posting, readAt) && (
        <Banner
          tone="sky"
          action={<Button onClick={() => decide.rejectRest(posting)}>{rejectRest}</Button>}
        >
          {t('stillWaiting', { count: posting.waiting })}
        </Banner>
      )}
      <Paged pages={chained(pages, hires)} empty={t('noApplicants')} emptyIcon={UsersRound}>
        {(rows) => (
          <Table
            label={t('applicants')}
            columns={columns}
            rows={rows}
            selection={waiting.length > 0 ? selection : undefined}
          />
        )}
      </Paged>
      <DecisionBar
        selection={selection}
        decide={decide}
        note={t('slotsLeft', { count: slotsLeft(posting) })}
      />
      <EndedApplications id={posting.id} />
      {decide.dialogs}
    </>
  );
}
