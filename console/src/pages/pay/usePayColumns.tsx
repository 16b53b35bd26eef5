import type { PayRow } from '@hitohi/core/contract/console/pay';
import { weekOf } from '@hitohi/core/time/dates';
import { formatDateRange, formatMoment, formatYen } from '@hitohi/core/wording/format';
import { PAY_STATUS_LABELS } from '@hitohi/core/wording/labels';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Badge, StatusBadge } from '../../components/Badge';
import { WorkerLink } from '../../components/Links';
import type { Column } from '../../components/Table';
import { useCommonWords } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { useWords } from './wording';

export type PayColumn =
  | 'worker'
  | 'requestedAt'
  | 'week'
  | 'earned'
  | 'status'
  | 'exportedAt'
  | 'paidAt'
  | 'reason'
  | 'amount';

function Earned({ row: { week, worker } }: { row: PayRow }): ReactNode {
  const t = useWords();
  if (!week) return null;
  const excess = week.requested - week.ceiling;
  const search = String(new URLSearchParams({ q: worker.registrationNumber }));
  return (
    <span className="flex flex-col items-end gap-1 text-muted stacked:items-start">
      {formatYen(week.earned)}
      {excess > 0 && <Badge tone="red">{t('overLimit', { amount: formatYen(excess) })}</Badge>}
      {week.unapproved > 0 && (
        <Link
          to={{ pathname: '/reports', search }}
          className="max-w-full rounded-badge hover:*:underline"
        >
          <Badge tone="orange">{t('unapproved', { count: week.unapproved })}</Badge>
        </Link>
      )}
    </span>
  );
}

export function usePayColumns(...names: PayColumn[]): Column<PayRow>[] {
  const t = useWords();
  const common = useCommonWords();
  const language = useLanguage();
  const columns: Record<PayColumn, Column<PayRow>> = {
    worker: {
      heading: common('worker'),
      wraps: true,
      cell: ({ worker }) => <WorkerLink worker={worker} />,
    },
    requestedAt: {
      heading: t('requestedAt'),
      cell: ({ createdAt }) => formatMoment(createdAt, language),
    },
    week: {
      heading: t('week'),
      cell: ({ weekStart }) => formatDateRange(weekOf(weekStart), language),
    },
    earned: { heading: t('earned'), align: 'end', cell: (row) => <Earned row={row} /> },
    status: {
      heading: common('status'),
      cell: ({ status }) => <StatusBadge label={PAY_STATUS_LABELS[status]} />,
    },
    exportedAt: {
      heading: t('exportedAt'),
      cell: ({ exportedAt }) =>
        exportedAt ? (
          formatMoment(exportedAt, language)
        ) : (
          <Badge tone="slate">{t('notExported')}</Badge>
        ),
    },
    paidAt: {
      heading: t('paidAt'),
      cell: ({ paidAt }) => paidAt && formatMoment(paidAt, language),
    },
    reason: { heading: common('reason'), wraps: true, cell: ({ refusalReason }) => refusalReason },
    amount: {
      heading: t('amount'),
      align: 'end',
      cell: ({ amount }) => <b>{formatYen(amount)}</b>,
    },
  };
  return names.map((name) => columns[name]);
}
