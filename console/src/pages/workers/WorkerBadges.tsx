import type { RegisteredWorker } from '@hitohi/core/contract/console/workers';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { useWords } from './wording';

export function WorkerBadges({ worker }: { worker: RegisteredWorker }): ReactElement {
  const t = useWords();
  return (
    <span className="flex flex-wrap gap-1">
      {worker.suspended && <Badge tone="red">{t('suspended')}</Badge>}
      {!worker.canSignIn && <Badge tone="orange">{t('cannotSignIn')}</Badge>}
    </span>
  );
}
