import type { ReactElement, ReactNode } from 'react';
import { TwoLines } from './Table';

interface ChosenListProps<Row> {
  rows: Row[];
  describe: (row: Row) => {
    name: string;
    caption?: string;
    aside?: ReactNode;
    quote?: string | null;
  };
}

/** The rows that a dialog is about to act on. */
export function ChosenList<Row extends { id: string }>({
  rows,
  describe,
}: ChosenListProps<Row>): ReactElement {
  return (
    <ul className="divide-y rounded-card border bg-surface px-3">
      {rows.map((row) => {
        const { name, caption, aside, quote } = describe(row);
        return (
          <li
            key={row.id}
            className="grid gap-x-3 py-2 max-xs:grid-cols-1 xs:grid-cols-[minmax(0,1fr)_auto]"
          >
            <span>
              <TwoLines caption={caption}>{name}</TwoLines>
            </span>
            <span className="xs:text-end">{aside}</span>
            {quote && <p className="quote col-span-full">{quote}</p>}
          </li>
        );
      })}
    </ul>
  );
}
