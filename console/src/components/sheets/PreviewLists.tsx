import type {
  ImportedRow,
  ImportError,
  ImportReport,
  RowOutcome,
  SheetKind,
} from '@hitohi/core/contract/console/sheets';
import type { ReactElement } from 'react';
import { Change } from '../audit/History';
import { type Column, Table, TwoLines } from '../Table';
import { useImportWords } from './wording';

type Notified = ImportReport['notified']['first'][number];

/** A phone shows no heading for a table's first cell, so there the number says what it is. */
function useRowColumn(): Column<{ row: number | null }> {
  const t = useImportWords();
  return {
    heading: t('row'),
    cell: ({ row }) => (
      <span className="text-muted tabular-nums">
        <span className="sm:hidden">{t('row')} </span>
        {row}
      </span>
    ),
  };
}

interface RowListProps {
  kind: SheetKind;
  outcome: RowOutcome;
  rows: ImportedRow[];
}

export function RowList({ kind, outcome, rows }: RowListProps): ReactElement {
  const t = useImportWords();
  const record: Column<ImportedRow> = {
    heading: t(kind),
    wraps: true,
    cell: ({ name, detail }) => <TwoLines caption={detail}>{name}</TwoLines>,
  };
  const changes: Column<ImportedRow> = {
    heading: t('changes'),
    wraps: true,
    cell: (row) => (
      <dl className="grid gap-x-4 gap-y-0.5 text-caption sm:grid-cols-[7rem_minmax(0,1fr)]">
        {row.changes.map((change) => (
          <Change key={change.field} change={change} isNew={false} />
        ))}
      </dl>
    ),
  };
  const columns = [useRowColumn(), record, ...(outcome === 'changed' ? [changes] : [])];
  return (
    <Table
      label={t(outcome)}
      columns={columns}
      rows={rows.map((row) => ({ ...row, id: String(row.row) }))}
    />
  );
}

export function ErrorList({ errors }: { errors: ImportError[] }): ReactElement {
  const t = useImportWords();
  const columns: Column<ImportError>[] = [
    useRowColumn(),
    {
      heading: t('column'),
      wraps: true,
      cell: ({ column, cell }) => column && <TwoLines caption={cell}>{column}</TwoLines>,
    },
    { heading: t('problem'), wraps: true, cell: ({ message }) => message },
  ];
  return (
    <Table
      label={t('errors')}
      columns={columns}
      rows={errors.map((error, place) => ({ ...error, id: String(place) }))}
    />
  );
}

export function NotifiedList({ workers }: { workers: Notified[] }): ReactElement {
  const t = useImportWords();
  const columns: Column<Notified>[] = [
    {
      heading: t('workers'),
      wraps: true,
      cell: (worker) => (
        <TwoLines caption={worker.registrationNumber}>{worker.displayName}</TwoLines>
      ),
    },
    {
      heading: t('toldAbout'),
      wraps: true,
      cell: ({ about }) => about.map((posting, place) => <p key={place}>{posting}</p>),
    },
  ];
  return <Table label={t('notified')} columns={columns} rows={workers} />;
}
