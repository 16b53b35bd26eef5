import { type ConsoleApi, consoleApi } from '@hitohi/core/contract/console';
import type { Output } from '@hitohi/core/contract/route';
import { earnsPay, reportedPay } from '@hitohi/core/rules/pay';
import { standingOf } from '@hitohi/core/rules/standing';
import { formatDate, formatDuration, formatHours, formatYen } from '@hitohi/core/wording/format';
import { STANDING_LABELS } from '@hitohi/core/wording/labels';
import { CalendarDays } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Badge, StatusBadge } from '../../components/Badge';
import { PostingLink, RecordLink } from '../../components/Links';
import { Paged } from '../../components/States';
import { type Column, Table, TwoLines } from '../../components/Table';
import { usePages } from '../../data/usePages';
import { useCommonWords } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { PENDING_LABEL } from '../../i18n/standings';
import { useWords } from './wording';

type WorkerJob = Output<ConsoleApi['listWorkerJobs']>['items'][number];

function Earnings({ row }: { row: WorkerJob }): ReactNode {
  const language = useLanguage();
  if (!row.report || !earnsPay(row)) return null;
  const { pay, minutes } = reportedPay(row.job, row.report);
  return <TwoLines caption={formatDuration(minutes, language)}>{formatYen(pay)}</TwoLines>;
}

/** A hire's badge opens its taps and report. */
function Standing({ row, now }: { row: WorkerJob; now: Date }): ReactElement {
  const t = useWords();
  const standing = standingOf(row, now);
  const badge = row.noShow ? (
    <Badge tone="red">{t('noShow')}</Badge>
  ) : (
    <StatusBadge label={standing === 'applied' ? PENDING_LABEL : STANDING_LABELS[standing]} />
  );
  if (row.status !== 'hired' && !row.noShow && !row.report) return badge;
  return (
    <RecordLink page="reports" id={row.id}>
      {badge}
    </RecordLink>
  );
}

export function WorkerJobs({ id }: { id: string }): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const language = useLanguage();
  const pages = usePages(consoleApi.listWorkerJobs, { id });
  const readAt = new Date(pages.dataUpdatedAt);

  const columns: Column<WorkerJob>[] = [
    {
      heading: t('shift'),
      cell: ({ job }) => (
        <TwoLines caption={formatHours(job, language)}>
          {formatDate(job.workDate, language, 'full')}
        </TwoLines>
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
      heading: common('status'),
      selfEvident: true,
      cell: (row) => <Standing row={row} now={readAt} />,
    },
    { heading: t('estimatedPay'), align: 'end', cell: (row) => <Earnings row={row} /> },
  ];

  return (
    <Paged pages={pages} empty={t('noJobs')} emptyIcon={CalendarDays}>
      {(rows) => <Table label={t('jobs')} columns={columns} rows={rows} />}
    </Paged>
  );
}
