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
import { RecordLink, type RecordPage } from '../Links';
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

const RECORD_PAGES: Partial<Record<AuditSubject, RecordPage>> = {
  posting: 'postings',
  site: 'sites',
  report: 'reports',
  worker: 'workers',
};

function RecordName({ entry: { subject, subjectId, label } }: { entry: AuditEntry }): ReactElement {
  const page = RECORD_PAGES[subject];
  return (
    <span>
      <span className="text-muted">{SUBJECT_LABELS[subject][useLanguage()]}</span>{' '}
      {page ? (
        <RecordLink page={page} id={subjectId}>
          {label}
        </RecordLink>
      ) : (
        label
      )}
    </span>
  );
}

function Particulars({ entry: { action, changes, reason } }: { entry: AuditEntry }): ReactElement {
  const t = useCommonWords();
  return (
    <dl className="-col-end-1 grid grid-cols-[minmax(0,1fr)] gap-x-4 gap-y-0.5 text-caption empty:hidden sm:grid-cols-[9rem_minmax(0,1fr)]">
      {changes.map((change) => (
        <Change
          key={change.field}
          change={change}
          isNew={action !== 'edited' && change.from === null}
        />
      ))}
      {reason && (
        <>
          <dt className="text-muted">{t('reason')}</dt>
          <dd className="whitespace-pre-line">{reason}</dd>
        </>
      )}
    </dl>
  );
}

function Entry({ entry, namesRecord }: { entry: AuditEntry; namesRecord: boolean }): ReactElement {
  const t = useCommonWords();
  // A new record lists every field, and an import adds hundreds of records.
  const isFolded = namesRecord && entry.action === 'added';
  return (
    <li className="grid grid-cols-1 items-baseline gap-y-1.5 border-t py-2.5 xs:grid-cols-[3rem_minmax(0,1fr)]">
      <time dateTime={entry.at} className="text-caption text-muted">
        {japanTime(entry.at)}
      </time>
      <p className="flex flex-wrap items-baseline gap-x-2">
        <StatusBadge label={ACTION_LABELS[entry.action]} />
        {namesRecord && <RecordName entry={entry} />}
        <span className="text-caption text-muted sm:ml-auto">{entry.actorName}</span>
      </p>
      {isFolded ? (
        <details className="-col-end-1">
          <summary>{t('details')}</summary>
          <Particulars entry={entry} />
        </details>
      ) : (
        <Particulars entry={entry} />
      )}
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
