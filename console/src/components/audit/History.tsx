import { consoleApi } from '@hitohi/core/contract/console';
import type { AuditEntry, AuditSubject, FieldChange } from '@hitohi/core/contract/console/audit';
import { japanDate, japanTime } from '@hitohi/core/time/japan';
import { formatDate } from '@hitohi/core/wording/format';
import { groupBy } from 'es-toolkit';
import { ScrollText } from 'lucide-react';
import type { ReactElement } from 'react';
import { usePages } from '../../data/usePages';
import { useCommonWords } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { StatusBadge } from '../Badge';
import { Paged } from '../States';
import { nameField, wordValue } from './fieldWording';
import { ACTION_LABELS, SUBJECT_LABELS } from './labels';

/** One term and its description, for a `dl`. */
export function Change({ change, isNew }: { change: FieldChange; isNew: boolean }): ReactElement {
  const language = useLanguage();
  const { field, from, to } = change;
  return (
    <>
      <dt className="text-muted">{nameField(field, language)}</dt>
      <dd>
        {!isNew && <span className="text-muted">{wordValue(field, from, language)} → </span>}
        {wordValue(field, to, language)}
      </dd>
    </>
  );
}

function Entry({ entry, namesRecord }: { entry: AuditEntry; namesRecord: boolean }): ReactElement {
  const t = useCommonWords();
  const language = useLanguage();
  return (
    <li className="grid grid-cols-[3rem_minmax(0,1fr)] items-baseline gap-y-1.5 border-t py-2.5">
      <time dateTime={entry.at} className="text-caption text-muted">
        {japanTime(entry.at)}
      </time>
      <p className="flex flex-wrap items-baseline gap-x-2">
        <StatusBadge label={ACTION_LABELS[entry.action]} />
        {namesRecord && (
          <span className="min-w-0">
            <span className="text-muted">{SUBJECT_LABELS[entry.subject][language]}</span>{' '}
            {entry.label}
          </span>
        )}
        <span className="ml-auto min-w-0 text-caption text-muted">{entry.actorName}</span>
      </p>
      <dl className="col-start-2 grid grid-cols-[minmax(0,1fr)] gap-x-4 gap-y-0.5 text-caption empty:hidden sm:grid-cols-[9rem_minmax(0,1fr)]">
        {entry.changes.map((change) => (
          <Change key={change.field} change={change} isNew={entry.action === 'added'} />
        ))}
        {entry.reason && (
          <>
            <dt className="text-muted">{t('reason')}</dt>
            <dd className="whitespace-pre-line">{entry.reason}</dd>
          </>
        )}
      </dl>
    </li>
  );
}

interface HistoryProps {
  /** One record and what belongs to it. Leave it out for the whole log. */
  recordId?: string;
  subject?: AuditSubject | undefined;
}

/** The audit log by day, newest first. */
export function History({ recordId, subject }: HistoryProps): ReactElement {
  const t = useCommonWords();
  const language = useLanguage();
  const pages = usePages(consoleApi.listAuditLog, { recordId, subject });
  return (
    <Paged pages={pages} empty={t('noHistory')} emptyIcon={ScrollText}>
      {(all) =>
        Object.entries(groupBy(all, ({ at }) => japanDate(at))).map(([date, entries]) => (
          <div key={date}>
            <p className="py-2 text-caption font-bold">{formatDate(date, language, 'full')}</p>
            <ol>
              {entries.map((entry) => (
                <Entry key={entry.id} entry={entry} namesRecord={entry.subjectId !== recordId} />
              ))}
            </ol>
          </div>
        ))
      }
    </Paged>
  );
}
