import type { ImportedRow, ImportError, ImportReport } from '@hitohi/core/contract/console/sheets';
import type { ReactElement, ReactNode } from 'react';
import { Change } from '../audit/History';
import { TwoLines } from '../Table';
import { useImportWords } from './wording';

/** Its parts lie side by side where there is room, and under each other on a phone. */
function Line({ row, children }: { row?: number | null; children: ReactNode }): ReactElement {
  const t = useImportWords();
  return (
    <li className="flex gap-x-4 gap-y-1 border-b px-1 py-2.5 wrap-anywhere max-sm:flex-col sm:items-baseline">
      {row && (
        <span className="w-18 shrink-0 text-caption whitespace-nowrap text-muted">
          {t('row', { row })}
        </span>
      )}
      {children}
    </li>
  );
}

export function RowList({ rows }: { rows: ImportedRow[] }): ReactElement {
  return (
    <ul>
      {rows.map(({ row, name, detail, changes }) => (
        <Line key={row} row={row}>
          <p className="flex-2">
            <TwoLines caption={detail}>{name}</TwoLines>
          </p>
          <dl className="grid flex-3 gap-x-3 gap-y-0.5 text-caption empty:hidden xs:grid-cols-[5rem_minmax(0,1fr)] sm:grid-cols-[8.5rem_minmax(0,1fr)]">
            {changes.map((change) => (
              <Change key={change.field} change={change} isNew={false} />
            ))}
          </dl>
        </Line>
      ))}
    </ul>
  );
}

export function ErrorList({ errors }: { errors: ImportError[] }): ReactElement {
  return (
    <ul>
      {errors.map(({ row, column, cell, message }, place) => (
        <Line key={place} row={row}>
          {column && (
            <p className="shrink-0 sm:w-44">
              <TwoLines caption={cell}>
                <b>{column}</b>
              </TwoLines>
            </p>
          )}
          <p>{message}</p>
        </Line>
      ))}
    </ul>
  );
}

export function NotifiedList({
  workers,
}: {
  workers: ImportReport['notified']['first'];
}): ReactElement {
  return (
    <ul>
      {workers.map(({ id, displayName, registrationNumber, about }) => (
        <Line key={id}>
          <p className="shrink-0 sm:w-44">
            <TwoLines caption={registrationNumber}>{displayName}</TwoLines>
          </p>
          <p className="text-caption whitespace-pre-line">{about.join('\n')}</p>
        </Line>
      ))}
    </ul>
  );
}
