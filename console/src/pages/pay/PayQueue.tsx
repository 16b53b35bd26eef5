import { consoleApi } from '@hitohi/core/contract/console';
import type { PayRow } from '@hitohi/core/contract/console/pay';
import type { PayStatus } from '@hitohi/core/enums';
import { awaitsCoordinator } from '@hitohi/core/rules/payStatus';
import { Wallet } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { SelectionBar } from '../../components/SelectionBar';
import { Paged } from '../../components/States';
import { type Column, RowButtons, Table } from '../../components/Table';
import { usePages } from '../../data/usePages';
import { useSelection } from '../../hooks/useSelection';
import { formatTotal, nameRequest } from './requests';
import { type PayColumn, usePayColumns } from './usePayColumns';
import { usePayDecisions } from './usePayDecisions';
import { useWords } from './wording';

const COLUMNS: Record<PayStatus, PayColumn[]> = {
  requested: ['requestedAt', 'week', 'earned'],
  approved: ['requestedAt', 'exportedAt', 'earned'],
  paid: ['requestedAt', 'week', 'paidAt'],
  refused: ['requestedAt', 'week', 'reason'],
};

export function PayQueue({ status }: { status: PayStatus }): ReactElement {
  const t = useWords();
  const pages = usePages(consoleApi.listPayRequests, { status });
  const isWaiting = awaitsCoordinator(status);
  const selection = useSelection((isWaiting && pages.data) || [], nameRequest);
  const { selected } = selection;
  const decide = usePayDecisions(pages.data ?? []);
  const advance = status === 'requested' ? 'approve' : 'markPaid';

  const columns = usePayColumns('worker', ...COLUMNS[status], 'amount');
  const buttons: Column<PayRow> = {
    align: 'end',
    cell: (row) => (
      <RowButtons disabled={decide.isBusy}>
        <Button look="dangerLink" onClick={() => decide.refuse([row])}>
          {t('refuse')}
        </Button>
        <Button look="link" onClick={() => decide[advance]([row])}>
          {t(advance)}
        </Button>
      </RowButtons>
    ),
  };
  const table = isWaiting ? { columns: [...columns, buttons], selection } : { columns };

  return (
    <>
      <Paged pages={pages} empty={t(`${status}Empty`)} emptyIcon={Wallet}>
        {(rows) => <Table label={t(status)} rows={rows} {...table} />}
      </Paged>
      <SelectionBar
        selection={selection}
        note={selected.length > 0 ? t('total', { amount: formatTotal(selected) }) : undefined}
      >
        <Button look="danger" onClick={() => decide.refuse(selected)}>
          {t('refuse')}
        </Button>
        <Button look="primary" busy={decide.isBusy} onClick={() => decide[advance](selected)}>
          {t(advance)}
        </Button>
      </SelectionBar>
      {decide.dialogs}
    </>
  );
}
