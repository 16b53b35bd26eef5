import type { TermChange } from '@hitohi/core/contract/console/postings';
import type { WorkerName } from '@hitohi/core/contract/console/workers';
import { Bell, BellOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { useLanguage } from '../../i18n/language';
import { useWords } from './wording';

const MOST_NAMES = 20;

export function WhoIsTold({ told }: { told: WorkerName[] }): ReactElement {
  const t = useWords();
  const count = told.length;
  const names = new Intl.ListFormat(useLanguage()).format([
    ...told.slice(0, MOST_NAMES).map(({ displayName }) => displayName),
    ...(count > MOST_NAMES ? [t('othersTold', { others: count - MOST_NAMES })] : []),
  ]);
  const Icon = count > 0 ? Bell : BellOff;
  return (
    <div className="flex gap-2 rounded-card border bg-surface p-3">
      <Icon className="h-lh w-4 shrink-0 text-accent" />
      <div>
        <p className="font-bold">{count > 0 ? t('told', { count }) : t('nobodyTold')}</p>
        <p className="text-muted">{names}</p>
      </div>
    </div>
  );
}

export function Changes({ changes }: { changes: TermChange[] }): ReactElement {
  return (
    <dl className="flex flex-col gap-2">
      {changes.map(({ label, before, after }) => (
        <div key={label}>
          <dt className="text-caption text-muted">{label}</dt>
          <dd>
            <span className="text-muted">{before} → </span>
            <b className="inline-block max-w-full">{after}</b>
          </dd>
        </div>
      ))}
    </dl>
  );
}
