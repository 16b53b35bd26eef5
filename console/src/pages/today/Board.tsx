import type { BoardRow } from '@hitohi/core/contract/console/today';
import { formatDate, formatHours } from '@hitohi/core/wording/format';
import { uniqBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { PhoneLink, PostingLink, WorkerLink } from '../../components/Links';
import { type Column, Table, TwoLines } from '../../components/Table';
import { useCommonWords } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { AttendanceBadges } from './AttendanceBadges';
import { ReplaceDialog } from './ReplaceDialog';
import { RowActions } from './RowActions';
import { useWords } from './wording';

export function Board({ date, rows }: { date: string; rows: BoardRow[] }): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const language = useLanguage();
  const [replacing, setReplacing] = useState<BoardRow | null>(null);

  function noteOn({ job, attendance: { state } }: BoardRow): string | null {
    if (job.workDate < date) {
      return t('fromDayBefore', { date: formatDate(job.workDate, language) });
    }
    const isAwaited = state === 'no_report' || state === 'running_late';
    return isAwaited && job.meetingTime ? t('meetAt', { time: job.meetingTime }) : null;
  }

  const columns: Column<BoardRow>[] = [
    {
      heading: common('worker'),
      wraps: true,
      cell: ({ worker }) => (
        <div className="stacked:pr-10">
          <WorkerLink worker={worker} />
        </div>
      ),
    },
    {
      heading: common('job'),
      wraps: true,
      selfEvident: true,
      cell: ({ job }) => (
        <TwoLines caption={job.siteName}>
          <PostingLink job={job} />
        </TwoLines>
      ),
    },
    {
      heading: t('hours'),
      selfEvident: true,
      cell: (row) => <TwoLines caption={noteOn(row)}>{formatHours(row.job, language)}</TwoLines>,
    },
    { heading: t('state'), selfEvident: true, cell: (row) => <AttendanceBadges row={row} /> },
    {
      heading: t('phone'),
      selfEvident: true,
      cell: ({ worker }) => <PhoneLink phone={worker.phone} />,
    },
    { align: 'end', cell: (row) => <RowActions row={row} onReplace={() => setReplacing(row)} /> },
  ];

  return (
    <>
      {/* A worker whose state changes between the reads of two pages is on both. */}
      <Table label={t('title')} columns={columns} rows={uniqBy(rows, ({ id }) => id)} />
      {replacing && <ReplaceDialog row={replacing} onClose={() => setReplacing(null)} />}
    </>
  );
}
