import type { PayRow } from '@hitohi/core/contract/console/pay';
import { weekOf } from '@hitohi/core/time/dates';
import { formatDateRange, formatMoment, formatYen } from '@hitohi/core/wording/format';
import { PAY_STATUS_LABELS } from '@hitohi/core/wording/labels';
import type { ReactNode } from 'react';
import { Badge, StatusBadge } from '../../components/Badge';
import { WorkerLink } from '../../components/Links';
import type { Column } from '../../components/Table';
import { useCommonWords } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { useWords } from './wording';

export type PayColumn =
  'worker' | 'requestedAt' | 'week' | 'earned' | 'status' | 'paidAt' | 'reason' | 'amount';

function Earned({ week }: Pick<PayRow, 'week'>): ReactNode {
  const t = useWords();
  if (!week) return null;
  const excess = week.requested - week.ceiling;
  return (
    <span className="flex items-center justify-end gap-x-2 text-muted stacked:flex-col-reverse stacked:items-start">
      {excess > 0 && <Badge tone="red">{t('overLimit', { amount: formatYen(excess) })}</Badge>}
      {formatYen(week.earned)}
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
    earned: { heading: t('earned'), align: 'end', cell: ({ week }) => <Earned week={week} /> },
    status: {
      heading: common('status'),
      cell: ({ status }) => <StatusBadge label={PAY_STATUS_LABELS[status]} />,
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
