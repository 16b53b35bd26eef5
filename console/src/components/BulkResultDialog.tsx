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
          <li key={id} className="flex flex-wrap items-start gap-x-3 gap-y-0.5 py-2">
            <p className="flex-1 basis-[10rem]">{name}</p>
            <Badge tone={refusal ? 'red' : 'emerald'}>{t(refusal ? 'notDone' : 'done')}</Badge>
            {refusal && <p className="w-full text-caption text-muted">{refusal.message}</p>}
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
