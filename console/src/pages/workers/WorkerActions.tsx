import { consoleApi } from '@hitohi/core/contract/console';
import type { RegisteredWorker } from '@hitohi/core/contract/console/workers';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { ReasonDialog } from '../../components/ConfirmDialog';
import { useToast } from '../../components/Toasts';
import { useWrite } from '../../data/useWrite';
import { useAction } from '../../hooks/useAction';
import { useCommonWords } from '../../i18n/common';
import { useWords } from './wording';
import { EditDialog } from './WorkerDialogs';

export function WorkerActions({ worker }: { worker: RegisteredWorker }): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const toast = useToast();
  const { id, displayName: name } = worker;
  const [dialog, open] = useState<'edit' | 'suspend' | null>(null);
  const suspend = useWrite(consoleApi.suspendWorker);
  const reinstate = useAction(consoleApi.reinstateWorker, t('reinstated', { name }));

  return (
    <>
      <Button onClick={() => open('edit')}>{common('edit')}</Button>
      {worker.suspended ? (
        <Button busy={reinstate.isPending} onClick={() => reinstate.mutate({ id })}>
          {t('reinstate')}
        </Button>
      ) : (
        <Button look="danger" onClick={() => open('suspend')}>
          {t('suspend')}
        </Button>
      )}
      {dialog === 'edit' && <EditDialog worker={worker} onClose={() => open(null)} />}
      {dialog === 'suspend' && (
        <ReasonDialog
          destructive
          title={t('suspendTitle', { name })}
          description={t('suspendBody')}
          hint={common('seenByCoordinators')}
          submitLabel={t('suspend')}
          onConfirm={(reason) =>
            suspend({ id, reason }).then(() => toast(t('suspendDone', { name })))
          }
          onClose={() => open(null)}
        />
      )}
    </>
  );
}
