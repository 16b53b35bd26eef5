import type { Candidate } from '@hitohi/core/contract/console/applications';
import { formatHours } from '@hitohi/core/wording/format';
import { STANDING_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement, ReactNode } from 'react';
import { Badge, StatusBadge } from '../../components/Badge';
import { WorkerLink } from '../../components/Links';
import type { Column } from '../../components/Table';
import { useCommonWords } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { useWords } from './wording';

/** Their badge says it all, while a clash needs the other job spelled out. */
const PLAIN_OBSTACLES = ['suspended', 'under_18_at_night', 'shift_ended'] as const;

function Standing({ row: { status, reportState, obstacle } }: { row: Candidate }): ReactElement {
  const t = useWords();
  if (obstacle?.code === 'job_full') return <StatusBadge label={STANDING_LABELS.standby} />;
  if (status === 'hired' && reportState === 'completed')
    return <StatusBadge label={STANDING_LABELS.completed} />;
  return (
    <Badge tone={STANDING_LABELS[status === 'pending' ? 'applied' : status].tone}>
      {t(status)}
    </Badge>
  );
}

function Obstacle({ row: { obstacle, worker } }: { row: Candidate }): ReactNode {
  const t = useWords();
  if (!obstacle || obstacle.code === 'job_full') return null;
  const plain = PLAIN_OBSTACLES.find((code) => code === obstacle.code);
  if (plain) return <Badge tone="red">{t(plain)}</Badge>;
  if (obstacle.code === 'over_hours_cap' && worker.hoursCap !== null) {
    return <Badge tone="red">{t('over_hours_cap', { hours: worker.hoursCap })}</Badge>;
  }
  return (
    <>
      <Badge tone="red">{t(obstacle.code === 'overlap' ? 'overlap' : 'cannotHire')}</Badge>
      <span className="col-span-full w-0 min-w-full text-caption whitespace-normal text-muted">
        {obstacle.message}
      </span>
    </>
  );
}

function SameDay({ row: { sameDay, obstacle } }: { row: Candidate }): ReactNode {
  const t = useWords();
  const language = useLanguage();
  if (sameDay.length === 0 || obstacle?.code === 'overlap') return null;
  const hours = sameDay.map((shift) => formatHours(shift, language)).join(', ');
  return <span className="col-span-full text-caption text-muted">{t('sameDay', { hours })}</span>;
}

/** Who applied, their record, their message and where they stand. `noteOf` adds to the last. */
export function useCandidateColumns(
  noteOf?: (row: Candidate) => string | undefined,
): Column<Candidate>[] {
  const t = useWords();
  const common = useCommonWords();
  return [
    {
      heading: common('worker'),
      wraps: true,
      selfEvident: true,
      cell: ({ worker }) => <WorkerLink worker={worker} />,
    },
    {
      heading: t('shiftsDone'),
      selfEvident: true,
      cell: ({ record: { shiftsDone, noShows } }) => (
        <>
          <span className="hidden text-caption text-muted stacked:inline">{t('shiftsDone')} </span>
          {shiftsDone}
          {noShows > 0 && (
            <span className="block text-caption text-danger">
              {t('noShows', { count: noShows })}
            </span>
          )}
        </>
      ),
    },
    {
      heading: t('message'),
      wraps: true,
      selfEvident: true,
      cell: ({ message }) => message,
    },
    {
      heading: common('status'),
      selfEvident: true,
      cell: (row) => (
        <span className="grid grid-cols-[auto_1fr] items-center justify-items-start gap-1 stacked:flex stacked:flex-wrap">
          <Standing row={row} />
          <Obstacle row={row} />
          <SameDay row={row} />
          <span className="text-caption text-muted empty:hidden">{noteOf?.(row)}</span>
        </span>
      ),
    },
  ];
}
