import { consoleApi } from '@hitohi/core/contract/console';
import type { Candidate } from '@hitohi/core/contract/console/applications';
import type { ApplicationStatus } from '@hitohi/core/enums';
import { slotsLeft } from '@hitohi/core/rules/posting';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Button } from '../../components/Button';
import { Paged } from '../../components/States';
import { type Column, Table, TwoLines } from '../../components/Table';
import { usePages } from '../../data/usePages';
import { useSelection } from '../../hooks/useSelection';
import { useCommonWords } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { CancelHireButton, DecisionBar } from './DecisionButtons';
import { SlotsFilled, wordShift } from './postingSummary';
import { useCandidateColumns } from './useCandidateColumns';
import { type Decisions, nameCandidate, useDecisions } from './useDecisions';
import { useWords } from './wording';

function RowButtons({ row, decide }: { row: Candidate; decide: Decisions }): ReactElement {
  const t = useWords();
  if (row.status !== 'pending') return <CancelHireButton row={row} decide={decide} />;
  const isFull = slotsLeft(row.job) === 0;
  return (
    <fieldset
      disabled={decide.isBusy}
      className={clsx('flex justify-end gap-x-4', isFull && 'flex-wrap')}
    >
      <Button look="dangerLink" onClick={() => decide.reject([row])}>
        {t('reject')}
      </Button>
      {isFull ? (
        <Button look="dangerLink" onClick={() => decide.rejectRest(row.job)}>
          {t('rejectRest')}
        </Button>
      ) : (
        // The second click of a double click would land on the row that moves up.
        <Button
          look="link"
          disabled={row.obstacle !== null}
          onClick={({ detail }) => detail < 2 && decide.hireOne(row)}
        >
          {t('hire')}
        </Button>
      )}
    </fieldset>
  );
}

interface QueueProps {
  status: ApplicationStatus;
  q: string;
  date: string;
}

export function Queue({ status, q, date }: QueueProps): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const language = useLanguage();
  const pages = usePages(consoleApi.listApplications, { status, q, date });
  const isPending = status === 'pending';
  const selection = useSelection((isPending && pages.data) || [], nameCandidate);
  const decide = useDecisions();
  const whenEmpty = isPending ? 'nobodyWaits' : 'noneAhead';

  const columns: Column<Candidate>[] = [
    {
      heading: common('job'),
      cell: ({ job }) => (
        <TwoLines
          caption={
            <>
              {wordShift(job, language)} · <SlotsFilled job={job} />
            </>
          }
        >
          <span className="block text-muted sm:w-64 sm:truncate xl:w-80">
            <Link to={`/postings/${encodeURIComponent(job.id)}`} className="link -outline-offset-2">
              {job.title}
            </Link>{' '}
            <span className="text-caption">{job.siteName}</span>
          </span>
        </TwoLines>
      ),
    },
    ...useCandidateColumns(),
    { align: 'end', cell: (row) => <RowButtons row={row} decide={decide} /> },
  ];

  return (
    <>
      <Paged pages={pages} empty={t(q || date ? 'noMatch' : whenEmpty)}>
        {(rows) => (
          <Table
            label={t(status)}
            columns={columns}
            rows={rows}
            selection={isPending ? selection : undefined}
          />
        )}
      </Paged>
      <DecisionBar selection={selection} decide={decide} />
      {decide.dialogs}
    </>
  );
}
