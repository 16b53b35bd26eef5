import type { RowOutcome } from '@hitohi/core/contract/console/bulk';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useCommonWords } from '../i18n/common';
import { Badge } from './Badge';
import { Button } from './Button';
import { Dialog, DialogButtons } from './Dialog';

export interface NamedOutcome extends RowOutcome {
  name: string;
}

interface BulkResultDialogProps {
  outcomes: NamedOutcome[];
  onClose: () => void;
}

/** What a bulk action did to each row, the refused ones first. */
export function BulkResultDialog({ outcomes, onClose }: BulkResultDialogProps): ReactElement {
  const t = useCommonWords();
  const [done, refused] = partition(outcomes, ({ refusal }) => refusal === null);
  return (
    <Dialog
      title={t('bulkResult', { done: done.length, total: outcomes.length })}
      onClose={onClose}
    >
      <ul className="divide-y">
        {[...refused, ...done].map(({ id, name, refusal }) => (
          <li key={id} className="flex items-start justify-between gap-3 py-2">
            <div className="min-w-0">
              {name}
              {refusal && <p className="text-caption text-muted">{refusal.message}</p>}
            </div>
            <Badge tone={refusal ? 'red' : 'emerald'}>{t(refusal ? 'notDone' : 'done')}</Badge>
          </li>
        ))}
      </ul>
      <DialogButtons>
        <Button look="primary" onClick={onClose}>
          {t('ok')}
        </Button>
      </DialogButtons>
    </Dialog>
  );
}
