import { consoleApi } from '@hitohi/core/contract/console';
import { Wallet } from 'lucide-react';
import type { ReactElement } from 'react';
import { Paged } from '../../components/States';
import { Table } from '../../components/Table';
import { usePages } from '../../data/usePages';
import { usePayColumns } from './usePayColumns';
import { useWords } from './wording';

/** One worker's requests, for their record. */
export function WorkerPay({ workerId }: { workerId: string }): ReactElement {
  const t = useWords();
  const pages = usePages(consoleApi.listPayRequests, { workerId });
  const columns = usePayColumns('requestedAt', 'week', 'status', 'reason', 'amount');
  return (
    <Paged pages={pages} empty={t('workerEmpty')} emptyIcon={Wallet}>
      {(rows) => <Table label={t('title')} columns={columns} rows={rows} />}
    </Paged>
  );
}
