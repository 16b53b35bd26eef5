import type { ReactElement, ReactNode } from 'react';
import { TwoLines } from './Table';

interface ChosenListProps<Row> {
  rows: Row[];
  describe: (row: Row) => { name: string; caption?: string; aside?: ReactNode };
}

/** The rows that a dialog is about to act on. */
export function ChosenList<Row extends { id: string }>({
  rows,
  describe,
}: ChosenListProps<Row>): ReactElement {
  return (
    <ul className="divide-y rounded-card border bg-surface px-3">
      {rows.map((row) => {
        const { name, caption, aside } = describe(row);
        return (
          <li key={row.id} className="flex justify-between gap-x-3 py-2 max-xs:flex-col">
            <span>
              <TwoLines caption={caption}>{name}</TwoLines>
            </span>
            <span className="shrink-0 xs:text-end">{aside}</span>
          </li>
        );
      })}
    </ul>
  );
}
