import type { ImportProgress } from '@hitohi/core/contract/console/sheets';
import { formatCount } from '@hitohi/core/wording/format';
import { LoaderCircle } from 'lucide-react';
import { Progress as Radix } from 'radix-ui';
import type { ReactElement } from 'react';
import { useBeforeUnload } from 'react-router';
import { useImportWords } from './wording';

interface ProgressProps {
  progress: ImportProgress;
  isSaving: boolean;
}

export function Progress({
  progress: { stage, done, total },
  isSaving,
}: ProgressProps): ReactElement {
  const t = useImportWords();
  useBeforeUnload((event) => isSaving && event.preventDefault());
  const percent = total > 0 ? Math.round((100 * done) / total) : null;

  return (
    <div className="mx-auto flex w-full max-w-md flex-col gap-2 pt-14 pb-20">
      <div className="flex flex-wrap items-center gap-x-2">
        <LoaderCircle className="size-4 animate-spin text-accent" />
        <p role="status" className="grow font-bold">
          {t(stage)}
        </p>
        {percent !== null && (
          <p className="text-muted tabular-nums">
            {t('progress', { done: formatCount(done), total: formatCount(total) })}
          </p>
        )}
      </div>
      <Radix.Root
        aria-label={t(stage)}
        value={percent}
        className="h-2 overflow-hidden rounded-badge bg-accent-tint"
      >
        <Radix.Indicator
          key={stage}
          className="h-full rounded-badge bg-accent transition-[width]"
          style={{ width: `${percent ?? 0}%` }}
        />
      </Radix.Root>
      {isSaving && <p className="text-caption text-muted">{t('keepOpen')}</p>}
    </div>
  );
}
