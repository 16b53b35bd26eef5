import { consoleApi } from '@hitohi/core/contract/console';
import type { PayRow } from '@hitohi/core/contract/console/pay';
import { formatYen } from '@hitohi/core/wording/format';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner';
import { ChosenList } from '../../components/ChosenList';
import { ConfirmDialog, ReasonDialog } from '../../components/ConfirmDialog';
import { useWrite } from '../../data/useWrite';
import { useBulk } from '../../hooks/useBulk';
import { useCommonWords } from '../../i18n/common';
import { formatTotal, nameRequest } from './requests';
import { useWords } from './wording';

interface PayDecisions extends Record<'approve' | 'markPaid' | 'refuse', (rows: PayRow[]) => void> {
  isBusy: boolean;
  dialogs: ReactNode;
}

function Amounts({ rows }: { rows: PayRow[] }): ReactElement {
  return (
    <ChosenList
      rows={rows}
      describe={({ worker, amount }) => ({
        name: worker.displayName,
        aside: <b>{formatYen(amount)}</b>,
      })}
    />
  );
}

/** Names the requests that were approved after the bank's file was made. */
function LeftOutOfExport({ rows }: { rows: PayRow[] }): ReactNode {
  const t = useWords();
  const leftOut = rows.filter(({ exportedAt }) => !exportedAt);
  if (leftOut.length === 0) return null;
  return (
    <Banner tone="orange">{t('leftOut', { names: leftOut.map(nameRequest).join(', ') })}</Banner>
  );
}

/** The three decisions, for one request or many. The two that are final ask first. */
export function usePayDecisions(queue: PayRow[]): PayDecisions {
  const t = useWords();
  const common = useCommonWords();
  const bulk = useBulk(nameRequest);
  const approve = useWrite(consoleApi.approvePay);
  const markPaid = useWrite(consoleApi.markPaid);
  const refuse = useWrite(consoleApi.refusePay);
  const [paying, setPaying] = useState<PayRow[]>([]);
  const [refusing, setRefusing] = useState<PayRow[]>([]);
  const amount = formatTotal(paying);
  const count = refusing.length;

  const dialogs = (
    <>
      {paying.length > 0 && (
        <ConfirmDialog
          title={t('markPaidTitle', { amount })}
          description={t('markPaidBody')}
          submitLabel={t('markPaid')}
          onConfirm={() =>
            bulk.run(paying, (ids) => markPaid({ ids }), t('markPaidDone', { amount }))
          }
          onClose={() => setPaying([])}
        >
          {queue.some(({ exportedAt }) => exportedAt) && <LeftOutOfExport rows={paying} />}
          <Amounts rows={paying} />
        </ConfirmDialog>
      )}
      {count > 0 && (
        <ReasonDialog
          destructive
          title={t('refuseTitle', { count })}
          description={t('refuseBody')}
          hint={common('seenByWorker')}
          submitLabel={t('refuse')}
          onConfirm={(reason) =>
            bulk.run(refusing, (ids) => refuse({ ids, reason }), t('refuseDone', { count }))
          }
          onClose={() => setRefusing([])}
        >
          <Amounts rows={refusing} />
        </ReasonDialog>
      )}
      {bulk.result}
    </>
  );

  return {
    approve: (rows) =>
      bulk.start(rows, (ids) => approve({ ids }), t('approveDone', { count: rows.length })),
    markPaid: setPaying,
    refuse: setRefusing,
    isBusy: bulk.isBusy,
    dialogs,
  };
}
