import {
  type ImportReport,
  IMPORT_OUTCOMES,
  type SheetKind,
} from '@hitohi/core/contract/console/sheets';
import { formatCount } from '@hitohi/core/wording/format';
import { clsx } from 'clsx';
import { Tabs } from 'radix-ui';
import type { ReactElement } from 'react';
import { ErrorList, NotifiedList, RowList } from './PreviewLists';
import { useImportWords } from './wording';

const PARTS = [...IMPORT_OUTCOMES, 'notified', 'errors'] as const;
type Part = (typeof PARTS)[number];

/** The first of these that has anything in it is open at the start. */
const BY_URGENCY: Part[] = ['errors', 'changed', 'added', 'unchanged'];

interface PreviewProps {
  kind: SheetKind;
  report: ImportReport;
}

function CountTab({ part, count }: { part: Part; count: number }): ReactElement {
  const t = useImportWords();
  return (
    <Tabs.Trigger
      value={part}
      disabled={count === 0}
      className={clsx(
        'flex items-baseline gap-x-1.5 rounded-card border bg-surface p-2.5 transition sm:flex-col sm:px-3 sm:py-2 enabled:hover:border-muted disabled:bg-page disabled:text-muted',
        part === 'errors'
          ? 'text-danger aria-selected:border-danger! aria-selected:bg-red-fill'
          : 'aria-selected:border-accent! aria-selected:bg-accent-tint',
      )}
    >
      <span className="text-heading font-bold sm:text-title">{formatCount(count)}</span>
      <span className="text-caption whitespace-nowrap">{t(part)}</span>
    </Tabs.Trigger>
  );
}

function List({ part, report }: { part: Part; report: ImportReport }): ReactElement {
  if (part === 'errors') return <ErrorList errors={report.errors.first} />;
  if (part === 'notified') return <NotifiedList workers={report.notified.first} />;
  return <RowList rows={report[part].first} />;
}

export function PreviewTabs({ kind, report }: PreviewProps): ReactElement {
  const t = useImportWords();
  const parts = PARTS.filter((part) => part !== 'notified' || kind === 'postings');
  return (
    <Tabs.Root defaultValue={BY_URGENCY.find((part) => report[part].count > 0)}>
      <Tabs.List className="flex flex-wrap gap-2 *:grow sm:*:basis-0">
        {parts.map((part) => (
          <CountTab key={part} part={part} count={report[part].count} />
        ))}
      </Tabs.List>
      {parts.map((part) => {
        const { count, first } = report[part];
        return (
          // Of one height, so that the tabs stay under the pointer whichever list is open.
          <Tabs.Content
            key={part}
            value={part}
            className="mt-2 -mb-5 overflow-y-auto -outline-offset-2 sm:h-[min(24rem,42dvh)]"
          >
            <List part={part} report={report} />
            {first.length < count && (
              <p className="px-2.5 py-3 text-caption text-muted">
                {t('onlyFirst', { shown: formatCount(first.length), total: formatCount(count) })}
              </p>
            )}
          </Tabs.Content>
        );
      })}
    </Tabs.Root>
  );
}
