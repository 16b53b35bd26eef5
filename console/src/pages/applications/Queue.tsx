import { consoleApi } from '@hitohi/core/contract/console';
import type { Candidate } from '@hitohi/core/contract/console/applications';
import type { ApplicationStatus } from '@hitohi/core/enums';
import { slotsLeft } from '@hitohi/core/rules/posting';
import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { PostingLink } from '../../components/Links';
import { Paged } from '../../components/States';
import { type Column, RowButtons, Table, TwoLines } from '../../components/Table';
import { usePages } from '../../data/usePages';
import { useSelection } from '../../hooks/useSelection';
import { useCommonWords } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { CancelHireButton, DecisionBar } from './DecisionButtons';
import { nameApplication, SlotsFilled, wordShift } from './postingSummary';
import { useCandidateColumns } from './useCandidateColumns';
import { type Decisions, useDecisions } from './useDecisions';
import { useWords } from './wording';

function Decide({ row, decide }: { row: Candidate; decide: Decisions }): ReactElement {
  const t = useWords();
  if (row.status !== 'pending') return <CancelHireButton row={row} decide={decide} />;
  return (
    <RowButtons disabled={decide.isBusy}>
      <Button look="dangerLink" onClick={() => decide.reject([row])}>
        {t('reject')}
      </Button>
      <Button look="link" disabled={row.obstacle !== null} onClick={() => decide.hireOne(row)}>
        {t('hire')}
      </Button>
    </RowButtons>
  );
}

function Job({ job }: Pick<Candidate, 'job'>): ReactElement {
  const caption = (
    <>
      {wordShift(job, useLanguage())} · <SlotsFilled job={job} />
    </>
  );
  return (
    <TwoLines caption={caption}>
      <span className="-m-0.5 block w-64 truncate p-0.5 @6xl:w-80 stacked:w-auto stacked:whitespace-normal">
        <PostingLink job={job} />{' '}
        <span className="text-caption text-muted stacked:block">{job.siteName}</span>
      </span>
    </TwoLines>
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
  const pages = usePages(consoleApi.listApplications, { status, q, date });
  const isPending = status === 'pending';
  const selection = useSelection((isPending && pages.data) || [], nameApplication);
  const decide = useDecisions();
  const whenEmpty = isPending ? 'nobodyWaits' : 'noneAhead';

  const heads = uniqBy(selection.selectable, ({ job }) => job.id);

  const columns: Column<Candidate>[] = [
    {
      heading: common('job'),
      cell: (row) => (
        <>
          <Job job={row.job} />
          {slotsLeft(row.job) === 0 && heads.includes(row) && (
            <Button
              look="dangerLink"
              className="text-caption"
              onClick={() => decide.rejectRest(row.job)}
            >
              {t('rejectRest')}
            </Button>
          )}
        </>
      ),
    },
    ...useCandidateColumns(),
    { align: 'end', cell: (row) => <Decide row={row} decide={decide} /> },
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
